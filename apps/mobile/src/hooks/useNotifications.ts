import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { LINK_PREFIX, linking } from '../navigation/linking';
import { navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/types';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { handleNotification, registerPushToken } from '../store/liveUpdateThunks';
import { selectToken } from '../store/slices/session';

/** The screens on which the permission prompt interrupts neither sign-in nor a form. */
const PROMPT_ROUTES: (keyof RootStackParamList)[] = ['Tabs', 'Conversation', 'ManageBusiness'];

export function useNotifications() {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const { push } = useServices();
  const sessionToken = useAppSelector(selectToken);

  usePushRegistration(sessionToken);
  usePermissionPrompt(sessionToken !== null);

  useEffect(() => {
    if (sessionToken) {
      return push.onMessage(notification => dispatch(handleNotification(notification)));
    }
    void push.dismissAll();
  }, [dispatch, push, sessionToken]);

  useEffect(
    () =>
      push.onPress(url => {
        if (linking.filter?.(url)) {
          linkTo(url.replace(LINK_PREFIX, '/'));
        }
      }),
    [linkTo, push],
  );
}

/** Sends the push token at each connection of a session, until the server has stored it. */
function usePushRegistration(sessionToken: string | null) {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  useEffect(() => {
    const unsubscribe = socket.subscribe(({ type }) => {
      if (type === 'ready') {
        dispatch(registerPushToken()).then(unsubscribe, () => undefined);
      }
    });
    return unsubscribe;
  }, [dispatch, sessionToken, socket]);
}

function usePermissionPrompt(isSignedIn: boolean) {
  const { push } = useServices();
  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    function promptIfAllowed() {
      const topRoute = navigationRef.getRootState()?.routes.at(-1);
      if (PROMPT_ROUTES.some(name => name === topRoute?.name)) {
        unsubscribe();
        void push.requestPermission();
      }
    }
    const unsubscribe = navigationRef.addListener('state', promptIfAllowed);
    promptIfAllowed();
    return unsubscribe;
  }, [isSignedIn, push]);
}
