import { concatTraces, createLegTrace, createTrace } from '@tests/support/traces';
import { calculateFinishTime } from './finishTime';

const sprint = { category: 'sprint', direction: 'away', distanceM: 18 } as const;
const turn = { category: 'changeOfDirection', direction: 'away', distanceM: 5 } as const;
const samples = createTrace(() => 8, { durationS: 3 });

it('times a sprint to the exercise distance', () => {
  expect(calculateFinishTime(samples, sprint)).toBe(2.25);
});

it.each([
  ['a sprint that stops short', { ...sprint, distanceM: 25 }],
  ['a sprint without a distance', { ...sprint, distanceM: null }],
  ['a strength set', { ...sprint, category: 'strength' }],
] as const)('has no time for %s', (_, exercise) => {
  expect(calculateFinishTime(samples, exercise)).toBeNull();
});

it('times a change of direction until the athlete is back at the start', () => {
  const turnSamples = concatTraces(createLegTrace(5, 1.5), createLegTrace(-10, 3));
  expect(calculateFinishTime(turnSamples, turn)).toBeCloseTo(3, 1);
});

it('has no time for a change of direction that does not return to the start', () => {
  const turnSamples = concatTraces(createLegTrace(5, 1.5), createLegTrace(-3, 1.5));
  expect(calculateFinishTime(turnSamples, turn)).toBeNull();
});

it('has no time for a turn 2 m before the mark', () => {
  const turnSamples = concatTraces(createLegTrace(3, 1), createLegTrace(-6, 2));
  expect(calculateFinishTime(turnSamples, turn)).toBeNull();
});
