import { MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import { dropSpikes, intersectLimits } from './machineLimits';

const MAXIMAL_SAMPLE = { timeS: 0, speedMs: 14, forceN: 900, powerW: 7000 };

it('keeps a sample at the sensor maxima', () => {
  expect(dropSpikes([MAXIMAL_SAMPLE], MACHINE_LIMITS.sprint)).toEqual([MAXIMAL_SAMPLE]);
});

it.each([
  { speedMs: 14.1 },
  { speedMs: -14.1 },
  { forceN: 901 },
  { powerW: -7001 },
  { forceN: NaN },
])('drops a sample with %p', (spike) => {
  expect(dropSpikes([{ ...MAXIMAL_SAMPLE, ...spike }], MACHINE_LIMITS.sprint)).toEqual([]);
});

it('intersects two machines’ limits field by field', () => {
  expect(intersectLimits([MACHINE_LIMITS.sprint, MACHINE_LIMITS.strength])).toEqual({
    supportedModes: ['variable'],
    minLoadKg: 1,
    maxLoadKg: 45,
    minAssistanceKg: 0,
    maxAssistanceKg: 0,
    maxSpeedMs: 6,
    maxForceN: 900,
    maxPowerW: 7000,
  });
});
