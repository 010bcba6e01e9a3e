import { openTestDatabase } from '@tests/support/database';
import { listFullScans, SCREEN_READS } from '@tests/support/screenReads';
import { seedClub } from '@tests/support/seedClub';

let connection, club;
beforeAll(async () => {
  const testDatabase = await openTestDatabase();
  connection = testDatabase.connection;
  club = await seedClub(testDatabase.database, 1);
});

it.each(Object.entries(SCREEN_READS))(
  'opens %s without scanning all reps',
  async (_screen, read) => {
    expect(await listFullScans(connection, (repositories) => read(repositories, club))).toEqual([]);
  },
);

it('detects the scan of a count over all reps', async () => {
  expect(await listFullScans(connection, ({ reps }) => [reps.countReps({})])).toHaveLength(1);
});
