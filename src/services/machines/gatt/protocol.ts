/** Every UUID, code and byte layout of the protocol that docs/machine-protocol.md specifies. */
import type { Category, Direction, MachineType, Mode } from '@/domain/entities';
import type { CharacteristicAddress } from '@/interfaces/BleTransport';
import type { MachineActivity } from '@/interfaces/MachineLink';
import { PacketLayout } from './PacketLayout';

const createMachineUuid = (shortId: string): string => `7b1e${shortId}-52c4-4f6d-9a83-d0e6c41f27b5`;
const createStandardUuid = (shortId: string): string =>
  `0000${shortId}-0000-1000-8000-00805f9b34fb`;

export const MACHINE_SERVICE_UUID = createMachineUuid('0001');

function createMachineAddress(shortId: string): CharacteristicAddress {
  return { serviceUuid: MACHINE_SERVICE_UUID, characteristicUuid: createMachineUuid(shortId) };
}

function createStandardAddress(serviceId: string, characteristicId: string): CharacteristicAddress {
  return {
    serviceUuid: createStandardUuid(serviceId),
    characteristicUuid: createStandardUuid(characteristicId),
  };
}

export const CHARACTERISTICS = {
  identity: createMachineAddress('0002'),
  limits: createMachineAddress('0003'),
  controlPoint: createMachineAddress('0004'),
  status: createMachineAddress('0005'),
  samples: createMachineAddress('0006'),
  batteryLevel: createStandardAddress('180f', '2a19'),
  firmwareRevision: createStandardAddress('180a', '2a26'),
};

export const SUPPORTED_GENERATION = 1;
export const RESPONSE_TIMEOUT_MILLIS = 1000;
export const COMMAND_SEQUENCE_MODULUS = 0x100;
export const NOTIFICATION_SEQUENCE_MODULUS = 0x10000;

export const OPCODES = { configure: 1, arm: 2, stop: 3 };
export type CommandName = keyof typeof OPCODES;

export const RESULT_CODES = { success: 0, invalidParameter: 1, invalidState: 2, notPermitted: 3 };

// The code of each value is its index.
export const MACHINE_TYPE_CODES: MachineType[] = ['sprint', 'strength'];
export const MODE_CODES: Mode[] = ['resisted', 'assisted', 'isotonic', 'isokinetic', 'variable'];
export const CATEGORY_CODES: Category[] = ['sprint', 'changeOfDirection', 'strength'];
export const DIRECTION_CODES: Direction[] = ['away', 'toward'];
export const ACTIVITY_CODES: MachineActivity[] = ['idle', 'armed', 'recording'];

/** Bit n of `presenceMask` is set when the nth of these settings applies. */
export const OPTIONAL_SETTINGS = [
  'maxSpeedMs',
  'variableGainKgPerMps',
  'thresholdSpeedMs',
  'distanceM',
  'reps',
] as const;

/** The identity characteristic, and the service data of an advertisement. */
export const IDENTITY_LAYOUT = new PacketLayout({
  generation: { type: 'uint8' },
  machineType: { type: 'uint8' },
});

export const LIMITS_LAYOUT = new PacketLayout({
  /** Bit n is set when the mode with code n is supported. */
  modeMask: { type: 'uint8' },
  minLoadKg: { type: 'uint16', scale: 100 },
  maxLoadKg: { type: 'uint16', scale: 100 },
  minAssistanceKg: { type: 'uint16', scale: 100 },
  maxAssistanceKg: { type: 'uint16', scale: 100 },
  maxSpeedMs: { type: 'uint16', scale: 1000 },
  maxForceN: { type: 'uint16' },
  maxPowerW: { type: 'uint16' },
});

export const COMMAND_HEADER_LAYOUT = new PacketLayout({
  opcode: { type: 'uint8' },
  sequenceNumber: { type: 'uint8' },
});

export const RESPONSE_HEADER_LAYOUT = new PacketLayout({
  opcode: { type: 'uint8' },
  sequenceNumber: { type: 'uint8' },
  resultCode: { type: 'uint8' },
});

/**
 * The payload of Configure and of its response. With the response header it fills the 20 bytes that
 * the default MTU carries, so a machine never holds half of one rep's settings.
 */
export const SETTINGS_LAYOUT = new PacketLayout({
  mode: { type: 'uint8' },
  category: { type: 'uint8' },
  direction: { type: 'uint8' },
  /** Negative for assistance. */
  loadKg: { type: 'int16', scale: 100 },
  eccentricLoadKg: { type: 'uint16', scale: 100 },
  presenceMask: { type: 'uint8' },
  maxSpeedMs: { type: 'uint16', scale: 1000 },
  variableGainKgPerMps: { type: 'int16', scale: 100 },
  thresholdSpeedMs: { type: 'uint16', scale: 1000 },
  distanceM: { type: 'uint16', scale: 100 },
  reps: { type: 'uint8' },
});

/** The payload of Arm and of its response. */
export const ARM_LAYOUT = new PacketLayout({ armId: { type: 'uint8' } });

export const STATUS_LAYOUT = new PacketLayout({
  /** Status and sample notifications share one counter. */
  sequenceNumber: { type: 'uint16' },
  armId: { type: 'uint8' },
  activity: { type: 'uint8' },
});

export const SAMPLE_HEADER_LAYOUT = new PacketLayout({
  sequenceNumber: { type: 'uint16' },
  armId: { type: 'uint8' },
  /** Counted from the start of the recording, so a missing packet shifts no later sample. */
  firstTimeS: { type: 'uint32', scale: 10_000 },
  intervalS: { type: 'uint8', scale: 10_000 },
});

export const SAMPLE_LAYOUT = new PacketLayout({
  speedMs: { type: 'int16', scale: 1000 },
  forceN: { type: 'uint16', scale: 10 },
  powerW: { type: 'int16' },
});

export const BATTERY_LAYOUT = new PacketLayout({ batteryPct: { type: 'uint8' } });
