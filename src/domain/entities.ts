/** An instant in ISO 8601 UTC with milliseconds. Timestamps sort chronologically as strings. */
export type Timestamp = string;

export const MACHINE_TYPES = ['sprint', 'strength'] as const;
export const MODES = ['resisted', 'assisted', 'isotonic', 'isokinetic', 'variable'] as const;
export const CATEGORIES = ['sprint', 'changeOfDirection', 'strength'] as const;
export const DIRECTIONS = ['away', 'toward'] as const;
export const LOADING_METHODS = ['fixedKg', 'percentBW', 'speedDecrement', 'variable'] as const;

export type MachineType = (typeof MACHINE_TYPES)[number];
export type Mode = (typeof MODES)[number];
export type Category = (typeof CATEGORIES)[number];
/** The direction of the first leg, relative to the machine. */
export type Direction = (typeof DIRECTIONS)[number];
export type LoadingMethod = (typeof LOADING_METHODS)[number];
export type BodySide = 'left' | 'right';

export interface SyncedRecord {
  id: string;
  updatedAt: Timestamp;
}

export interface Athlete extends SyncedRecord {
  name: string;
  bodyMassKg: number | null;
  heightCm: number | null;
  birthYear: number | null;
  tagIds: string[];
  groupIds: string[];
  createdAt: Timestamp;
}

export interface Group extends SyncedRecord {
  name: string;
}

export interface Tag extends SyncedRecord {
  label: string;
}

export interface Exercise extends SyncedRecord {
  name: string;
  machineType: MachineType;
  mode: Mode;
  category: Category;
  direction: Direction;
  loadingMethod: LoadingMethod;
  /** Kilograms for `fixedKg` and `variable` (the base load); a percentage otherwise. */
  presetValue: number;
  distanceM: number | null;
  reps: number | null;
  synchro: boolean;
  maxSpeedMs: number | null;
  eccentricLoadPct: number | null;
  variableGainKgPerMps: number | null;
  thresholdSpeedMs: number | null;
}

export interface Target extends SyncedRecord {
  athleteId: string;
  exerciseId: string;
  /** Whether the exercise's mode was `assisted` when the target was set. */
  isAssisted: boolean;
  targetSpeedMs: number | null;
  targetLoadKg: number | null;
  targetDecrementPct: number | null;
}

export interface Session extends SyncedRecord {
  /** The name of the group or tag that the athletes were selected by. */
  name: string | null;
  kind: 'training' | 'profile';
  status: 'active' | 'completed' | 'abandoned';
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  athleteIds: string[];
  exerciseIds: string[];
}

/** A result. It copies the exercise and athlete values that it was recorded with. */
export interface Rep extends SyncedRecord {
  sessionId: string;
  athleteId: string;
  exerciseId: string;
  exerciseName: string;
  exerciseDistanceM: number | null;
  category: Category;
  direction: Direction;
  mode: Mode;
  machineIds: string[];
  /** The load per machine, as a magnitude: `mode` says whether it assists. */
  loadKg: number;
  bodyMassKg: number | null;
  bodySide: BodySide | null;
  peakSpeedMs: number;
  peakForceN: number;
  peakPowerW: number;
  durationS: number;
  /** The distance covered from onset. */
  distanceM: number | null;
  /** The time from onset to the finish; null if the exercise has none or it was not reached. */
  finishTimeS: number | null;
  status: 'valid' | 'discarded';
  recordedAt: Timestamp;
}

export interface RepWithSamples extends Rep {
  /** The output of `encodeSamples`. */
  samples: Uint8Array;
}

export interface ProfilePoint {
  loadKg: number;
  peakSpeedMs: number;
  repId: string;
}

/** The least-squares line `speed = v0 − slope × load`. */
export interface ProfileFit {
  slope: number;
  v0: number;
  /** The zero-speed load; null when `slope` ≤ 0. */
  l0: number | null;
  r2: number;
}

export interface Profile extends SyncedRecord, ProfileFit {
  athleteId: string;
  createdAt: Timestamp;
  points: ProfilePoint[];
}

/** One machine reading. `…SpeedMs` means metres per second throughout the code. */
export interface Sample {
  /** Seconds since the recording started. */
  timeS: number;
  /** Positive away from the machine. */
  speedMs: number;
  forceN: number;
  powerW: number;
}
