import { describeQueue, openTestDatabase } from '@tests/support/database';
import { buildExercise, buildTarget } from '@tests/support/factories';
import { createTargetId } from './TargetRepository';

let database, repositories;
beforeEach(async () => {
  ({ database, repositories } = await openTestDatabase());
  for (const exerciseId of ['sprint', 'other']) {
    await repositories.exercises.createExercise(buildExercise({ id: exerciseId }));
    await repositories.targets.saveTarget(
      buildTarget({ athleteId: 'amara', exerciseId, targetLoadKg: 14 }),
    );
  }
});

it('clears the targets of a resisted exercise that becomes assisted', async () => {
  await repositories.exercises.updateExercise('sprint', { mode: 'assisted' });
  expect(await repositories.targets.listTargets(['amara'])).toMatchObject([
    { exerciseId: 'other' },
  ]);
});

it('queues the cleared targets before the reversed exercise', async () => {
  await repositories.exercises.updateExercise('sprint', { mode: 'assisted' });
  const targetId = createTargetId({ athleteId: 'amara', exerciseId: 'sprint' });
  expect((await describeQueue(database)).slice(-2)).toEqual([
    `upsert target ${targetId}`,
    'upsert exercise sprint',
  ]);
});

it('keeps the targets when the new mode also resists', async () => {
  await repositories.exercises.updateExercise('sprint', { mode: 'variable' });
  expect(await repositories.targets.listTargets(['amara'])).toHaveLength(2);
});
