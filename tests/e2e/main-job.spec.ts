import {
  countServerRows,
  expect,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { connectMachines, startSession } from './support/liveSession';

test('a rep is recorded, survives a restart and reaches PostgreSQL', async ({
  page,
  coach,
  expectedConsolePatterns,
}) => {
  const rankingRow = page.getByRole('list', { name: 'Ranking' }).getByRole('listitem');

  await test.step('sign in and add an 80 kg athlete', async () => {
    await signIn(page, coach);
    await expect(getText(page, 'Add your first athlete')).toBeVisible();
    await pressButton(page, 'Add athlete');
    await fillField(page, 'Name', 'Amara Okafor');
    await fillField(page, 'Body mass', '80');
    await pressButton(page, 'Save');
  });

  await test.step('create a resisted sprint at 10% of body weight', async () => {
    await openTab(page, 'Exercises');
    await pressButton(page, 'Create exercise');
    await fillField(page, 'Name', 'Resisted 30 m');
    await pressButton(page, 'Save');
  });

  await test.step('connect a machine and start a session at 8.0 kg', async () => {
    await connectMachines(page, 'Lane 1');
    await startSession(page);
    await expect(getButton(page, 'Load 8.0 kg, 10% of 80 kg')).toBeVisible();
    await expect(getButton(page, 'Backup: Synced')).toBeVisible();
  });

  const resultText = await test.step('record a rep while the server is unreachable', async () => {
    expectedConsolePatterns.push(/net::ERR_FAILED/);
    await page.route('**/sync/push', (route) => route.abort());
    const canvas = page.getByRole('img', { name: /trace/i }).locator('canvas');
    const emptyPicture = await canvas.screenshot();
    await pressButton(page, 'Arm for Amara');
    await expect(getText(page, 'Recording')).toBeVisible();
    await expect.poll(async () => emptyPicture.equals(await canvas.screenshot())).toBe(false);

    await expect(rankingRow).toHaveText(/^1Amara Okafor\d\.\d\d m\/s8\.0 kg.*Session best$/);
    await expect(getButton(page, /^Backup: .*Pending 1$/)).toBeVisible();
    expect(countServerRows(coach, 'reps')).toBe(0);
    return (await rankingRow.textContent())!;
  });

  await test.step('find the rep after a restart', async () => {
    await page.reload();
    await pressButton(page, 'Resume');
    await expect(rankingRow).toHaveText(resultText);
  });

  await test.step('back the rep up once the server is reachable', async () => {
    await page.unrouteAll();
    await expect(getButton(page, 'Backup: Synced')).toBeVisible({ timeout: 90_000 });
    expect(countServerRows(coach, 'reps')).toBe(1);
  });
});
