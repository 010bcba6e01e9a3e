export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 200;

/** The inclusive ranges that the server accepts, in SI units. Forms must not accept more. */
export const FIELD_LIMITS = {
  bodyMassKg: { min: 15, max: 250 },
  heightCm: { min: 80, max: 250 },
  birthYear: { min: 1900, max: 2100 },
  presetValue: { min: 0, max: 1000 },
  distanceM: { min: 1, max: 200 },
  reps: { min: 1, max: 100 },
  maxSpeedMs: { min: 0.05, max: 20 },
  eccentricLoadPct: { min: 10, max: 300 },
  variableGainKgPerMps: { min: -50, max: 50 },
  thresholdSpeedMs: { min: 0, max: 20 },
  targetSpeedMs: { min: 0.05, max: 20 },
  targetLoadKg: { min: 0, max: 1000 },
  targetDecrementPct: { min: 0, max: 90 },
} satisfies Record<string, NumberRange>;
