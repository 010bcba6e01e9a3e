import { setImmediate as flushPromises } from 'node:timers/promises';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { createReps, listQueueRows, openTestDatabase } from '@tests/support/database';
import { buildGroup } from '@tests/support/factories';
import { openDatabase } from './Database';
import { groups } from './schema';

async function insertGroupAndThrow(transaction) {
  await transaction.insert(groups).values(buildGroup());
  await flushPromises();
  throw new Error('Task failed');
}

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['secure_delete', 1],
])('sets %s to %s', async (pragmaName, expected) => {
  const { connection } = await openTestDatabase();
  expect(await connection.executeQuery(`pragma ${pragmaName}`, [])).toEqual([[expected]]);
});

it('keeps only committed rows after a crash during a transaction', async () => {
  const openConnection = createInMemorySqlFiles();
  const database = await openDatabase(await openConnection('coach.db'));
  const committedGroup = buildGroup();
  await database.runTransaction((transaction) => transaction.insert(groups).values(committedGroup));
  let reopenedDatabase;
  const interruptedWrite = database.runTransaction(async (transaction) => {
    await transaction.insert(groups).values(buildGroup());
    reopenedDatabase = await openDatabase(await openConnection('coach.db'));
  });
  await expect(interruptedWrite).rejects.toThrow('is closed');
  expect(await reopenedDatabase.query.select().from(groups)).toEqual([committedGroup]);
});

it('rolls back a transaction whose task rejects', async () => {
  const { database } = await openTestDatabase();
  await expect(database.runTransaction(insertGroupAndThrow)).rejects.toThrow('Task failed');
  expect(await database.query.select().from(groups)).toEqual([]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const { database } = await openTestDatabase();
  let concurrentRead;
  const write = database.runTransaction(async (transaction) => {
    await transaction.insert(groups).values(buildGroup());
    concurrentRead = database.query.select().from(groups).all();
    await insertGroupAndThrow(transaction);
  });
  await Promise.allSettled([write]);
  expect(await concurrentRead).toEqual([]);
});

it('commits a transaction that overlaps a failing one', async () => {
  const { database, repositories } = await openTestDatabase();
  await Promise.allSettled([
    database.runTransaction(insertGroupAndThrow),
    repositories.groups.createGroup({ name: 'Relay' }),
  ]);
  expect(await repositories.groups.listGroups()).toMatchObject([{ name: 'Relay' }]);
});

it('reports a full disk and stores no part of the rep', async () => {
  const { connection, database, repositories } = await openTestDatabase();
  await connection.executeQuery('pragma max_page_count = 1', []);
  await expect(
    createReps(repositories, { samples: new Uint8Array(80_000) }, [{}]),
  ).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
  expect([await repositories.reps.countReps({}), await listQueueRows(database)]).toEqual([0, []]);
});

it('reports the written tables once per commit', async () => {
  const { database, repositories } = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await createReps(repositories, {}, [{}]);
  expect(listener.mock.calls).toEqual([[new Set(['reps', 'rep_samples', 'sync_queue'])]]);
});

it('does not report a transaction that rolled back', async () => {
  const { database } = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await Promise.allSettled([database.runTransaction(insertGroupAndThrow)]);
  expect(listener).not.toHaveBeenCalled();
});

it('finishes a waiting transaction before it closes', async () => {
  const openConnection = createInMemorySqlFiles();
  const database = await openDatabase(await openConnection('coach.db'));
  const group = buildGroup();
  await Promise.all([
    database.runTransaction((transaction) => transaction.insert(groups).values(group)),
    database.close(),
  ]);
  const reopenedDatabase = await openDatabase(await openConnection('coach.db'));
  expect(await reopenedDatabase.query.select().from(groups)).toEqual([group]);
});

it('leaves no row and no free page after an erase', async () => {
  const { connection, database, repositories } = await openTestDatabase();
  await createReps(repositories, { samples: new Uint8Array(80_000) }, [{}]);
  await database.eraseData();
  expect(await repositories.reps.countReps({})).toBe(0);
  expect(await connection.executeQuery('pragma freelist_count', [])).toEqual([[0]]);
});

it('erases every table of the schema', async () => {
  const { connection, database } = await openTestDatabase();
  const tableNames = await connection.executeQuery(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'",
    [],
  );
  const listener = jest.fn();
  database.subscribe(listener);
  await database.eraseData();
  expect(listener).toHaveBeenCalledWith(new Set(tableNames.flat()));
});

it('never reuses a queue id after an erase', async () => {
  const { database, repositories } = await openTestDatabase();
  await repositories.groups.createGroup(buildGroup());
  await database.eraseData();
  await repositories.groups.createGroup(buildGroup());
  expect(await listQueueRows(database)).toMatchObject([{ id: 2 }]);
});
