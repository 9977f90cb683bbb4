import { StackActions } from '@react-navigation/native';
import { createContext, useCallback, useContext, type RefObject } from 'react';
import { useStore } from 'react-redux';
import { useAppNavigation, type RootStackParamList } from '../navigation/types';
import { selectUser } from '../store/slices/session';
import type { RootState } from '../store/types';

type Action = () => void;

const SIGN_IN_ROUTES: (keyof RootStackParamList)[] = ['SignIn', 'SignInCode', 'ProfileSetup'];

/** Holds the action that waits for sign-in. Route parameters cannot hold a function. */
export const PendingActionContext = createContext<RefObject<Action | undefined>>({
  current: undefined,
});

/** Returns a function that runs an action now for a member, and after sign-in for a visitor. */
export function useRequireSignIn(): (action?: Action) => void {
  const navigation = useAppNavigation();
  const pendingAction = useContext(PendingActionContext);
  const store = useStore<RootState>();
  return useCallback(
    action => {
      const user = selectUser(store.getState());
      if (user?.acceptsRules) {
        action?.();
      } else {
        pendingAction.current = action;
        navigation.navigate(user ? 'ProfileSetup' : 'SignIn');
      }
    },
    [navigation, pendingAction, store],
  );
}

/**
 * Returns a function that closes the sign-in screens and resumes the waiting action. A new
 * member gets ProfileSetup first, which calls the function again.
 */
export function useFinishSignIn(): () => void {
  const navigation = useAppNavigation();
  const pendingAction = useContext(PendingActionContext);
  const requireSignIn = useRequireSignIn();
  return useCallback(() => {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    const openRoutes = navigation
      .getState()
      .routes.filter(({ name }) => SIGN_IN_ROUTES.includes(name));
    navigation.dispatch(StackActions.pop(openRoutes.length));
    requireSignIn(action);
  }, [navigation, pendingAction, requireSignIn]);
}
