import type { Category, Direction, MachineType, Mode } from './entities';

export type MachineLabel = 'A' | 'B';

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
