import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNativeNetwork(apiUrl: string): Network {
  // NetInfo probes a Google host by default.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        // Null means that the state is not known yet.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
