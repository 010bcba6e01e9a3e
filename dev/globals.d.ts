import type { AppDependencies } from '@/interfaces/AppDependencies';
import type { AppServices } from '@/services/startAppServices';
import type { FakeSubscriptionService } from './api/FakeSubscriptionService';
import type { SimulatedBleTransport } from './simulator/SimulatedBleTransport';

interface DevHandle {
  simulator: SimulatedBleTransport;
  subscriptionService: FakeSubscriptionService;
  dependencies: AppDependencies;
  services: AppServices;
}

declare global {
  /** Set by the dev entry, for the debugger's console and for browser tests. */
  var towline: DevHandle;
}
