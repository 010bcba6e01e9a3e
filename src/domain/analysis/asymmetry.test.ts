import { buildRep } from '@tests/support/factories';
import { calculateAsymmetryPct, findOppositeSideRep } from './asymmetry';

const leftRep = buildRep({ category: 'changeOfDirection', bodySide: 'left' });
const rightRep = { ...leftRep, bodySide: 'right', finishTimeS: 3 };

it.each([
  [5, 4, 20],
  [4, 5, 20],
  [0, 0, 0],
])('calculates the asymmetry of %d and %d as %d%%', (leftValue, rightValue, expected) => {
  expect(calculateAsymmetryPct(leftValue, rightValue)).toBe(expected);
});

it('selects the quickest finished rep on the opposite side', () => {
  const reps = [{ ...rightRep, finishTimeS: null }, rightRep, { ...rightRep, finishTimeS: 3.2 }];
  expect(findOppositeSideRep(leftRep, reps)).toBe(rightRep);
});

it.each([
  { bodySide: 'left' },
  { loadKg: 9 },
  { mode: 'assisted' },
  { status: 'discarded' },
  { athleteId: 'other' },
  { exerciseId: 'other' },
])('does not compare with a rep with %j', (changes) => {
  expect(findOppositeSideRep(leftRep, [{ ...rightRep, ...changes }])).toBeUndefined();
});
