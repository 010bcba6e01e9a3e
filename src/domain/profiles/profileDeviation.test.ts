import { buildProfile, buildRep } from '@tests/support/factories';
import {
  calculateProfileDeviation,
  findProfileForRep,
  formatProfileDeviation,
  shouldSuggestNewProfile,
} from './profileDeviation';

// The profile predicts 8 m/s at 10 kg.
const profile = buildProfile({ createdAt: '2027-01-01T00:00:00.000Z' });
const rep = buildRep({ athleteId: profile.athleteId, loadKg: 10, peakSpeedMs: 7.76 });

function createReps(speeds, year = 2027) {
  return speeds.map((peakSpeedMs, index) => ({
    ...rep,
    peakSpeedMs,
    recordedAt: `${year}-01-05T10:0${index}:00.000Z`,
  }));
}

it('compares a sprint with the speed predicted at its load', () => {
  expect(calculateProfileDeviation(rep, profile)).toBeCloseTo(-3);
});

it('uses the total load of a synchro pair', () => {
  expect(
    calculateProfileDeviation({ ...rep, loadKg: 5, machineIds: ['a', 'b'] }, profile),
  ).toBeCloseTo(-3);
});

it.each([
  { status: 'discarded' },
  { mode: 'assisted' },
  { mode: 'variable' },
  { category: 'changeOfDirection' },
  { exerciseDistanceM: 10 },
  { distanceM: 12 },
  { loadKg: 90 },
])('has no deviation for a rep with %j', (changes) => {
  expect(calculateProfileDeviation({ ...rep, ...changes }, profile)).toBeNull();
});

it('has no deviation from a profile whose speed rises with load', () => {
  expect(calculateProfileDeviation(rep, { ...profile, slope: -0.1, l0: null })).toBeNull();
});

it.each([
  [-3.2, '3% under profile'],
  [1.6, '2% over profile'],
  [-0.4, 'On profile'],
])('formats a deviation of %d%% as "%s"', (deviationPct, expected) => {
  expect(formatProfileDeviation(deviationPct)).toBe(expected);
});

it.each([
  [true, [8, 8.5, 8.5, 8.6, 8.5, 8.7]],
  [true, [7.5, 7.4, 7.5, 7.5, 7.3]],
  [false, [8.5, 8.5, 8.5, 8.5]],
  [false, [8.5, 7.5, 8.5, 7.5, 8.5]],
  [false, [8.5, 8.5, 8.5, 8.5, 8.5, 8.2]],
])('returns %s as the suggestion of a new profile after speeds of %j', (expected, speeds) => {
  expect(shouldSuggestNewProfile(profile, createReps(speeds))).toBe(expected);
});

it('suggests no new profile because of sprints before the profile', () => {
  expect(shouldSuggestNewProfile(profile, createReps([7, 7, 7, 7, 7], 2026))).toBe(false);
});

it('compares a rep with the last profile before it', () => {
  const laterProfile = buildProfile({ createdAt: '2027-02-01T00:00:00.000Z' });
  expect(findProfileForRep(rep, [laterProfile, profile])).toBe(profile);
});

it('compares a profile run with the profile that it belongs to', () => {
  const points = [{ loadKg: 10, peakSpeedMs: 7.76, repId: rep.id }];
  const ownProfile = buildProfile({ createdAt: '2027-02-01T00:00:00.000Z', points });
  expect(findProfileForRep(rep, [ownProfile, profile])).toBe(ownProfile);
});
