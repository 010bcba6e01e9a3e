import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '@/interfaces/Network';
import { openWebSocket } from './openWebSocket';

export function createDeviceNetwork(apiUrl: string): Network {
  // The default reachability probe calls a third party. Sync's own requests show reachability.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  let isConnected = true;
  // Registered first, so that the value is current when the subscribers below are called.
  addEventListener((state) => {
    isConnected = state.isConnected !== false;
  });
  return {
    isConnected: {
      getValue: () => isConnected,
      subscribe: (listener) => addEventListener(() => listener()),
    },
    fetch: (request) => fetch(request),
    openSocket: openWebSocket,
  };
}
