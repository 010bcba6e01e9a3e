import type { Category, Direction, MachineType, Mode } from '@/domain/entities';
import { joinDetails } from '@/domain/text';

export const MACHINE_LABELS = ['A', 'B'] as const;

/** Identifies a machine of a synchro pair. Each machine type has its own A and B. */
export type MachineLabel = (typeof MACHINE_LABELS)[number];

/** A machine that this tablet has connected to. It is not synced: iOS ids differ per device. */
export interface RememberedMachine {
  id: string;
  name: string;
  label: MachineLabel | null;
  type: MachineType;
  firmware: string;
  lastSeen: string;
}

export interface MachineLimits {
  supportedModes: Mode[];
  minLoadKg: number;
  maxLoadKg: number;
  minAssistanceKg: number;
  maxAssistanceKg: number;
  /** The highest speed limit that can be set, and the speed sensor's maximum. */
  maxSpeedMs: number;
  maxForceN: number;
  maxPowerW: number;
}

export interface MachineDescription {
  type: MachineType;
  firmware: string;
  batteryPct: number;
  limits: MachineLimits;
}

/** Everything a machine needs for one rep. Loads are magnitudes; null means "not applied". */
export interface MachineSettings {
  mode: Mode;
  category: Category;
  direction: Direction;
  loadKg: number;
  eccentricLoadKg: number;
  maxSpeedMs: number | null;
  variableGainKgPerMps: number | null;
  thresholdSpeedMs: number | null;
  distanceM: number | null;
  reps: number | null;
}

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'reconnecting';

/** A discovered or remembered machine. Null values are unknown until it has been connected. */
export interface MachineSummary {
  id: string;
  name: string;
  type: MachineType;
  /** False for a newer-generation machine. */
  isSupported: boolean;
  status: ConnectionStatus;
  label: MachineLabel | null;
  firmware: string | null;
  lastSeen: string | null;
  batteryPct: number | null;
  limits: MachineLimits | null;
}

/** Whether the machine is connected, or has lost its link and is being reconnected. */
export function isMachineInUse({ status }: Pick<MachineSummary, 'status'>): boolean {
  return status === 'connected' || status === 'reconnecting';
}

/** Returns "A · Lane 1", or the name alone for a machine without a label. */
export function formatMachineName({ label, name }: Pick<MachineSummary, 'label' | 'name'>): string {
  return joinDetails([label, name]);
}
