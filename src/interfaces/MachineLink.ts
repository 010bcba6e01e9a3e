import type { MachineType, Sample } from '@/domain/entities';
import type { MachineDescription, MachineSettings } from '@/domain/machines/machine';
import type { Unsubscribe } from './Observable';

export type MachineErrorCode =
  | 'radioOff'
  | 'permissionDenied'
  | 'radioUnsupported'
  | 'locationDisabled'
  | 'scanFailed'
  | 'unsupportedMachine'
  | 'connectionFailed'
  | 'disconnected'
  | 'timeout'
  | 'refused'
  | 'cancelled'
  | 'invalidSettings'
  | 'invalidResponse';

export class MachineError extends Error {
  override readonly name = 'MachineError';

  constructor(
    readonly code: MachineErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type MachineActivity = 'idle' | 'armed' | 'recording';

export type MachineEvent =
  /** `armId` is that of the latest Arm. A late Arm acknowledgement also arrives as this event. */
  | { type: 'status'; activity: MachineActivity; armId: number }
  /** Samples are in time order and never repeated. Spikes are still included. */
  | { type: 'samples'; armId: number; samples: Sample[] }
  | { type: 'battery'; batteryPct: number }
  | { type: 'disconnected' };

/**
 * One connection to one machine; a reconnection creates a new link. Methods reject with
 * `MachineError`. Commands run one at a time, are never retried, and time out after 1 s.
 */
export interface MachineLink {
  readDescription: () => Promise<MachineDescription>;
  /** Sends the complete `settings` and resolves with the values that the machine confirmed. */
  configure: (settings: MachineSettings) => Promise<MachineSettings>;
  /** Applies the load. `armId` (1 to 255) tags the events of this rep. */
  arm: (armId: number) => Promise<void>;
  /** Writes Stop synchronously; pending `configure` and `arm` calls reject as `cancelled`. */
  stop: () => Promise<void>;
  /** No event follows, not even `disconnected`. */
  disconnect: () => Promise<void>;
}

export type RadioState = 'unknown' | 'ready' | 'radioOff' | 'permissionDenied' | 'radioUnsupported';

export interface DiscoveredMachine {
  id: string;
  name: string;
  type: MachineType;
  /** False for a newer-generation machine. */
  isSupported: boolean;
}

export interface ScanListener {
  onMachine: (machine: DiscoveredMachine) => void;
  onError: (error: MachineError) => void;
}

/** Finds machines and opens links. The first call of any method may show a permission prompt. */
export interface MachineConnector {
  /** Resolves with whether the permission to scan and connect is granted. */
  requestPermission: () => Promise<boolean>;
  /** Reports the current state, then each change. */
  watchRadioState: (listener: (state: RadioState) => void) => Unsubscribe;
  /** Reports a machine each time it advertises. One scan runs at a time, on a ready radio. */
  startScan: (listener: ScanListener) => Unsubscribe;
  /** Resolves once `listener` is subscribed to the machine's events. It sends no command. */
  connect: (machineId: string, listener: (event: MachineEvent) => void) => Promise<MachineLink>;
}
