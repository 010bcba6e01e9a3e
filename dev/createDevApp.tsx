import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { parseApiUrl } from '@/adapters/parseApiUrl';
import { App } from '@/App';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { startAppServices } from '@/services/startAppServices';
import { FakeSubscriptionService } from './api/FakeSubscriptionService';
import {
  createBrowserDependencies,
  type PlatformDependencies,
} from './browser/createBrowserDependencies';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { SimulatedBleTransport } from './simulator/SimulatedBleTransport';

async function createPlatformDependencies(): Promise<PlatformDependencies> {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: true });
  // The API runs beside the bundler, so a device reaches it on the host that served this code.
  const replaceLoopback = (host: string): string => apiUrl.replace('127.0.0.1', host);
  if (Platform.OS === 'web') return createBrowserDependencies(replaceLoopback(location.hostname));
  const { createDeviceDependencies } = await import('@/adapters/createDeviceDependencies');
  return createDeviceDependencies(
    replaceLoopback(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'),
  );
}

/** Returns the app with simulated machines and the developer panel. */
export async function createDevApp(): Promise<ComponentType> {
  const platformDependencies = await createPlatformDependencies();
  const { clock } = platformDependencies;
  const simulator = new SimulatedBleTransport({
    clock,
    latencyMillis: 20,
    packetIntervalMillis: 15,
  });
  const subscriptionService = new FakeSubscriptionService({ clock });
  const dependencies: AppDependencies = {
    ...platformDependencies,
    bleTransport: simulator,
    wrapSubscriptionService: subscriptionService.wrapService,
  };
  const services = startAppServices(dependencies);
  globalThis.towline = {
    simulator,
    subscriptionService,
    dependencies,
    services,
  };

  return function DevApp() {
    return (
      <>
        <App services={services} />
        <DeveloperPanel simulator={simulator} subscriptionService={subscriptionService} />
      </>
    );
  };
}
