import { calculateV0ChangePct } from './athleteProgression';

it.each([
  [[8.84, 9, 8.21], 7.7],
  [[7.6, 8], -5],
  [[8.84], null],
  [[8.84, 0], null],
])('calculates the change of newest-first v0 values %j as %s', (speeds, expected) => {
  expect(calculateV0ChangePct(speeds.map((v0) => ({ v0 })))).toBe(expected);
});
