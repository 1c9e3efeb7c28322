import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from './types';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The default probe goes to Google. `configure` drops existing listeners, so it comes first.
  NetInfo.configure({reachabilityUrl: `${apiUrl}/health`});
  return {
    onOnlineChange: listener =>
      // `isConnected` is null while the state is unknown, which is not offline.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
