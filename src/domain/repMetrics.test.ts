import * as fc from 'fast-check';
import {
  concatTraces,
  createLegTrace,
  createRestTrace,
  createSprintTrace,
  createTrace,
  negateSpeeds,
} from '@tests/support/traces';
import { CATEGORIES, DIRECTIONS } from './entities';
import { calculateRepMetrics } from './repMetrics';

const sprint = { category: 'sprint', direction: 'away' } as const;

it('removes stride ripple from the peak speed', () => {
  const samples = concatTraces(
    createSprintTrace({ rippleFraction: 0.06, durationS: 10 }),
    createTrace((timeS) => 9 * Math.cos(timeS / 2), { durationS: 3 }),
  );
  expect(calculateRepMetrics(samples, sprint).peakSpeedMs).toBeCloseTo(9, 1);
});

it.each([
  ['sprint', 1.3],
  ['changeOfDirection', 1.3],
  ['strength', 10],
] as const)('halves an oscillation at the %s cut-off of %d Hz', (category, cutoffHz) => {
  const getSpeed = (timeS) => 5 + Math.cos(2 * Math.PI * cutoffHz * timeS);
  const samples = createTrace(getSpeed, { durationS: 10 });
  expect(calculateRepMetrics(samples, { ...sprint, category }).peakSpeedMs).toBeCloseTo(5.5, 1);
});

it('reports the same metrics for a sprint toward the machine', () => {
  const samples = createSprintTrace({ forceN: 50 });
  expect(calculateRepMetrics(negateSpeeds(samples), { ...sprint, direction: 'toward' })).toEqual(
    calculateRepMetrics(samples, sprint),
  );
});

it.each([47, 1000])('takes the sample rate of %d Hz from the timestamps', (sampleRateHz) => {
  expect(calculateRepMetrics(createSprintTrace({ sampleRateHz }), sprint).peakSpeedMs).toBe(8.99);
});

it('interpolates across dropped samples', () => {
  const samples = createSprintTrace().filter(({ timeS }) => timeS < 5 || timeS > 5.4);
  expect(calculateRepMetrics(samples, sprint)).toMatchObject({
    peakSpeedMs: 8.99,
    distanceM: 61.21,
  });
});

it('excludes a walk to the start line from duration and distance', () => {
  const samples = concatTraces(createLegTrace(3, 4), createRestTrace(1), createSprintTrace());
  expect(calculateRepMetrics(samples, sprint)).toMatchObject({
    durationS: 7.976,
    distanceM: 61.21,
  });
});

it('excludes the walk back from the distance of a sprint', () => {
  const samples = concatTraces(createLegTrace(30, 6), createLegTrace(-4, 4));
  expect(calculateRepMetrics(samples, sprint).distanceM).toBeCloseTo(30, 1);
});

it('counts both legs in the distance of a change of direction', () => {
  const samples = concatTraces(createLegTrace(5, 1.5), createLegTrace(-5, 1.5));
  const { distanceM } = calculateRepMetrics(samples, { ...sprint, category: 'changeOfDirection' });
  expect(distanceM).toBeCloseTo(10, 1);
});

it('keeps the short speed peak of a lift', () => {
  const samples = concatTraces(createRestTrace(1), createLegTrace(0.5, 0.4), createRestTrace(1));
  expect(calculateRepMetrics(samples, { ...sprint, category: 'strength' }).peakSpeedMs).toBe(1.96);
});

it('reports the largest force and power', () => {
  expect(calculateRepMetrics(createSprintTrace({ forceN: 80 }), sprint)).toMatchObject({
    peakForceN: 80,
    peakPowerW: 719,
  });
});

it('handles 200,000 samples', () => {
  const samples = createSprintTrace({ durationS: 200, sampleRateHz: 1000 });
  expect(calculateRepMetrics(samples, sprint).peakSpeedMs).toBe(9);
});

it('returns finite, non-negative metrics for any samples', () => {
  const sample = fc.record({
    timeS: fc.oneof(
      fc.constantFrom(0, 0.003, 60),
      fc.nat(50_000).map((tick) => tick / 10_000),
    ),
    speedMs: fc.integer({ min: -14, max: 14 }),
    forceN: fc.integer({ min: -5, max: 900 }),
    powerW: fc.integer({ min: -3000, max: 3000 }),
  });
  const movement = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    direction: fc.constantFrom(...DIRECTIONS),
  });
  fc.assert(
    fc.property(fc.array(sample, { maxLength: 30 }), movement, (samples, options) => {
      samples.sort((first, second) => first.timeS - second.timeS);
      const values = Object.values(calculateRepMetrics(samples, options));
      expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
