import { profiles, reps, repSamples, targets, tombstones } from '@/database/schema';
import { createReps, describeQueue, getIds, openTestDatabase } from '@tests/support/database';
import { buildAthlete, buildExercise, buildProfile, buildTarget } from '@tests/support/factories';
import { deleteRecords } from './deleteRecords';

const JONAS = buildAthlete({ id: 'jonas' });

let database, repositories;
beforeEach(async () => {
  ({ database, repositories } = await openTestDatabase());
  await repositories.athletes.createAthlete(buildAthlete({ id: 'amara' }));
  await createReps(repositories, { athleteId: 'amara', exerciseId: 'sprint' }, [{ id: 'rep-1' }]);
});

async function createProfileAndTarget(athleteId) {
  await repositories.profiles.createProfiles([buildProfile({ athleteId })]);
  await repositories.targets.saveTarget(buildTarget({ athleteId, targetLoadKg: 10 }));
}

it.each(Object.entries({ reps, repSamples, profiles, targets }))(
  'deletes the %s of the deleted athlete only',
  async (_tableName, table) => {
    await createProfileAndTarget('amara');
    const amaraIds = getIds(await database.query.select().from(table));
    await createProfileAndTarget('jonas');
    await createReps(repositories, { athleteId: 'jonas' }, [{}]);
    await repositories.athletes.deleteAthlete('amara');
    const remainingIds = getIds(await database.query.select().from(table));
    expect(remainingIds).toHaveLength(1);
    expect(remainingIds).not.toEqual(amaraIds);
  },
);

it('replaces the queued writes of an athlete and their children with one delete', async () => {
  await createProfileAndTarget('amara');
  await repositories.athletes.deleteAthlete('amara');
  expect(await describeQueue(database)).toEqual(['delete athlete amara']);
});

it('leaves one tombstone without content', async () => {
  await repositories.athletes.deleteAthlete('amara');
  expect(await database.query.select().from(tombstones)).toEqual([
    { entity: 'athlete', id: 'amara', deletedAt: '2027-01-08T10:00:00.000Z' },
  ]);
});

it('does not queue a pulled delete', async () => {
  await database.runTransaction((transaction) =>
    deleteRecords(transaction, { entity: 'athlete', ids: ['amara'], deletedAt: JONAS.updatedAt }),
  );
  expect(await describeQueue(database)).toEqual([]);
});

it('does not store a rep that finishes after its athlete is deleted', async () => {
  await repositories.athletes.deleteAthlete('amara');
  expect(await createReps(repositories, { athleteId: 'amara' }, [{}])).toEqual([null]);
  expect(await repositories.reps.countReps({})).toBe(0);
});

it('keeps a move ahead of the former athlete’s delete when the rep is edited again', async () => {
  await repositories.reps.moveRep('rep-1', JONAS);
  await repositories.athletes.deleteAthlete('amara');
  await repositories.reps.setRepStatus('rep-1', 'discarded');
  expect((await describeQueue(database)).slice(-3)).toEqual([
    'upsert rep rep-1',
    'delete athlete amara',
    'upsert rep rep-1',
  ]);
});

it('queues a delete for a rep whose move to the deleted athlete was never pushed', async () => {
  await repositories.reps.moveRep('rep-1', JONAS);
  await repositories.athletes.deleteAthlete('jonas');
  expect(await describeQueue(database)).toEqual([
    'upsert athlete amara',
    'delete rep rep-1',
    'delete athlete jonas',
  ]);
});

it('leaves a rep with its athlete when the destination of a move is deleted', async () => {
  await repositories.athletes.deleteAthlete('jonas');
  await expect(repositories.reps.moveRep('rep-1', JONAS)).rejects.toThrow('is deleted');
  expect(await repositories.reps.countReps({ athleteId: 'amara' })).toBe(1);
});

it('keeps the reps of a deleted exercise', async () => {
  await repositories.exercises.createExercise(buildExercise({ id: 'sprint' }));
  await repositories.exercises.deleteExercise('sprint');
  expect(getIds(await repositories.reps.listAthleteBests('amara'))).toEqual(['rep-1']);
});
