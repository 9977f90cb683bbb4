import { createI18n, LanguageProvider } from '@dorobar/shared/i18n';
import { ThemeProvider } from '@dorobar/shared/theme';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { resources } from './locales';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { ServicesContext, useServices, type AppServices } from './services';
import { createStore, type AppRuntime } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { selectThemePreference } from './store/slices/preferences';

/** The entry point provides the safe area insets above this component. */
export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <StoreLoader />
          </ErrorBoundary>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** The splash screen stays visible until the store is restored. */
function StoreLoader() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime>();

  useEffect(() => {
    const creation = createStore(services);
    creation.then(setRuntime, showBoundary);
    return () =>
      void creation.then(
        ({ stop }) => stop(),
        () => undefined,
      );
  }, [services, showBoundary]);

  return (
    runtime && (
      <Provider store={runtime.store}>
        <LanguageProvider i18n={runtime.i18n}>
          <ThemedNavigation />
        </LanguageProvider>
      </Provider>
    )
  );
}

function ThemedNavigation() {
  return (
    <ThemeProvider preference={useAppSelector(selectThemePreference)}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigation />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Shown when the store cannot be restored, so it follows the device's language and theme. */
function CrashFallback(props: FallbackProps) {
  const { locale } = useServices();
  const [i18n] = useState(() => createI18n(resources, locale.getDeviceLanguage()));
  return (
    <LanguageProvider i18n={i18n}>
      <ThemeProvider preference="system">
        <CrashScreen {...props} />
      </ThemeProvider>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
