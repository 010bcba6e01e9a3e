import type { Exercise } from '@/domain/entities';

/** The exercise of every profile run. It is not stored, and its id is the same on every tablet. */
export const PROFILE_EXERCISE: Exercise = {
  id: '0acc4674-dd9a-4bc1-b0c0-941d4a76217b',
  updatedAt: '1970-01-01T00:00:00.000Z',
  name: 'Profile run',
  machineType: 'sprint',
  mode: 'resisted',
  category: 'sprint',
  direction: 'away',
  loadingMethod: 'fixedKg',
  presetValue: 0,
  distanceM: 30,
  reps: null,
  synchro: false,
  maxSpeedMs: null,
  eccentricLoadPct: null,
  variableGainKgPerMps: null,
  thresholdSpeedMs: null,
};
