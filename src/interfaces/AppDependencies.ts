import type { BleTransport } from './BleTransport';
import type { Clock } from './Clock';
import type { Device } from './Device';
import type { FileExchange } from './FileExchange';
import type { KeyValueStore } from './KeyValueStore';
import type { Network } from './Network';
import type { OpenSqlConnection } from './SqlConnection';
import type { SubscriptionService } from './SubscriptionService';
import type { TokenStore } from './TokenStore';

/** Everything outside the app. An entry point hands in the real adapters or their stand-ins. */
export interface AppDependencies {
  apiUrl: string;
  bleTransport: BleTransport;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  device: Device;
  files: FileExchange;
  keyValueStore: KeyValueStore;
  network: Network;
  openSqlConnection: OpenSqlConnection;
  tokenStore: TokenStore;
  /** Receives the service that asks the server, and returns the one to use. */
  wrapSubscriptionService: (service: SubscriptionService) => SubscriptionService;
}
