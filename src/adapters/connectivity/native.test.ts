import NetInfo from '@react-native-community/netinfo';

import {createNativeConnectivity} from './native';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('probes the API instead of Google', () => {
  createNativeConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNativeConnectivity('https://api.example.com').onOnlineChange(listener);

  NetInfo.addEventListener.mock.calls[0][0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
