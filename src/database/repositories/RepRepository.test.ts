import { createReps, getIds, openTestDatabase } from '@tests/support/database';
import { buildRepWithSamples } from '@tests/support/factories';

const AMARA_SPRINT = { athleteId: 'amara', exerciseId: 'sprint' };
const [DAY_1, DAY_2, DAY_3] = [1, 2, 3].map((day) => `2027-01-0${day}T10:00:00.000Z`);

let repositories;
beforeEach(async () => {
  ({ repositories } = await openTestDatabase());
});

function createSprints(overridesList) {
  return createReps(repositories, AMARA_SPRINT, overridesList);
}

async function findBestId(request = {}) {
  return (await repositories.reps.findBest({ ...AMARA_SPRINT, ...request }))?.id;
}

describe('writes', () => {
  it('stores a repeated write once', async () => {
    await createSprints([{ id: 'rep-1' }, { id: 'rep-1' }]);
    expect(await repositories.reps.countReps({})).toBe(1);
  });

  it('reads samples that the driver stored as null as an empty array', async () => {
    await createSprints([{ id: 'rep-1', samples: null }]);
    expect((await repositories.reps.findRepWithSamples('rep-1')).samples).toHaveLength(0);
  });

  it('keeps the samples of a corrected rep', async () => {
    const rep = buildRepWithSamples();
    await repositories.reps.createRep(rep);
    await repositories.reps.setRepStatus(rep.id, 'discarded');
    expect(await repositories.reps.findRepWithSamples(rep.id)).toMatchObject({
      status: 'discarded',
      samples: rep.samples,
    });
  });

  it('gives a moved rep the body mass of its new athlete', async () => {
    await createSprints([{ id: 'rep-1', bodyMassKg: 64 }]);
    await repositories.reps.moveRep('rep-1', { id: 'jonas', bodyMassKg: 79 });
    expect(await repositories.reps.listAthleteBests('jonas')).toMatchObject([
      { id: 'rep-1', bodyMassKg: 79 },
    ]);
  });
});

describe('bests', () => {
  beforeEach(() =>
    createSprints([
      { id: 'slow', peakSpeedMs: 7, recordedAt: DAY_1, loadKg: 10 },
      { id: 'fast', peakSpeedMs: 8, recordedAt: DAY_2, sessionId: 'session-2' },
    ]),
  );

  it('selects the highest peak speed of the athlete in the exercise', async () => {
    await createSprints([
      { peakSpeedMs: 9, athleteId: 'jonas' },
      { peakSpeedMs: 9, exerciseId: 'turn' },
    ]);
    expect(await findBestId()).toBe('fast');
  });

  it('keeps the earlier rep when a best is equalled', async () => {
    await createSprints([{ id: 'equal', peakSpeedMs: 8, recordedAt: DAY_3 }]);
    expect(await findBestId()).toBe('fast');
  });

  it('ignores a discarded rep', async () => {
    await repositories.reps.setRepStatus('fast', 'discarded');
    expect(await findBestId()).toBe('slow');
  });

  it('finds the best outside a session', async () => {
    expect(await findBestId({ excludedSessionId: 'session-2' })).toBe('slow');
  });

  it('compares only reps with the same mode, load and side for a best at a load', async () => {
    await createSprints([
      { peakSpeedMs: 9, loadKg: 10, mode: 'assisted' },
      { peakSpeedMs: 9, loadKg: 10, bodySide: 'left' },
    ]);
    expect(await findBestId({ load: { mode: 'resisted', loadKg: 10, bodySide: null } })).toBe(
      'slow',
    );
  });

  it('lists one best per requested athlete that has reps', async () => {
    await createSprints([
      { id: 'jonas-best', athleteId: 'jonas', recordedAt: DAY_3 },
      { athleteId: 'ines' },
    ]);
    const bests = await repositories.reps.listBests({
      athleteIds: ['amara', 'jonas', 'mei'],
      exerciseIds: ['sprint'],
    });
    expect(getIds(bests)).toEqual(['jonas-best', 'fast']);
  });

  it('lists one best per exercise of an athlete', async () => {
    await createSprints([{ id: 'turn-best', exerciseId: 'turn', recordedAt: DAY_3 }]);
    expect(getIds(await repositories.reps.listAthleteBests('amara'))).toEqual([
      'turn-best',
      'fast',
    ]);
  });
});

describe('lists', () => {
  it('builds a trend from the best valid rep of each session, oldest first', async () => {
    await createSprints([
      { id: 'second', sessionId: 'a', peakSpeedMs: 8, recordedAt: DAY_2 },
      { sessionId: 'a', peakSpeedMs: 7, recordedAt: DAY_2 },
      { sessionId: 'a', peakSpeedMs: 9, recordedAt: DAY_2, status: 'discarded' },
      { id: 'first', sessionId: 'b', recordedAt: DAY_1 },
    ]);
    expect(getIds(await repositories.reps.listTrend(AMARA_SPRINT))).toEqual(['first', 'second']);
  });

  it('lists only valid resisted sprints after a time as recent', async () => {
    await createSprints([
      { id: 'recent' },
      { recordedAt: DAY_1 },
      { mode: 'assisted' },
      { category: 'strength' },
      { status: 'discarded' },
    ]);
    expect(getIds(await repositories.reps.listRecentSprints('amara', DAY_1))).toEqual(['recent']);
  });

  it('lists a session’s reps in recording order, discarded ones included', async () => {
    await createSprints([
      { id: 'a', sessionId: 'session-1', recordedAt: DAY_2 },
      { id: 'b', sessionId: 'session-1', recordedAt: DAY_1, status: 'discarded' },
      {},
    ]);
    expect(getIds(await repositories.reps.listSessionReps('session-1'))).toEqual(['b', 'a']);
  });

  it.each([
    [false, ['d', 'a', 'b', 'c']],
    [true, ['c', 'b', 'a', 'd']],
  ])('pages through equal timestamps with isNewestFirst %s', async (isNewestFirst, expectedIds) => {
    await createSprints([{ id: 'c' }, { id: 'a' }, { id: 'b' }, { id: 'd', recordedAt: DAY_1 }]);
    const readPage = (cursor) =>
      repositories.reps.listRepPage({}, { cursor, limit: 2, isNewestFirst });
    const firstPage = await readPage(null);
    const lastPage = await readPage(firstPage.nextCursor);
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});
