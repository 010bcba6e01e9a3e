import { toTimestamp } from '@/domain/dates';
import type { Rep } from '@/domain/entities';
import { buildRep } from '@tests/support/factories';
import { assessRep, isTargetReached, rankAthletes, type RankingMetric } from './ranking';

let recordedAtMillis = 0;

/** Each rep is recorded after the one created before it. */
function createRep(athleteId: string, peakSpeedMs: number, overrides: Partial<Rep> = {}) {
  recordedAtMillis += 1000;
  const recordedAt = toTimestamp(recordedAtMillis);
  return buildRep({
    athleteId,
    exerciseId: 'sprint',
    loadKg: 8,
    peakSpeedMs,
    recordedAt,
    ...overrides,
  });
}

function rankAthleteIds(sessionReps: Rep[], metric: RankingMetric, priorBests: Rep[] = []) {
  return rankAthletes({ sessionReps, priorBests }, metric).map(({ rep }) => rep.athleteId);
}

function rankBySpeed(sessionReps: Rep[], priorBests: Rep[] = []) {
  return rankAthletes({ sessionReps, priorBests }, 'peakSpeed');
}

describe('rankAthletes', () => {
  test('lists each athlete once, by their fastest rep', () => {
    const reps = [createRep('amara', 7), createRep('jonas', 7.5), createRep('amara', 8)];
    expect(rankBySpeed(reps).map(({ value }) => value)).toEqual([8, 7.5]);
  });

  test('ignores discarded reps', () => {
    const reps = [createRep('amara', 9, { status: 'discarded' }), createRep('jonas', 7)];
    expect(rankAthleteIds(reps, 'peakSpeed')).toEqual(['jonas']);
  });

  test('gives equal values the same rank', () => {
    const reps = [createRep('amara', 8), createRep('jonas', 8), createRep('mei', 7)];
    expect(rankBySpeed(reps).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  test('gives a tied session best to the earlier rep', () => {
    const reps = [createRep('amara', 8), createRep('jonas', 8)].reverse();
    const entries = rankBySpeed(reps).filter(({ isSessionBest }) => isSessionBest);
    expect(entries.map(({ rep }) => rep.athleteId)).toEqual(['amara']);
  });

  test('marks an all-time best only above the best of other sessions', () => {
    const priorBests = [createRep('amara', 8), createRep('jonas', 6.9)];
    const entries = rankBySpeed([createRep('amara', 8), createRep('jonas', 7)], priorBests);
    expect(entries.map(({ isAllTimeBest }) => isAllTimeBest)).toEqual([false, true]);
  });

  test('divides power by the body mass of the rep', () => {
    const reps = [
      createRep('jonas', 8, { peakPowerW: 700, bodyMassKg: 100 }),
      createRep('mei', 7, { peakPowerW: 500, bodyMassKg: 50 }),
    ];
    expect(rankAthleteIds(reps, 'powerPerKg')).toEqual(['mei', 'jonas']);
  });

  test('ranks the shortest time first', () => {
    const reps = [
      createRep('amara', 8, { finishTimeS: 5 }),
      createRep('mei', 7, { finishTimeS: 4 }),
    ];
    expect(rankAthleteIds(reps, 'time')).toEqual(['mei', 'amara']);
  });

  test('omits a run without a finish from the ranking by time', () => {
    expect(rankAthleteIds([createRep('amara', 8, { finishTimeS: null })], 'time')).toEqual([]);
  });

  test('ranks change against the own best of other sessions', () => {
    const priorBests = [createRep('amara', 9), createRep('mei', 6)];
    const reps = [createRep('amara', 8.5), createRep('mei', 6.3)];
    expect(rankAthleteIds(reps, 'change', priorBests)).toEqual(['mei', 'amara']);
  });
});

describe('assessRep', () => {
  const priorBests = [createRep('amara', 9, { loadKg: 2 }), createRep('amara', 7.5)];

  test.each([
    [9.01, 'allTimeBest'],
    [7.6, 'bestAtLoad'],
    [7.2, 'sessionBest'],
    [7, null],
  ])('classifies %d m/s as %s', (peakSpeedMs, expectedRecord) => {
    const sessionReps = [createRep('jonas', 7)];
    const { record } = assessRep(createRep('amara', peakSpeedMs), { sessionReps, priorBests });
    expect(record).toBe(expectedRecord);
  });

  test.each<Partial<Rep>>([{ mode: 'assisted' }, { loadKg: 8.5 }, { bodySide: 'left' }])(
    'finds no best at this load for a rep with %o',
    (overrides) => {
      const assessment = assessRep(createRep('amara', 8, overrides), {
        sessionReps: [],
        priorBests,
      });
      expect(assessment.previousBestAtLoad).toBeUndefined();
    },
  );

  test('gives a discarded rep no record', () => {
    const rep = createRep('amara', 12, { status: 'discarded' });
    expect(assessRep(rep, { sessionReps: [rep], priorBests }).record).toBeNull();
  });
});

test.each([
  [7.7, true],
  [7.703, true],
  [7.71, false],
])('isTargetReached compares 7.70 m/s with a target of %d m/s as %s', (targetSpeedMs, expected) => {
  expect(isTargetReached(createRep('amara', 7.7), targetSpeedMs)).toBe(expected);
});
