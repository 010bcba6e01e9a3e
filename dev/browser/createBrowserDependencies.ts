import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { expoDevice } from '@/adapters/expoDevice';
import { openWebSocket } from '@/adapters/openWebSocket';
import { systemClock } from '@/adapters/systemClock';
import { showToast } from '@/components/overlays/toast';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { Observable } from '@/interfaces/Observable';
import { openBrowserConnection } from '@dev/sql/openBrowserConnection';
import { browserFileExchange } from './browserFileExchange';

export type PlatformDependencies = Omit<
  AppDependencies,
  'bleTransport' | 'wrapSubscriptionService'
>;

const TOKEN_KEY = 'token';
const CONNECTIVITY_EVENTS = ['online', 'offline'];

const isOnline: Observable<boolean> = {
  getValue: () => navigator.onLine,
  subscribe(listener) {
    for (const eventName of CONNECTIVITY_EVENTS) window.addEventListener(eventName, listener);
    return () => {
      for (const eventName of CONNECTIVITY_EVENTS) window.removeEventListener(eventName, listener);
    };
  },
};

function explainMissingSettings(): void {
  showToast('On a device, this opens the system settings');
}

/** Returns stand-ins for the native modules that do not run in a browser. */
export function createBrowserDependencies(apiUrl: string): PlatformDependencies {
  return {
    apiUrl,
    clock: systemClock,
    createId: () => createUuid(),
    device: {
      ...expoDevice,
      playHaptic: noop,
      setAppearance: noop,
      openAppSettings: explainMissingSettings,
      openBluetoothSettings: explainMissingSettings,
    },
    files: browserFileExchange,
    keyValueStore: AsyncStorage,
    network: {
      isConnected: isOnline,
      fetch: (request) => fetch(request),
      openSocket: openWebSocket,
    },
    openSqlConnection: openBrowserConnection,
    tokenStore: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      clearToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
}
