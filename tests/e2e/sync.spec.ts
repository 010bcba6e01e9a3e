import type { Page } from '@playwright/test';
import type { Credentials } from '@tests/support/realServer';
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
import { connectMachines, endSession, recordRep, startSession } from './support/liveSession';

/** Signs in, creates and backs up an athlete and an exercise, and connects a machine. */
async function prepareClub(page: Page, coach: Credentials) {
  await signIn(page, coach);
  await pressButton(page, 'Add athlete');
  await fillField(page, 'Name', 'Amara Okafor');
  await fillField(page, 'Body mass', '65,5');
  await pressButton(page, 'Save');
  await openTab(page, 'Exercises');
  await pressButton(page, 'Create exercise');
  await fillField(page, 'Name', 'Resisted 30 m');
  await pressButton(page, 'Save');
  await connectMachines(page, 'Lane 1');
  await expect(getButton(page, 'Backup: Synced').last()).toBeVisible();
}

test('three reps recorded offline are pending, and reach PostgreSQL after reconnecting', async ({
  page,
  context,
  coach,
  expectedConsolePatterns,
}) => {
  expectedConsolePatterns.push(/net::ERR_INTERNET_DISCONNECTED/);
  await prepareClub(page, coach);
  await context.setOffline(true);
  await startSession(page);
  for (let repIndex = 0; repIndex < 3; repIndex++) await recordRep(page, 'Amara');
  await expect(getButton(page, 'Backup: Offline, Pending 3')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, 'Backup: Synced')).toBeVisible();
  expect(countServerRows(coach, 'reps')).toBe(3);
});

test('a deleted athlete and their reps leave the tablet, PostgreSQL and a second tablet', async ({
  page,
  browser,
  coach,
}) => {
  await prepareClub(page, coach);
  await startSession(page);
  await recordRep(page, 'Amara');
  await endSession(page);
  await expect.poll(() => countServerRows(coach, 'reps')).toBe(1);
  const secondPage = await browser.newPage();
  await signIn(secondPage, coach);
  await expect(getText(secondPage, '65.5 kg')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Edit athlete');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete athlete');

  await expect(getText(page, 'Add your first athlete')).toBeVisible();
  await expect(getText(secondPage, 'Add your first athlete')).toBeVisible();
  expect(countServerRows(coach, 'athletes')).toBe(0);
  expect(countServerRows(coach, 'reps')).toBe(0);
  await secondPage.close();
});
