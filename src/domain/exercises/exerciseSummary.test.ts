import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { STARTER_EXERCISES } from './exercisePresets';
import { formatExerciseSummary } from './exerciseSummary';

test.each([
  ['Resisted 30 m', 'Resisted · 30 m · 10% of body weight'],
  ['Heavy 15 m', 'Resisted · 15 m · 50% decrement'],
  ['Heavy start 20 m', 'Variable · 20 m · 8.0 kg at 5.00 m/s'],
  ['5-0-5', 'Resisted · 2 × 5 m · 3.0 kg'],
  ['Isokinetic row', 'Isokinetic · 5 reps · 15.0 kg'],
])('summarizes "%s" as "%s"', (name, expectedSummary) => {
  const exercise = STARTER_EXERCISES.find((candidate) => candidate.name === name)!;

  expect(formatExerciseSummary(exercise, createUnits(METRIC_PREFERENCES))).toBe(expectedSummary);
});
