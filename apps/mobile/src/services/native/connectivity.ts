import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../device';

/** Online means that our server answers, which can be so while foreign hosts are unreachable. */
export function createConnectivityService(baseUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/reachability`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
  return {
    // Both fields are null while unknown, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
