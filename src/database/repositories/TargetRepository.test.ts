import { CLEARED_TARGET } from '@/domain/athletes/athleteTargets';
import { openTestDatabase } from '@tests/support/database';

let targets;
beforeEach(async () => {
  ({ targets } = (await openTestDatabase()).repositories);
});

function saveTarget(values) {
  return targets.saveTarget({
    athleteId: 'amara',
    exerciseId: 'sprint',
    isAssisted: false,
    ...CLEARED_TARGET,
    ...values,
  });
}

it('derives the same id on two tablets', async () => {
  const { id, ...fields } = await saveTarget({ targetLoadKg: 10 });
  const otherTablet = await openTestDatabase();
  expect(await otherTablet.repositories.targets.saveTarget(fields)).toMatchObject({ id });
});

it('keeps one target per athlete and exercise', async () => {
  await saveTarget({ targetLoadKg: 10 });
  await saveTarget({ targetLoadKg: 12 });
  await saveTarget({ targetLoadKg: 5, exerciseId: 'turn' });
  expect(await targets.listTargets(['amara'])).toMatchObject([
    { targetLoadKg: 12 },
    { targetLoadKg: 5 },
  ]);
});

it('does not list a cleared target', async () => {
  await saveTarget({ targetLoadKg: 10 });
  await saveTarget(CLEARED_TARGET);
  expect(await targets.listTargets(['amara'])).toEqual([]);
});

it('lists a load of 0 kg that is set after the target was cleared', async () => {
  await saveTarget(CLEARED_TARGET);
  await saveTarget({ targetLoadKg: 0 });
  expect(await targets.listTargets(['amara'])).toMatchObject([{ targetLoadKg: 0 }]);
});
