import AsyncStorage from '@react-native-async-storage/async-storage';
import { identity } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { BlePlxTransport } from './BlePlxTransport';
import { createDeviceNetwork } from './createDeviceNetwork';
import { expoDevice } from './expoDevice';
import { expoFileExchange } from './expoFileExchange';
import { openExpoConnection } from './openExpoConnection';
import { parseApiUrl } from './parseApiUrl';
import { secureTokenStore } from './secureTokenStore';
import { systemClock } from './systemClock';

export function createDeviceDependencies(
  apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ }),
): AppDependencies {
  return {
    apiUrl,
    bleTransport: new BlePlxTransport(),
    clock: systemClock,
    createId: randomUUID,
    device: expoDevice,
    files: expoFileExchange,
    keyValueStore: AsyncStorage,
    network: createDeviceNetwork(apiUrl),
    openSqlConnection: openExpoConnection,
    tokenStore: secureTokenStore,
    wrapSubscriptionService: identity,
  };
}
