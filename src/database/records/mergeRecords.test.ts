import { describeQueue, openTestDatabase } from '@tests/support/database';
import { buildAthlete, buildRepWithSamples } from '@tests/support/factories';
import { mergeRecords } from './mergeRecords';

const LATER = '2027-01-08T11:00:00.000Z';

let database, repositories;
beforeEach(async () => {
  ({ database, repositories } = await openTestDatabase());
});

function mergeRecord(entity, record) {
  return database.runTransaction((transaction) => mergeRecords(transaction, entity, [record]));
}

it('stores a pulled rep unchanged, with its samples', async () => {
  const rep = buildRepWithSamples();
  await mergeRecord('rep', rep);
  expect(await repositories.reps.findRepWithSamples(rep.id)).toEqual(rep);
});

it('does not queue a pulled record', async () => {
  await mergeRecord('athlete', buildAthlete());
  expect(await describeQueue(database)).toEqual([]);
});

it.each([
  ['Local', '2027-01-08T09:59:59.999Z'],
  ['Remote', '2027-01-08T10:00:00.000Z'],
  ['Remote', '2027-01-08T10:00:00.001Z'],
])(
  'keeps the %s version when one from %s meets a local edit from 10:00',
  async (expected, updatedAt) => {
    const athlete = await repositories.athletes.createAthlete(buildAthlete({ name: 'Local' }));
    await mergeRecord('athlete', { ...athlete, name: 'Remote', updatedAt });
    expect(await repositories.athletes.findAthlete(athlete.id)).toMatchObject({ name: expected });
  },
);

it('does not restore a deleted record', async () => {
  await repositories.athletes.deleteAthlete('amara');
  await mergeRecord('athlete', buildAthlete({ id: 'amara', updatedAt: LATER }));
  expect(await repositories.athletes.listAthletes()).toEqual([]);
});

it('removes a rep that another tablet moved to a deleted athlete', async () => {
  const rep = buildRepWithSamples({ athleteId: 'amara' });
  await mergeRecord('rep', rep);
  await repositories.athletes.deleteAthlete('jonas');
  await mergeRecord('rep', { ...rep, athleteId: 'jonas', updatedAt: LATER });
  expect(await repositories.reps.countReps({})).toBe(0);
});

it('stores a rep that another tablet moved away from a deleted athlete', async () => {
  const rep = buildRepWithSamples({ athleteId: 'amara' });
  await mergeRecord('rep', rep);
  await repositories.athletes.deleteAthlete('amara');
  await mergeRecord('rep', { ...rep, athleteId: 'jonas', updatedAt: LATER });
  expect(await repositories.reps.countReps({ athleteId: 'jonas' })).toBe(1);
});
