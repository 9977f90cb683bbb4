import { useDispatch } from 'react-redux';
import { api } from '../store/api';
import { sessionEnded } from '../store/session';

/** The token is deleted from this browser even when the server cannot be reached to revoke it. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [revokeSession, { isLoading }] = api.useSignOutMutation();

  async function signOut() {
    await revokeSession();
    dispatch(sessionEnded({ isExpired: false }));
  }

  return { signOut, isSigningOut: isLoading };
}
