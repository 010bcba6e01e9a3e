import {
  concatTraces,
  createRestTrace,
  createSprintTrace,
  negateSpeeds,
} from '@tests/support/traces';
import { createStoredTrace } from './storedTrace';

const sprint = { category: 'sprint', direction: 'away' } as const;
const samples = createSprintTrace({ forceN: 80 });

it('reduces a long rep to at most 600 points', () => {
  const { timeS } = createStoredTrace(createSprintTrace({ durationS: 60 }), sprint);
  expect(timeS.length).toBeLessThanOrEqual(600);
  expect(timeS.at(-1)).toBeCloseTo(60, 0);
});

it('aligns a rep that starts late with one that starts at once', () => {
  const lateTrace = createStoredTrace(concatTraces(createRestTrace(2), samples), sprint);
  expect(lateTrace.speedMs).toEqual(createStoredTrace(samples, sprint).speedMs);
});

it('draws a sprint toward the machine like one away from it', () => {
  expect(createStoredTrace(negateSpeeds(samples), { ...sprint, direction: 'toward' })).toEqual(
    createStoredTrace(samples, sprint),
  );
});
