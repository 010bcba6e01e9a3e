import type {
  AdvertisementListener,
  BleConnection,
  BleTransport,
  ConnectionRequest,
} from '@/interfaces/BleTransport';
import type { Clock } from '@/interfaces/Clock';
import { MachineError, type RadioState } from '@/interfaces/MachineLink';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import { MACHINE_SERVICE_UUID } from '@/services/machines/gatt/protocol';
import { Store } from '@/services/Store';
import { MACHINE_CATALOG } from './machineCatalog';
import { encodeIdentity } from './machineCodec';
import { createRandom } from './model/random';
import { SimulatedConnection } from './SimulatedConnection';
import { SimulatedMachine } from './SimulatedMachine';

/** Runs that start within this time are one athlete on a synchro pair, and share a seed. */
const SYNCHRO_WINDOW_MILLIS = 100;

export interface SimulatorOptions {
  clock: Clock;
  seed?: number;
  mtu?: number;
  /** The delay of everything that a machine sends. With 0, no clock needs to advance. */
  latencyMillis?: number;
  packetIntervalMillis?: number;
  /** Whether the athlete starts 1 s after Arm. Otherwise `startRun` starts them. */
  isAutoStartEnabled?: boolean;
}

export interface SimulatorConditions {
  radioState: Exclude<RadioState, 'unknown'>;
  isScanEmpty: boolean;
  isAutoStartEnabled: boolean;
}

const DEFAULT_OPTIONS = {
  seed: 1,
  mtu: 185,
  latencyMillis: 0,
  packetIntervalMillis: 30,
  isAutoStartEnabled: true,
};

/** Five machines at the level of bytes, so that everything above the radio is production code. */
export class SimulatedBleTransport implements BleTransport {
  readonly machines: SimulatedMachine[];
  readonly conditions: Observable<SimulatorConditions>;
  private readonly store: Store<SimulatorConditions>;
  private readonly options: Required<SimulatorOptions>;
  private lastRun: { seed: number; startedAt: number };

  constructor(options: SimulatorOptions) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    const { clock, seed, packetIntervalMillis, isAutoStartEnabled } = this.options;
    this.lastRun = { seed, startedAt: -Infinity };
    this.conditions = this.store = new Store<SimulatorConditions>({
      radioState: 'ready',
      isScanEmpty: false,
      isAutoStartEnabled,
    });
    this.machines = MACHINE_CATALOG.map(
      (specification) =>
        new SimulatedMachine({
          specification,
          clock,
          packetIntervalMillis,
          isAutoStartEnabled: () => this.store.getValue().isAutoStartEnabled,
          getRunSeed: () => this.getRunSeed(),
        }),
    );
  }

  getMachine(machineId: string): SimulatedMachine {
    const machine = this.machines.find(({ specification }) => specification.id === machineId);
    if (!machine) throw new MachineError('connectionFailed', `unknown machineId "${machineId}"`);
    return machine;
  }

  setConditions(changes: Partial<SimulatorConditions>): void {
    this.store.mergeValue(changes);
    if (this.store.getValue().radioState === 'ready') return;
    for (const machine of this.machines) machine.dropLink();
  }

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.store.getValue().radioState !== 'permissionDenied');
  }

  watchRadioState(listener: (state: RadioState) => void): Unsubscribe {
    let reportedState: RadioState = 'unknown';
    const reportChange = (): void => {
      const { radioState } = this.store.getValue();
      if (radioState === reportedState) return;
      reportedState = radioState;
      listener(radioState);
    };
    reportChange();
    return this.store.subscribe(reportChange);
  }

  startScan(serviceUuid: string, listener: AdvertisementListener): Unsubscribe {
    let isScanning = true;
    const scheduleReport = (): void =>
      this.scheduleDelivery(() => {
        if (isScanning && serviceUuid === MACHINE_SERVICE_UUID) this.reportAdvertisements(listener);
      });
    const sources = [this.store, ...this.machines.map(({ state }) => state)];
    const subscriptions = sources.map((source) => source.subscribe(scheduleReport));
    scheduleReport();
    return () => {
      isScanning = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  async connect({ deviceId, onConnectionLost }: ConnectionRequest): Promise<BleConnection> {
    await new Promise<void>((resolve) => this.scheduleDelivery(resolve));
    const radioError = this.getRadioError();
    if (radioError) throw radioError;
    const machine = this.getMachine(deviceId);
    if (!machine.state.getValue().isPoweredOn) {
      throw new MachineError('connectionFailed', `device "${deviceId}" is powered off`);
    }
    const connection = new SimulatedConnection({
      peripheral: machine,
      mtu: this.options.mtu,
      random: createRandom(this.lastRun.seed),
      scheduleDelivery: (callback) => this.scheduleDelivery(callback),
      onConnectionLost,
    });
    machine.acceptConnection(connection);
    return connection;
  }

  private reportAdvertisements({ onAdvertisement, onError }: AdvertisementListener): void {
    const radioError = this.getRadioError();
    if (radioError) onError(radioError);
    if (radioError || this.store.getValue().isScanEmpty) return;
    for (const { specification, state } of this.machines) {
      // A peripheral stops advertising while it is connected.
      if (!state.getValue().isPoweredOn || state.getValue().isConnected) continue;
      const { id: deviceId, name } = specification;
      onAdvertisement({ deviceId, name, serviceData: encodeIdentity(specification) });
    }
  }

  private getRadioError(): MachineError | null {
    const { radioState } = this.store.getValue();
    return radioState === 'ready'
      ? null
      : new MachineError(radioState, `radioState is ${radioState}`);
  }

  private getRunSeed(): number {
    const now = this.options.clock.now();
    if (Math.abs(now - this.lastRun.startedAt) > SYNCHRO_WINDOW_MILLIS) {
      this.lastRun = { seed: this.lastRun.seed + 1, startedAt: now };
    }
    return this.lastRun.seed;
  }

  private scheduleDelivery(callback: () => void): void {
    const { clock, latencyMillis } = this.options;
    if (latencyMillis > 0) clock.setTimeout(callback, latencyMillis);
    else void Promise.resolve().then(callback);
  }
}
