import { createReps, getIds, openTestDatabase } from '@tests/support/database';
import { buildSession } from '@tests/support/factories';

const EARLIER = '2027-01-01T10:00:00.000Z';

let repositories;
beforeEach(async () => {
  ({ repositories } = await openTestDatabase());
});

async function createSessions(overridesList) {
  for (const overrides of overridesList)
    await repositories.sessions.createSession(buildSession(overrides));
}

function readHistory(request = {}) {
  return repositories.sessions.listHistory({ cursor: null, limit: 2, ...request });
}

it('lists an older active session above the ended ones', async () => {
  await createSessions([{ id: 'ended' }, { id: 'active', status: 'active', startedAt: EARLIER }]);
  expect(getIds((await readHistory()).items)).toEqual(['active', 'ended']);
});

it('lists each session once across pages, newest first', async () => {
  await createSessions([
    { id: 'a' },
    { id: 'b' },
    { id: 'c' },
    { id: 'd', startedAt: EARLIER },
    { id: 'active', status: 'active' },
  ]);
  const firstPage = await readHistory();
  const lastPage = await readHistory({ cursor: firstPage.nextCursor });
  expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(['active', 'c', 'b', 'a', 'd']);
  expect(lastPage.nextCursor).toBeNull();
});

it('summarizes a session without reps', async () => {
  await createSessions([{}]);
  expect((await readHistory()).items).toMatchObject([
    { repCount: 0, exerciseNames: [], bestRep: null },
  ]);
});

describe('a session with two athletes', () => {
  beforeEach(async () => {
    await createSessions([{ id: 'shared' }]);
    await createReps(repositories, { sessionId: 'shared', athleteId: 'amara' }, [
      { id: 'amara-best', peakSpeedMs: 7.5 },
      { id: 'jonas-best', peakSpeedMs: 8, athleteId: 'jonas', exerciseName: 'Heavy 15 m' },
      { peakSpeedMs: 7 },
      { peakSpeedMs: 9, status: 'discarded' },
    ]);
  });

  it('is summarized from its valid reps', async () => {
    expect((await readHistory()).items).toMatchObject([
      {
        repCount: 3,
        exerciseNames: ['Resisted 30 m', 'Heavy 15 m'],
        bestRep: { id: 'jonas-best' },
      },
    ]);
  });

  it('is summarized from one athlete’s reps in their history', async () => {
    expect((await readHistory({ athleteId: 'amara' })).items).toMatchObject([
      { repCount: 2, exerciseNames: ['Resisted 30 m'], bestRep: { id: 'amara-best' } },
    ]);
  });

  it('is absent from the history of an athlete without reps in it', async () => {
    expect((await readHistory({ athleteId: 'mei' })).items).toEqual([]);
  });
});
