import { Linking } from 'react-native';
import type { LinkingService } from '../device';

export const linking: LinkingService = {
  // No canOpenURL: it needs a scheme declared at build time, and the server names the ride app.
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
