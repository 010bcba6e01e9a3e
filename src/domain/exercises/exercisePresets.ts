import type { ExerciseFields } from './exerciseRules';

/** What the editor starts from: a resisted 30 m sprint at 10% of body weight. */
export const DEFAULT_EXERCISE: ExerciseFields = {
  name: '',
  machineType: 'sprint',
  category: 'sprint',
  mode: 'resisted',
  direction: 'away',
  loadingMethod: 'percentBW',
  presetValue: 10,
  distanceM: 30,
  reps: null,
  synchro: false,
  maxSpeedMs: null,
  eccentricLoadPct: null,
  variableGainKgPerMps: null,
  thresholdSpeedMs: null,
};

const STRENGTH_DEFAULTS: ExerciseFields = {
  ...DEFAULT_EXERCISE,
  machineType: 'strength',
  category: 'strength',
  mode: 'isotonic',
  loadingMethod: 'fixedKg',
  distanceM: null,
};

export const STARTER_EXERCISES: ExerciseFields[] = [
  { ...DEFAULT_EXERCISE, name: 'Resisted 30 m' },
  {
    ...DEFAULT_EXERCISE,
    name: 'Free sprint 40 m',
    loadingMethod: 'fixedKg',
    presetValue: 1,
    distanceM: 40,
  },
  {
    ...DEFAULT_EXERCISE,
    name: 'Heavy 15 m',
    loadingMethod: 'speedDecrement',
    presetValue: 50,
    distanceM: 15,
  },
  {
    ...DEFAULT_EXERCISE,
    name: 'Assisted 30 m',
    mode: 'assisted',
    direction: 'toward',
    loadingMethod: 'fixedKg',
    presetValue: 3,
    maxSpeedMs: 8,
  },
  {
    ...DEFAULT_EXERCISE,
    name: 'Heavy start 20 m',
    mode: 'variable',
    loadingMethod: 'variable',
    presetValue: 8,
    distanceM: 20,
    variableGainKgPerMps: -1.5,
    thresholdSpeedMs: 5,
  },
  {
    ...DEFAULT_EXERCISE,
    name: '5-0-5',
    category: 'changeOfDirection',
    direction: 'toward',
    loadingMethod: 'fixedKg',
    presetValue: 3,
    distanceM: 5,
  },
  {
    ...STRENGTH_DEFAULTS,
    name: 'Squat',
    loadingMethod: 'percentBW',
    presetValue: 50,
    reps: 6,
    eccentricLoadPct: 120,
  },
  {
    ...STRENGTH_DEFAULTS,
    name: 'Isokinetic row',
    mode: 'isokinetic',
    presetValue: 15,
    reps: 5,
    maxSpeedMs: 0.5,
  },
  { ...STRENGTH_DEFAULTS, name: 'Single-arm press', presetValue: 12, reps: 8 },
];
