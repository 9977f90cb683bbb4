import BootSplash from 'react-native-bootsplash';
import type { SplashService } from '../device';

export const splash: SplashService = {
  hide: () => void BootSplash.hide({ fade: true }),
};
