import type { Direction } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import { getLoadRange } from '@/domain/machines/machineLimits';
import { calculateVariableLoad } from '@/domain/training/load';

export const SAMPLE_INTERVAL_S = 0.003;
export const DIRECTION_SIGNS: Record<Direction, number> = { away: 1, toward: -1 };

const GRAVITY_MPS2 = 9.81;
/** The drum's inertia, as a mass on the line. */
const DRUM_MASS_KG = 6;

export interface AthleteModel {
  /** The unloaded top speed, in metres per second. */
  v0: number;
  /** The load at which the top speed would be zero, in kilograms. */
  l0: number;
}

export interface RunConditions {
  settings: MachineSettings;
  limits: MachineLimits;
  athlete: AthleteModel;
}

/** The line during one sample interval, before sensor noise. */
export interface LineState {
  speedMs: number;
  forceN: number;
}

/** Returns the load that the machine applies while the line moves at the magnitude `speedMs`. */
export function calculateAppliedLoad({ settings, limits }: RunConditions, speedMs: number): number {
  if (settings.mode !== 'variable') return settings.loadKg;
  const curve = {
    baseLoadKg: settings.loadKg,
    gainKgPerMps: settings.variableGainKgPerMps ?? 0,
    thresholdSpeedMs: settings.thresholdSpeedMs ?? 0,
  };
  return calculateVariableLoad(curve, speedMs, getLoadRange(limits, settings.mode));
}

/** `accelerationMps2` is positive when the athlete accelerates the drum. */
export function calculateLineForce(loadKg: number, accelerationMps2: number): number {
  return loadKg * GRAVITY_MPS2 + DRUM_MASS_KG * accelerationMps2;
}

/** Samples `getState` over `durationS`; its argument is the elapsed fraction of the phase. */
export function samplePhase(
  durationS: number,
  getState: (progress: number) => LineState,
): LineState[] {
  const sampleCount = Math.round(durationS / SAMPLE_INTERVAL_S);
  return Array.from({ length: sampleCount }, (_, index) => getState(index / sampleCount));
}
