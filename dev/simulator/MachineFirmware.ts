import type { Sample } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import type { MachineActivity } from '@/interfaces/MachineLink';
import { decodeSettings } from '@/services/machines/gatt/codec';
import { ARM_LAYOUT, RESULT_CODES } from '@/services/machines/gatt/protocol';
import type { Store } from '@/services/Store';
import { areSettingsAccepted } from './areSettingsAccepted';
import type { Command } from './machineCodec';
import { streamSamples } from './streamSamples';

const STATUS_REPEAT_DELAY_MILLIS = 100;

/** What is true of a machine, whatever the app believes. */
export interface SimulatedMachineState {
  activity: MachineActivity;
  armId: number;
  /** The accepted settings. They apply load unless `activity` is idle; disarming clears them. */
  settings: MachineSettings | null;
  isPoweredOn: boolean;
  isConnected: boolean;
  batteryPct: number;
}

interface Dependencies {
  clock: Clock;
  store: Store<SimulatedMachineState>;
  limits: MachineLimits;
  packetIntervalMillis: number;
  sendStatus: () => void;
  sendSamples: (samples: Sample[]) => void;
}

/** The state machine that the protocol requires of a machine, without faults. */
export class MachineFirmware {
  private cancelStream?: CancelTimer;
  private cancelStatusRepeat?: CancelTimer;

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the result code. */
  executeCommand({ name, payload }: Command): number {
    const { store, limits } = this.dependencies;
    if (name === 'stop') {
      this.disarm();
      return RESULT_CODES.success;
    }
    if (store.getValue().activity !== 'idle') return RESULT_CODES.invalidState;

    if (name === 'configure') {
      const settings = decodeSettings(payload);
      const isAccepted = settings !== null && areSettingsAccepted(settings, limits);
      store.mergeValue({ settings: isAccepted ? settings : null });
      return isAccepted ? RESULT_CODES.success : RESULT_CODES.invalidParameter;
    }
    const { settings } = store.getValue();
    const armId = ARM_LAYOUT.decode(payload)?.armId;
    if (!settings) return RESULT_CODES.invalidState;
    if (!armId) return RESULT_CODES.invalidParameter;
    this.arm(settings, armId);
    return RESULT_CODES.success;
  }

  arm(settings: MachineSettings, armId: number): void {
    this.changeStatus({ activity: 'armed', settings, armId });
  }

  disarm(): void {
    this.changeStatus({ activity: 'idle', settings: null });
  }

  recordRun(samples: Sample[]): void {
    this.changeStatus({ activity: 'recording' });
    this.startStream(samples, () => this.disarm());
  }

  /** Sends `samples` until they end or the status changes. */
  startStream(samples: Sample[], onEnd: () => void): void {
    const {
      clock,
      packetIntervalMillis: intervalMillis,
      sendSamples: onSamples,
    } = this.dependencies;
    this.cancelStream?.();
    this.cancelStream = streamSamples(samples, { clock, intervalMillis, onSamples, onEnd });
  }

  private changeStatus(changes: Partial<SimulatedMachineState>): void {
    const { clock, store, sendStatus } = this.dependencies;
    this.cancelStream?.();
    this.cancelStatusRepeat?.();
    store.mergeValue(changes);
    if (!store.getValue().isConnected) return;
    sendStatus();
    this.cancelStatusRepeat = clock.setTimeout(sendStatus, STATUS_REPEAT_DELAY_MILLIS);
  }
}
