import {
  concatTraces,
  createLegTrace,
  createRestTrace,
  createSprintTrace,
  createTrace,
} from '@tests/support/traces';
import { calculateSplits } from './splits';

it('interpolates a time for each 5 m that was reached', () => {
  const samples = createTrace(() => 8, { durationS: 1.8, sampleRateHz: 10 });
  expect(calculateSplits(samples, 'away')).toEqual([
    { distanceM: 5, timeS: expect.closeTo(0.625, 6) },
    { distanceM: 10, timeS: expect.closeTo(1.25, 6) },
  ]);
});

it('times a sprint toward the machine', () => {
  const samples = createTrace(() => -5, { durationS: 1.5 });
  expect(calculateSplits(samples, 'toward')).toEqual([
    { distanceM: 5, timeS: expect.closeTo(1, 6) },
  ]);
});

it('does not count a walk to the start line', () => {
  const samples = concatTraces(createLegTrace(6, 6), createRestTrace(1), createSprintTrace());
  const [expectedSplit] = calculateSplits(createSprintTrace(), 'away');
  expect(calculateSplits(samples, 'away')[0].timeS).toBeCloseTo(expectedSplit.timeS, 3);
});

it('spaces splits 5 yd apart on request', () => {
  const samples = createTrace(() => 5, { durationS: 2 });
  expect(calculateSplits(samples, 'away', 4.572).map((split) => split.distanceM)).toEqual([
    4.572, 9.144,
  ]);
});

it('has no splits without samples', () => {
  expect(calculateSplits([], 'away')).toEqual([]);
});
