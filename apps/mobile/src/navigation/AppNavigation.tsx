import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { useTheme } from '@dorobar/shared/theme';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { StatusBar } from 'react-native';
import { PromptProvider } from '../components/PromptProvider';
import { ToastHost } from '../components/ToastHost';
import { useAccountSync } from '../hooks/useAccountSync';
import { useConnectivitySync } from '../hooks/useConnectivitySync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useLocationTracking } from '../hooks/useLocationTracking';
import { useOfflineCacheSync } from '../hooks/useOfflineCacheSync';
import { PendingActionContext } from '../hooks/useRequireSignIn';
import { useServices } from '../services';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function AppNavigation() {
  const { splash } = useServices();
  const theme = useNavigationTheme();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const pendingAction = useRef<() => void>(undefined);
  useConnectivitySync();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => splash.hide()}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PendingActionContext value={pendingAction}>
        <BottomSheetModalProvider>
          <PromptProvider>
            <RootStack />
          </PromptProvider>
        </BottomSheetModalProvider>
      </PendingActionContext>
      <BackgroundTasks />
      <ToastHost />
    </NavigationContainer>
  );
}

/** A component of its own, so that these hooks' updates re-render no screen. */
function BackgroundTasks() {
  useAccountSync();
  useLocationTracking();
  useLiveUpdates();
  useOfflineCacheSync();
  return null;
}

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.hairline,
        notification: colors.dangerFill,
      },
    }),
    [colors, scheme],
  );
}
