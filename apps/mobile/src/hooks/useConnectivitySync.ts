import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { useAppDispatch } from '../store/hooks';
import { connectivityChanged } from '../store/slices/connectivity';

/** Tells the store and RTK Query about connectivity and foreground changes. Mounted once. */
export function useConnectivitySync() {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        let wasOnline = true;
        const unsubscribe = connectivity.subscribe(isOnline => {
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            dispatch(connectivityChanged(isOnline));
            dispatch(isOnline ? onOnline() : onOffline());
          }
        });
        const subscription = AppState.addEventListener('change', status =>
          dispatch(status === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          unsubscribe();
          subscription.remove();
        };
      }),
    [connectivity, dispatch],
  );
}
