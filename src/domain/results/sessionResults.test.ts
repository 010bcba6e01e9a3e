import { buildAthlete, buildRep } from '@tests/support/factories';
import { groupSessionResults } from './sessionResults';

const amara = buildAthlete();
const jonas = buildAthlete({ name: 'Jonas Lind' });

function buildSprint(athlete, peakSpeedMs, overrides = {}) {
  return buildRep({ athleteId: athlete.id, exerciseId: 'sprint', peakSpeedMs, ...overrides });
}

function listBestKinds(reps, allTimeBests = []) {
  return groupSessionResults([amara, jonas], reps, allTimeBests)
    .flatMap(({ exercises }) => exercises)
    .flatMap(({ results }) => results.map(({ bestKind }) => bestKind));
}

it("marks each athlete's fastest rep and the fastest of the session", () => {
  const reps = [buildSprint(amara, 7), buildSprint(amara, 7.5), buildSprint(jonas, 8)];
  expect(listBestKinds(reps)).toEqual([null, 'athleteBest', 'sessionBest']);
});

it('ranks an all-time best above a session best', () => {
  const rep = buildSprint(amara, 7);
  expect(listBestKinds([rep], [rep])).toEqual(['allTimeBest']);
});

it('never marks a discarded rep', () => {
  const reps = [buildSprint(amara, 9, { status: 'discarded' }), buildSprint(amara, 7)];
  expect(listBestKinds(reps)).toEqual([null, 'sessionBest']);
});

it('marks the earlier of two equal reps', () => {
  expect(listBestKinds([buildSprint(amara, 7), buildSprint(amara, 7)])).toEqual([
    'sessionBest',
    null,
  ]);
});

it('marks a best in each exercise', () => {
  const reps = [buildSprint(amara, 7), buildSprint(amara, 4, { exerciseId: 'heavy' })];
  expect(listBestKinds(reps)).toEqual(['sessionBest', 'sessionBest']);
});
