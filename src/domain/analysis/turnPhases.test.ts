import {
  concatTraces,
  createLegTrace,
  createRestTrace,
  createTrace,
  negateSpeeds,
} from '@tests/support/traces';
import { calculateTurnPhases } from './turnPhases';

const entry = concatTraces(createRestTrace(1), createLegTrace(10, 3));
// The exit has the entry's deceleration at the turn, and passes the start after a quarter of it.
const samples = concatTraces(entry, createLegTrace(-40, 6));

it('measures the entry up to the turn', () => {
  expect(calculateTurnPhases(samples, 'away')).toMatchObject({
    entryTimeS: expect.closeTo(2.96, 1),
    entryPeakSpeedMs: expect.closeTo(5.24, 1),
  });
});

it('measures braking from the peak speed of the entry', () => {
  expect(calculateTurnPhases(samples, 'away')).toMatchObject({
    brakingTimeS: expect.closeTo(1.5, 1),
    brakingDistanceM: expect.closeTo(5, 1),
  });
});

it('measures the exit from the turn back to the start', () => {
  expect(calculateTurnPhases(samples, 'away')).toMatchObject({
    exitTimeS: expect.closeTo(2, 1),
    exitPeakSpeedMs: expect.closeTo(10.47, 1),
  });
});

it('gives the same phases when the first leg is toward the machine', () => {
  expect(calculateTurnPhases(negateSpeeds(samples), 'toward')).toEqual(
    calculateTurnPhases(samples, 'away'),
  );
});

it('has no exit values when the recording ends before the start line', () => {
  const truncatedSamples = samples.filter((sample) => sample.timeS < 5);
  expect(calculateTurnPhases(truncatedSamples, 'away')).toMatchObject({
    exitTimeS: null,
    exitPeakSpeedMs: null,
  });
});

it('has no phases when the athlete stops without turning', () => {
  expect(calculateTurnPhases(concatTraces(entry, createRestTrace(2)), 'away')).toBeNull();
});

it('has no phases when braking falls between two samples', () => {
  const sparseSamples = createTrace((timeS) => (timeS < 1 ? 1 : -5), {
    durationS: 2,
    sampleRateHz: 2,
  });
  expect(calculateTurnPhases(sparseSamples, 'away')).toBeNull();
});
