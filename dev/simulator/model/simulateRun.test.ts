import { meanBy } from 'es-toolkit';
import { calculateFinishTime } from '@/domain/analysis/finishTime';
import { STARTER_EXERCISES } from '@/domain/exercises/exercisePresets';
import { dropSpikes, getLoadRange } from '@/domain/machines/machineLimits';
import { fitProfile } from '@/domain/profile';
import { calculateRepMetrics } from '@/domain/repMetrics';
import { buildSettings } from '@tests/support/gatt';
import { MACHINE_LIMITS } from '../machineCatalog';
import { DEFAULT_ATHLETE, simulateRun } from './simulateRun';

const ASSISTED = { mode: 'assisted', direction: 'toward', loadKg: 5, maxSpeedMs: 8 };
const STRENGTH = { category: 'strength', mode: 'isotonic', loadKg: 40, distanceM: null, reps: 4 };

function createRun(changes = {}, seed = 1, options = {}) {
  const settings = buildSettings(changes);
  const limits = MACHINE_LIMITS[settings.category === 'strength' ? 'strength' : 'sprint'];
  const samples = simulateRun({ settings, limits, athlete: DEFAULT_ATHLETE }, seed, options);
  return {
    samples,
    ...calculateRepMetrics(samples, settings),
    finishTimeS: calculateFinishTime(samples, settings),
  };
}

function calculateMeanLoad(samples, isIncluded) {
  return meanBy(samples.filter(isIncluded), ({ forceN }) => forceN) / 9.81;
}

it('repeats a run for the same seed', () => {
  expect(createRun({}, 5).samples).toEqual(createRun({}, 5).samples);
});

it('varies the peak speed between seeds by less than 3%', () => {
  const speeds = [1, 2, 3, 4, 5, 6].map((seed) => createRun({}, seed).peakSpeedMs);

  expect(new Set(speeds).size).toBeGreaterThan(3);
  expect(Math.max(...speeds) / Math.min(...speeds)).toBeLessThan(1.03);
});

it('gives a profile close to the modelled athlete', () => {
  const points = [2, 10, 20, 30].map((loadKg) => ({ loadKg, ...createRun({ loadKg }, loadKg) }));

  const { v0, l0, r2 } = fitProfile(points);

  expect(v0 / DEFAULT_ATHLETE.v0).toBeCloseTo(1, 1);
  expect(l0 / DEFAULT_ATHLETE.l0).toBeCloseTo(1, 1);
  expect(r2).toBeGreaterThan(0.99);
});

it.each([
  { loadKg: 45 },
  ASSISTED,
  { category: 'changeOfDirection', direction: 'away', distanceM: 5 },
  { category: 'changeOfDirection', direction: 'toward', distanceM: 5 },
])('reaches the finish and comes to rest with %o', (changes) => {
  const { finishTimeS, samples } = createRun(changes);

  expect(finishTimeS).toBeGreaterThan(2);
  expect(samples.at(-1).speedMs).toBeCloseTo(0, 1);
});

it.each(STARTER_EXERCISES)(
  'has no spike in "$name" at either end of the load range',
  (exercise) => {
    const limits = MACHINE_LIMITS[exercise.machineType];
    for (const loadKg of Object.values(getLoadRange(limits, exercise.mode))) {
      const { samples } = createRun({ ...exercise, loadKg, eccentricLoadKg: loadKg });

      expect(dropSpikes(samples, limits)).toHaveLength(samples.length);
    }
  },
);

it('keeps an assisted run at its speed limit', () => {
  const { peakSpeedMs } = createRun(ASSISTED);

  expect(peakSpeedMs).toBeGreaterThan(7.8);
  expect(peakSpeedMs).toBeLessThanOrEqual(8);
});

it('ends assistance at the set distance', () => {
  const { samples, finishTimeS } = createRun(ASSISTED);

  expect(calculateMeanLoad(samples, ({ timeS }) => timeS < finishTimeS)).toBeCloseTo(5, 0);
  expect(calculateMeanLoad(samples, ({ timeS }) => timeS > finishTimeS + 0.1)).toBeCloseTo(0, 0);
});

it('follows the variable curve at top speed', () => {
  const { samples, peakSpeedMs } = createRun({
    mode: 'variable',
    variableGainKgPerMps: 2,
    thresholdSpeedMs: 4,
  });

  const loadKg = calculateMeanLoad(samples, ({ timeS }) => timeS > 4 && timeS < 5);

  expect(loadKg).toBeCloseTo(8 + 2 * (peakSpeedMs - 4), 0);
});

it('lifts the set number of repetitions', () => {
  const { distanceM } = createRun(STRENGTH);

  expect(distanceM).toBeCloseTo(STRENGTH.reps * 2 * 0.6, 1);
});

it('applies the eccentric load while the line returns', () => {
  const { samples } = createRun({ ...STRENGTH, eccentricLoadKg: 50 });

  expect(calculateMeanLoad(samples, ({ speedMs }) => speedMs < -0.1)).toBeCloseTo(50, 0);
});

it('holds an isokinetic lift at its speed', () => {
  const { peakSpeedMs } = createRun({ ...STRENGTH, mode: 'isokinetic', maxSpeedMs: 0.5 });

  expect(peakSpeedMs).toBeCloseTo(0.5, 1);
});

it('adds a walk to the recording but not to the finish time', () => {
  const run = createRun();
  const runAfterWalk = createRun({}, 1, { startsWithWalk: true });

  expect(runAfterWalk.samples.at(-1).timeS - run.samples.at(-1).timeS).toBeCloseTo(4, 1);
  expect(runAfterWalk.finishTimeS).toBeCloseTo(run.finishTimeS, 1);
});
