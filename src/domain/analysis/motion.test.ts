import {
  concatTraces,
  createRestTrace,
  createSprintTrace,
  createTrace,
} from '@tests/support/traces';
import { alignSamplesAtOnset } from './motion';

const sprint = { category: 'sprint', direction: 'away' } as const;

it('starts the aligned samples at the last one below 0.2 m/s', () => {
  const [first, second] = alignSamplesAtOnset(
    concatTraces(createRestTrace(2), createSprintTrace()),
    sprint,
  );
  expect(first.timeS).toBe(0);
  expect(first.speedMs).toBeLessThan(0.2);
  expect(second.speedMs).toBeGreaterThanOrEqual(0.2);
});

it('keeps every sample of a recording that starts in motion', () => {
  const samples = createTrace(() => 6, { durationS: 1 });
  expect(alignSamplesAtOnset(samples, sprint)).toEqual(samples);
});
