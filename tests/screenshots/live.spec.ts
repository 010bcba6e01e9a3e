import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { expect, getButton, getText, pressButton, test } from '@tests/e2e/support/fixtures';
import { connectMachines, recordRep, startSession } from '@tests/e2e/support/liveSession';
import { buildAthlete, buildExercise } from '@tests/support/factories';
import { WINDOW_SIZES } from '@tests/support/windowSizes';
import { captureScreen } from './captureScreen';
import { signInToDemo } from './signInToDemo';

const RUN_UP_MILLIS = 2000;

async function captureSheet(page: Page, buttonName: string | RegExp, screenName: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Close');
}

test.beforeEach(({ page, coach }) => signInToDemo(page, coach));

test('session setup', async ({ page }) => {
  await pressButton(page, 'Start session');
  await page.getByRole('checkbox', { name: 'Football squad' }).check();
  await page.getByRole('checkbox', { name: 'Resisted 30 m' }).check();
  await page.getByRole('checkbox', { name: 'Heavy 15 m' }).check();
  await captureScreen(page, 'setup');
  await captureSheet(page, 'Start', 'setup-problems');
  await pressButton(page, 'Connect a machine');
  await pressButton(page, 'Connect Lane 1');
  await expect(getButton(page, 'Disconnect Lane 1')).toBeVisible();
  await pressButton(page, 'Close');
  await captureScreen(page, 'setup-connected');
  await pressButton(page, 'Start');
  await captureScreen(page, 'setup-blocked-athletes');
  await pressButton(page, 'Start anyway');
  await page.getByRole('radio', { name: 'Elias Haddad' }).click();
  await captureScreen(page, 'live-blocked-athlete');
});

test('live session on one lane', async ({ page }) => {
  await connectMachines(page, 'Lane 1');
  await startSession(page, 'Sprint group', 'Resisted 30 m', 'Heavy 15 m', '5-0-5');
  await captureScreen(page, 'live-ready');
  for (const firstName of ['Amara', 'Ines', 'Jonas', 'Luca', 'Mei'])
    await recordRep(page, firstName);
  await captureScreen(page, 'live-result');
  await captureSheet(page, 'Session options', 'live-options');
  await pressButton(page, 'Rank by');
  await captureScreen(page, 'live-ranking-metrics', ['portrait-tablet', 'tablet']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Session options');
  await captureSheet(page, 'Add a latecomer', 'live-latecomer');

  await page.evaluate(() => towline.simulator.setConditions({ isAutoStartEnabled: false }));
  await captureSheet(page, /^Load /, 'live-load-entry');
  await pressButton(page, 'Arm for Noah');
  await captureScreen(page, 'live-armed');
  await pressButton(page, 'End session');
  await captureScreen(page, 'live-end-dialog');
  await pressButton(page, 'Keep training');
  await pressButton(page, 'Stop');
  // One run is too short for every size.
  for (const sizeName of Object.keys(WINDOW_SIZES)) {
    await pressButton(page, /^Arm for/);
    await expect(getButton(page, 'Armed')).toBeVisible();
    await page.evaluate(() => towline.simulator.getMachine('lane-1').startRun());
    await page.waitForTimeout(RUN_UP_MILLIS);
    await captureScreen(page, 'live-recording', [sizeName]);
  }
  await expect(getButton(page, /^Arm for/)).toBeEnabled();

  await page.setViewportSize(WINDOW_SIZES.phone);
  await pressButton(page, 'Show ranking');
  await captureScreen(page, 'live-ranking', ['small-phone', 'phone']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Minimise session');
  await captureScreen(page, 'live-minimised');
  await page.reload();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'live-resumable');
});

test('live session on two lanes', async ({ page }) => {
  await connectMachines(page, 'Lane 1', 'Lane 2');
  await startSession(page, 'Sprint group', '5-0-5', 'Synchro drive 20 m');
  await pressButton(page, 'Arm for Ines');
  await recordRep(page, 'Amara');
  await captureScreen(page, 'live-two-lanes');

  await page.getByRole('radio', { name: 'Synchro drive 20 m' }).click();
  await captureScreen(page, 'live-synchro');
  await page.getByRole('radio', { name: 'Assisted' }).click();
  await captureScreen(page, 'live-speed-limit-missing');
  await captureSheet(page, 'Set speed limit', 'live-speed-limit-entry');
  await page.getByRole('radio', { name: 'Resisted' }).click();

  await pressButton(page, /^Arm for/);
  await expect(getText(page, 'Recording')).toBeVisible();
  await page.evaluate(() => towline.simulator.getMachine('lane-1').powerOff());
  await expect(getText(page, 'Reconnecting…')).toBeVisible();
  await captureScreen(page, 'live-reconnecting');
});

test('live session with 40 athletes, long names and imperial units', async ({ page }) => {
  const longName = 'Aaliyah-Konstantina Featherstonehaugh-Papadopoulos de Vries';
  const records = {
    athletes: range(16).map((index) => buildAthlete({ name: `${longName} ${index}` })),
    exercise: buildExercise({
      name: 'Three-point start with a late acceleration and a long run-out',
    }),
  };
  await page.evaluate(async ({ athletes, exercise }) => {
    const { coachScope, preferences } = towline.services;
    const scope = coachScope.state.getValue();
    if (scope.status !== 'open') throw new Error(`The coach scope is ${scope.status}.`);
    const { repositories } = scope.services;
    for (const athlete of athletes) await repositories.athletes.createAthlete(athlete);
    await repositories.exercises.createExercise(exercise);
    await preferences.updatePreferences({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });
  }, records);
  await connectMachines(page, 'Lane 1', 'Rack 1');
  await startSession(page, 'Three-point start', 'Heavy start 20 m', 'Free sprint 40 m', 'Squat');
  await recordRep(page, 'Aaliyah-Konstantina');
  await captureScreen(page, 'live-long-names');
  await pressButton(page, /^Switch to/);
  await recordRep(page, 'Aaliyah-Konstantina');
  await captureScreen(page, 'live-strength');
});
