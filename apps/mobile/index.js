// The polyfills load first: i18next needs Intl.PluralRules, and uuid needs crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({
  // Only a debug build can reach the default: a release build fails without the variable.
  apiUrl: process.env.DOROBAR_API_URL || 'http://localhost:4000',
  mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || undefined,
});

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
