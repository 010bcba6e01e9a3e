import {
  countServerRows,
  expect,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { connectMachines, recordRep, startSession } from './support/liveSession';
import { recordRuns } from './support/profileBuilder';
import { importAthletes } from './support/roster';

test('an athlete trains at the load that their new profile prescribes', async ({ page, coach }) => {
  await test.step('add an athlete, the starter exercises and a machine', async () => {
    await signIn(page, coach);
    await importAthletes(page, 'Amara Okafor,64');
    await openTab(page, 'Exercises');
    await pressButton(page, 'Add a starter set');
    await connectMachines(page, 'Lane 1');
  });

  await test.step('build a profile with a zero-speed load of 60 kg', async () => {
    await openTab(page, 'Athletes');
    await pressButton(page, 'New profile');
    await recordRuns(page, [0, 9], [10, 7.5]);
    await expect(getButton(page, 'Save profile')).toBeDisabled();
    await recordRuns(page, [20, 6]);
    await expect(getText(page, '50% · 30.0 kg')).toBeVisible();
    await pressButton(page, 'Save profile');
    await expect.poll(() => countServerRows(coach, 'profiles')).toBe(1);
  });

  await test.step('run at a 50% decrement', async () => {
    await startSession(page, 'Heavy 15 m');
    await expect(getButton(page, 'Load 30.0 kg, 50% decrement')).toBeVisible();
    await recordRep(page, 'Amara');

    const commands = await page.evaluate(() => towline.simulator.getMachine('lane-1').commandLog);
    expect(commands.findLast(({ name }) => name === 'configure')?.settings).toMatchObject({
      loadKg: 30,
      distanceM: 15,
    });
    await expect.poll(() => countServerRows(coach, 'reps')).toBe(4);
  });
});
