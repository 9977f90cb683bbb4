import { StackActions } from '@react-navigation/native';
import { createContext, useCallback, useContext, type RefObject } from 'react';
import { useAppNavigation, type RootStackParamList } from '../navigation/types';
import { useCurrentUser } from './useCurrentUser';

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
  const user = useCurrentUser();
  const nextRoute = user ? !user.acceptsRules && 'ProfileSetup' : 'SignIn';
  return useCallback(
    action => {
      if (nextRoute) {
        pendingAction.current = action;
        navigation.navigate(nextRoute);
      } else {
        action?.();
      }
    },
    [navigation, nextRoute, pendingAction],
  );
}

/** Returns a function that closes the sign-in screens and resumes the waiting action. */
export function useFinishSignIn(): () => void {
  const navigation = useAppNavigation();
  const pendingAction = useContext(PendingActionContext);
  return useCallback(() => {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    const openRoutes = navigation
      .getState()
      .routes.filter(({ name }) => SIGN_IN_ROUTES.includes(name));
    navigation.dispatch(StackActions.pop(openRoutes.length));
    action?.();
  }, [navigation, pendingAction]);
}
