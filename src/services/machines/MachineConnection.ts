import { noop } from 'es-toolkit';
import {
  type ConnectionStatus,
  isMachineInUse,
  type MachineDescription,
} from '@/domain/machines/machine';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import {
  type DiscoveredMachine,
  type MachineConnector,
  MachineError,
  type MachineEvent,
  type MachineLink,
} from '@/interfaces/MachineLink';
import type { Observable } from '@/interfaces/Observable';
import { Store } from '@/services/Store';
import { MachineDriver } from './MachineDriver';

const FIRST_RECONNECT_DELAY_MILLIS = 1000;
const MAX_RECONNECT_DELAY_MILLIS = 8000;

interface ConnectionState {
  status: ConnectionStatus;
  /** Read on the latest connection. It is kept after a link loss, for display only. */
  description: MachineDescription | null;
}

interface Dependencies {
  machine: DiscoveredMachine;
  connector: MachineConnector;
  clock: Clock;
}

/** Keeps one machine connected: opens its link, and replaces a lost link with back-off. */
export class MachineConnection {
  private readonly store = new Store<ConnectionState>({
    status: 'disconnected',
    description: null,
  });
  readonly state: Observable<ConnectionState> = this.store;
  readonly machine: DiscoveredMachine;
  readonly driver: MachineDriver;

  private link: MachineLink | null = null;
  /** Incremented when a link is closed, so that its events and results are ignored. */
  private linkEpoch = 0;
  /** A link opens only after this settles: closing the previous one would also close it. */
  private previousOperation: Promise<unknown> = Promise.resolve();
  /** The coach's latest request to connect. */
  private request = { isCancelled: true };
  private reconnectDelayMillis = FIRST_RECONNECT_DELAY_MILLIS;
  private cancelReconnect: CancelTimer = noop;

  constructor(private readonly dependencies: Dependencies) {
    this.machine = dependencies.machine;
    this.driver = new MachineDriver({ onUnresponsive: () => this.closeLink() });
  }

  /** Rejects with a `MachineError` if the attempt fails. Only a lost connection is retried. */
  async connect(): Promise<void> {
    if (this.store.getValue().status !== 'disconnected') return;
    const request = { isCancelled: false };
    this.request = request;
    this.store.mergeValue({ status: 'connecting' });
    await this.attemptConnection().catch((error: unknown) => {
      if (!request.isCancelled) throw error;
    });
  }

  /** Sends Stop, then closes the link. It also cancels a connection or reconnection. */
  async disconnect(): Promise<void> {
    this.request.isCancelled = true;
    await this.driver.stop();
    this.closeLink();
  }

  /** Closes the current link, and schedules a reconnection if the machine was in use. */
  closeLink(): void {
    this.cancelReconnect();
    this.linkEpoch += 1;
    this.previousOperation = Promise.allSettled([
      this.previousOperation,
      this.link?.disconnect(),
    ]).then(noop);
    this.link = null;

    const { status } = this.store.getValue();
    const shouldReconnect = !this.request.isCancelled && isMachineInUse({ status });
    if (shouldReconnect) this.scheduleReconnect();
    this.store.mergeValue({ status: shouldReconnect ? 'reconnecting' : 'disconnected' });
    this.driver.detachLink();
  }

  private scheduleReconnect(): void {
    const delayMillis = this.reconnectDelayMillis;
    this.reconnectDelayMillis = Math.min(2 * delayMillis, MAX_RECONNECT_DELAY_MILLIS);
    this.cancelReconnect = this.dependencies.clock.setTimeout(() => {
      // A failed attempt has already scheduled the next one.
      this.attemptConnection().catch(noop);
    }, delayMillis);
  }

  private async attemptConnection(): Promise<void> {
    const { linkEpoch } = this;
    const operation = this.previousOperation.then(() => this.openLink(linkEpoch));
    this.previousOperation = operation.catch(noop);
    try {
      await operation;
    } catch (error) {
      if (linkEpoch === this.linkEpoch) this.closeLink();
      throw error;
    }
  }

  /** Subscribes, sends Stop and reads the limits. No earlier command is replayed. */
  private async openLink(linkEpoch: number): Promise<void> {
    this.assertLinkOpen(linkEpoch);
    const link = await this.dependencies.connector.connect(this.machine.id, (event) => {
      if (linkEpoch === this.linkEpoch) this.handleEvent(event);
    });
    if (linkEpoch !== this.linkEpoch) await link.disconnect();
    this.assertLinkOpen(linkEpoch);

    this.link = link;
    this.driver.attachLink(link);
    await this.driver.stop();
    this.assertLinkOpen(linkEpoch);

    const description = await link.readDescription();
    this.assertLinkOpen(linkEpoch);
    this.reconnectDelayMillis = FIRST_RECONNECT_DELAY_MILLIS;
    this.store.setValue({ status: 'connected', description });
  }

  private assertLinkOpen(linkEpoch: number): void {
    if (linkEpoch === this.linkEpoch) return;
    throw new MachineError('connectionFailed', `link to ${this.machine.id} closed during set-up`);
  }

  private handleEvent(event: MachineEvent): void {
    const { description } = this.store.getValue();
    if (event.type === 'disconnected') {
      this.closeLink();
    } else if (event.type !== 'battery') {
      this.driver.handleEvent(event);
    } else if (description) {
      this.store.mergeValue({ description: { ...description, batteryPct: event.batteryPct } });
    }
  }
}
