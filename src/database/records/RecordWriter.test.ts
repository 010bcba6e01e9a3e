import { CLOCK_OFFSET_MILLIS } from '@/database/localValues';
import { syncQueue } from '@/database/schema';
import { RecordDeletedError } from '@/domain/RecordDeletedError';
import { describeQueue, listQueueRows, openTestDatabase } from '@tests/support/database';
import { buildAthlete } from '@tests/support/factories';

let connection, database, repositories, currentTime;
beforeEach(async () => {
  currentTime = '2027-01-08T10:00:00.000Z';
  ({ connection, database, repositories } = await openTestDatabase({
    now: () => Date.parse(currentTime),
  }));
  await repositories.athletes.createAthlete(buildAthlete({ id: 'amara', bodyMassKg: 64 }));
});

function updateAthlete(changes) {
  return repositories.athletes.updateAthlete('amara', changes);
}

it('queues a created record', async () => {
  expect(await describeQueue(database)).toEqual(['upsert athlete amara']);
});

it('stores no edit whose queue row cannot be written', async () => {
  await connection.executeQuery('drop table sync_queue', []);
  await expect(updateAthlete({ bodyMassKg: 65 })).rejects.toThrow();
  expect(await repositories.athletes.findAthlete('amara')).toMatchObject({ bodyMassKg: 64 });
});

it('gives each edit a new queue id', async () => {
  await updateAthlete({ bodyMassKg: 65 });
  expect(await listQueueRows(database)).toMatchObject([{ id: 1 }, { id: 2 }]);
});

it('clears the rejection of an edited record', async () => {
  await database.runTransaction((transaction) =>
    transaction.update(syncQueue).set({ rejectionReason: 'bodyMassKg is too low' }),
  );
  await updateAthlete({ bodyMassKg: 65 });
  expect(await listQueueRows(database)).toMatchObject([
    { rejectionReason: null },
    { rejectionReason: null },
  ]);
});

it('adds the server clock offset to updatedAt', async () => {
  await repositories.localState.setValue(CLOCK_OFFSET_MILLIS, 90_000);
  expect(await updateAthlete({ bodyMassKg: 65 })).toMatchObject({
    updatedAt: '2027-01-08T10:01:30.000Z',
  });
});

it('stamps 1 ms after the previous version when the clock moves back', async () => {
  currentTime = '2027-01-07T10:00:00.000Z';
  expect(await updateAthlete({ bodyMassKg: 65 })).toMatchObject({
    updatedAt: '2027-01-08T10:00:00.001Z',
  });
});

it('keeps concurrent edits to different fields', async () => {
  await Promise.all([updateAthlete({ bodyMassKg: 65 }), updateAthlete({ name: 'Amara Lind' })]);
  expect(await repositories.athletes.findAthlete('amara')).toMatchObject({
    name: 'Amara Lind',
    bodyMassKg: 65,
  });
});

it.each([
  [null, null],
  [undefined, 64],
])('stores a change to %s as %s', async (bodyMassKg, expected) => {
  await updateAthlete({ bodyMassKg });
  expect(await repositories.athletes.findAthlete('amara')).toMatchObject({ bodyMassKg: expected });
});

it('queues nothing for an edit that changes no field', async () => {
  await updateAthlete({ bodyMassKg: 64, tagIds: [] });
  expect(await listQueueRows(database)).toHaveLength(1);
});

it('rejects an edit of a deleted record', async () => {
  await repositories.athletes.deleteAthlete('amara');
  await expect(updateAthlete({ name: 'Amara Lind' })).rejects.toThrow(RecordDeletedError);
});

it('rejects the re-creation of a deleted id', async () => {
  await repositories.athletes.deleteAthlete('amara');
  await expect(repositories.athletes.createAthlete(buildAthlete({ id: 'amara' }))).rejects.toThrow(
    RecordDeletedError,
  );
});
