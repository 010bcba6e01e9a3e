import {
  concatTraces,
  createLegTrace,
  createRestTrace,
  createTrace,
  negateSpeeds,
} from '@tests/support/traces';
import { calculateRepetitions, calculateSpeedLossPct } from './repetitions';

function listRepetitions(samples) {
  return calculateRepetitions(samples, 'away');
}

function createLift(durationS, rangeM = 0.6) {
  return concatTraces(
    createLegTrace(rangeM, durationS, 400),
    createLegTrace(-rangeM, 1, 400),
    createRestTrace(1),
  );
}

it('measures the concentric phase of a repetition', () => {
  const [repetition] = listRepetitions(concatTraces(createRestTrace(1), createLift(1)));
  expect(repetition).toEqual({
    rangeM: expect.closeTo(0.6, 2),
    meanSpeedMs: expect.closeTo(0.62, 2),
    peakSpeedMs: expect.closeTo(0.94, 2),
    meanForceN: expect.closeTo(400),
    peakForceN: expect.closeTo(400),
    meanPowerW: expect.closeTo(248, 0),
    peakPowerW: expect.closeTo(377, 0),
  });
});

it('measures the leg in the direction of the exercise', () => {
  const samples = createLift(0.5);
  expect(calculateRepetitions(negateSpeeds(samples), 'toward')).toEqual(listRepetitions(samples));
});

it('finds each repetition of a slow set', () => {
  expect(listRepetitions(concatTraces(createLift(6), createLift(7), createLift(8)))).toHaveLength(
    3,
  );
});

it('does not split a repetition at a sticking point', () => {
  const samples = concatTraces(
    createLegTrace(0.3, 0.5),
    createLegTrace(-0.02, 0.3),
    createLift(0.5, 0.3),
  );
  expect(listRepetitions(samples)).toHaveLength(1);
});

it('ignores a short pull before the set', () => {
  expect(
    listRepetitions(concatTraces(createLift(0.5, 0.1), createLift(1), createLift(1))).length,
  ).toBe(2);
});

it('ignores a repetition that the recording cuts short', () => {
  const samples = concatTraces(createLift(1), createLift(1)).filter(({ timeS }) => timeS < 3.7);
  expect(listRepetitions(samples)).toHaveLength(1);
});

it('finds no repetition in sensor noise', () => {
  expect(
    listRepetitions(createTrace((timeS) => 0.02 * Math.sin(40 * timeS), { durationS: 5 })),
  ).toEqual([]);
});

it('measures speed loss from the fastest repetition to the last', () => {
  const repetitions = listRepetitions(
    concatTraces(createLift(1.1), createLift(1), createLift(1.25)),
  );
  expect(calculateSpeedLossPct(repetitions)).toBeCloseTo(20, 0);
});

it('has no speed loss for one repetition', () => {
  expect(calculateSpeedLossPct(listRepetitions(createLift(1)))).toBeNull();
});
