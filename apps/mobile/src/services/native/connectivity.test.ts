import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('probes our server instead of a third party', () => {
  createConnectivityService('https://dorobar.test');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://dorobar.test/reachability',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('converts %j to isOnline %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(onChange => onChange(state));

  createConnectivityService('https://dorobar.test').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
