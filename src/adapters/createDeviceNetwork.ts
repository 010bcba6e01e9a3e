import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '@/interfaces/Network';
import { openWebSocket } from './openWebSocket';

export function createDeviceNetwork(apiUrl: string): Network {
  // The default reachability probe calls a third party. Sync's own requests show reachability.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let isConnected = true;
  addEventListener((state) => {
    if (state.isConnected === null || state.isConnected === isConnected) return;
    isConnected = state.isConnected;
    for (const listener of [...listeners]) listener();
  });
  return {
    isConnected: {
      getValue: () => isConnected,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    fetch: (request) => fetch(request),
    openSocket: openWebSocket,
  };
}
