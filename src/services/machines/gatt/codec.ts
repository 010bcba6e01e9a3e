/** Converts between domain values and packets. Each decoder returns null for a malformed packet. */
import { sumBy } from 'es-toolkit';
import type { MachineType, Sample } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import { type MachineActivity, MachineError } from '@/interfaces/MachineLink';
import {
  ACTIVITY_CODES,
  BATTERY_LAYOUT,
  CATEGORY_CODES,
  DIRECTION_CODES,
  IDENTITY_LAYOUT,
  LIMITS_LAYOUT,
  MACHINE_TYPE_CODES,
  MODE_CODES,
  OPTIONAL_SETTINGS,
  RESPONSE_HEADER_LAYOUT,
  SAMPLE_HEADER_LAYOUT,
  SAMPLE_LAYOUT,
  SETTINGS_LAYOUT,
  STATUS_LAYOUT,
  SUPPORTED_GENERATION,
} from './protocol';

export interface CommandResponse {
  opcode: number;
  sequenceNumber: number;
  resultCode: number;
  payload: Uint8Array;
}

export interface StatusPacket {
  sequenceNumber: number;
  armId: number;
  activity: MachineActivity;
}

export interface SamplePacket {
  sequenceNumber: number;
  armId: number;
  samples: Sample[];
}

/** Returns a mask in which bit n is set when `members` includes `codes[n]`. */
export function encodeBitMask<T>(codes: readonly T[], members: T[]): number {
  return sumBy(members, (member) => 1 << codes.indexOf(member));
}

function decodeBitMask<T>(codes: readonly T[], mask: number): T[] {
  return codes.filter((_, index) => mask & (1 << index));
}

/** Throws `invalidSettings` if a value does not fit its field. */
export function encodeSettings(settings: MachineSettings): Uint8Array {
  const { mode, loadKg } = settings;
  // The field is signed, so a negative magnitude would fit and turn resistance into assistance.
  if (loadKg < 0) {
    throw new MachineError('invalidSettings', `loadKg must not be negative; received ${loadKg}`);
  }
  const presentNames = OPTIONAL_SETTINGS.filter((name) => settings[name] !== null);
  return SETTINGS_LAYOUT.encode({
    mode: MODE_CODES.indexOf(mode),
    category: CATEGORY_CODES.indexOf(settings.category),
    direction: DIRECTION_CODES.indexOf(settings.direction),
    loadKg: mode === 'assisted' ? -loadKg : loadKg,
    eccentricLoadKg: settings.eccentricLoadKg,
    presenceMask: encodeBitMask(OPTIONAL_SETTINGS, presentNames),
    maxSpeedMs: settings.maxSpeedMs ?? 0,
    variableGainKgPerMps: settings.variableGainKgPerMps ?? 0,
    thresholdSpeedMs: settings.thresholdSpeedMs ?? 0,
    distanceM: settings.distanceM ?? 0,
    reps: settings.reps ?? 0,
  });
}

export function decodeSettings(bytes: Uint8Array): MachineSettings | null {
  const fields = SETTINGS_LAYOUT.decode(bytes);
  if (!fields) return null;
  const { presenceMask, loadKg, ...values } = fields;
  const mode = MODE_CODES[fields.mode];
  const category = CATEGORY_CODES[fields.category];
  const direction = DIRECTION_CODES[fields.direction];
  const hasValidSign = mode === 'assisted' ? loadKg <= 0 : loadKg >= 0;
  if (!mode || !category || !direction || !hasValidSign) return null;

  const settings: MachineSettings = {
    ...values,
    mode,
    category,
    direction,
    loadKg: Math.abs(loadKg),
  };
  for (const absentName of decodeBitMask(OPTIONAL_SETTINGS, ~presenceMask)) {
    settings[absentName] = null;
  }
  return settings;
}

export function decodeIdentity(
  bytes: Uint8Array,
): { type: MachineType; isSupported: boolean } | null {
  const fields = IDENTITY_LAYOUT.decode(bytes);
  const type = fields && MACHINE_TYPE_CODES[fields.machineType];
  return type ? { type, isSupported: fields.generation === SUPPORTED_GENERATION } : null;
}

export function decodeLimits(bytes: Uint8Array): MachineLimits | null {
  const fields = LIMITS_LAYOUT.decode(bytes);
  if (!fields) return null;
  const { modeMask, ...ranges } = fields;
  return { ...ranges, supportedModes: decodeBitMask(MODE_CODES, modeMask) };
}

export function decodeBatteryLevel(bytes: Uint8Array): number | null {
  const fields = BATTERY_LAYOUT.decode(bytes);
  return fields && fields.batteryPct <= 100 ? fields.batteryPct : null;
}

/** Firmware often pads this ASCII string with NUL bytes. */
export function decodeFirmwareRevision(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.filter((byte) => byte !== 0));
}

export function decodeResponse(bytes: Uint8Array): CommandResponse | null {
  const header = RESPONSE_HEADER_LAYOUT.decode(bytes);
  return header && { ...header, payload: bytes.subarray(RESPONSE_HEADER_LAYOUT.byteLength) };
}

export function decodeStatusPacket(bytes: Uint8Array): StatusPacket | null {
  const fields = STATUS_LAYOUT.decode(bytes);
  const activity = fields && ACTIVITY_CODES[fields.activity];
  return activity ? { ...fields, activity } : null;
}

/** A truncated packet gives the samples that it holds completely. */
export function decodeSamplePacket(bytes: Uint8Array): SamplePacket | null {
  const header = SAMPLE_HEADER_LAYOUT.decode(bytes);
  if (!header) return null;
  const samples: Sample[] = [];
  for (let offset = SAMPLE_HEADER_LAYOUT.byteLength; ; offset += SAMPLE_LAYOUT.byteLength) {
    const fields = SAMPLE_LAYOUT.decode(bytes, offset);
    if (!fields) return { sequenceNumber: header.sequenceNumber, armId: header.armId, samples };
    const timeS = header.firstTimeS + samples.length * header.intervalS;
    samples.push({ timeS, speedMs: fields.speedMs, forceN: fields.forceN, powerW: fields.powerW });
  }
}
