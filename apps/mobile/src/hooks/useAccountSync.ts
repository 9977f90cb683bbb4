import { useGetAccountQuery } from '../store/endpoints/account';
import { useCurrentUser } from './useCurrentUser';

/** Keeps the stored user current. Mounted once. */
export function useAccountSync() {
  const user = useCurrentUser();
  useGetAccountQuery(undefined, { skip: !user, refetchOnFocus: true });
}
