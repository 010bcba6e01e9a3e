import { buildAthlete, buildRep } from '@tests/support/factories';
import { createProfileDraft } from './profileDraft';

const athlete = buildAthlete();

function buildRuns(loadsKg: number[]) {
  return loadsKg.map((loadKg, index) =>
    buildRep({ id: `run-${index}`, athleteId: athlete.id, loadKg, peakSpeedMs: 9 - loadKg / 10 }),
  );
}

function listIncludedIds(loadsKg: number[], choices = {}) {
  return createProfileDraft(athlete, buildRuns(loadsKg), choices).points.map(({ repId }) => repId);
}

test('ignores discarded reps and those of other athletes', () => {
  const reps = [buildRep({ athleteId: athlete.id, status: 'discarded' }), buildRep()];

  expect(createProfileDraft(athlete, reps, {}).runs).toEqual([]);
});

test('replaces a run with its repetition', () => {
  expect(listIncludedIds([0, 10, 0])).toEqual(['run-1', 'run-2']);
});

test('keeps a replaced run that the coach includes', () => {
  expect(listIncludedIds([0, 0], { 'run-0': true })).toEqual(['run-0', 'run-1']);
});

test('omits a run that the coach excludes', () => {
  expect(listIncludedIds([0, 10], { 'run-1': false })).toEqual(['run-0']);
});

test.each([
  [[], 'Run 3 different loads to save.'],
  [[0], 'Run 2 more loads to save.'],
  [[0, 10, 10], 'Run 1 more load to save.'],
  [[0, 10, 20], null],
  [[0, 5, 10, 15, 20, 25, 30], 'Leave out 1 run to save.'],
])('gives runs at %j kg the save problem %p', (loadsKg, expectedProblem) => {
  expect(createProfileDraft(athlete, buildRuns(loadsKg), {}).saveProblem).toBe(expectedProblem);
});
