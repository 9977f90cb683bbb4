import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { api } from '../store/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { handleServerEvent } from '../store/liveUpdateThunks';
import { selectToken } from '../store/slices/session';
import { useIsOnline } from './useIsOnline';
import { useNotifications } from './useNotifications';

/** Connects the socket and handles notifications while a member is signed in. Mounted once. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();

  useNotifications();

  useEffect(() => {
    if (!token || !isOnline) {
      return;
    }
    // The refetch gets a 401, which ends the session as it does for any other request.
    const checkSession = () => dispatch(api.util.invalidateTags(['Account']));
    const unsubscribe = socket.subscribe(event => dispatch(handleServerEvent(event)));
    socket.connect(token, checkSession);
    // A suspended app's connection can end without a close event.
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        socket.connect(token, checkSession);
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      socket.disconnect();
    };
  }, [dispatch, isOnline, socket, token]);
}
