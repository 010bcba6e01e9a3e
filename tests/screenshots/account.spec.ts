import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { pushDemoData } from '@dev/demo/pushDemoData';
import { API_PORT, getDatabaseUrl } from '@tests/e2e/support/environment';
import { fillField, getText, pressButton, signIn, test } from '@tests/e2e/support/fixtures';
import { runServerCli } from '@tests/support/realServer';
import { WINDOW_SIZES } from '@tests/support/windowSizes';
import { captureScreen } from './captureScreen';

test.beforeEach(({ expectedConsolePatterns }) => {
  expectedConsolePatterns.push(/Failed to load resource/, /net::ERR_/);
});

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}

async function addAthlete(page: Page, name: string) {
  await pressButton(page, 'Add athlete');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

/** Answers every push by rejecting each of its items. */
function rejectPushes(page: Page) {
  return page.route('**/sync/push', (route) => {
    const rejection = { status: 422, outcome: 'rejected', detail: 'payload.bodyMassKg: too low' };
    const { items } = route.request().postDataJSON();
    const results = items.map(({ entityId }) => ({ entityId, ...rejection }));
    return route.fulfill({ json: { results, serverTime: new Date().toISOString() } });
  });
}

test('sign-in and password reset', async ({ page, coach }) => {
  await signIn(page, { ...coach, password: 'wrong-password' });
  await captureWhenVisible(page, 'That email or password is incorrect.', 'sign-in-refused');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'password-reset');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Save and sign in');
  await captureScreen(page, 'password-reset-code');
  await page.reload();
  await captureWhenVisible(page, 'Forgot password?', 'sign-in');
});

test('subscription', async ({ page, coach }) => {
  const cliArguments = ['set-subscription', '--email', coach.email];
  await runServerCli(getDatabaseUrl(), [...cliArguments, '--inactive']);
  await signIn(page, coach);
  await captureWhenVisible(page, 'Subscription required', 'subscription-required');
  await pressButton(page, 'View history');
  await captureScreen(page, 'subscription-lapsed');

  await runServerCli(getDatabaseUrl(), [...cliArguments, '--active']);
  await pressButton(page, 'Check');
  await getText(page, 'Your subscription is active').waitFor();
  await page.route('**/subscription', (route) => route.abort());
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 12 * millisecondsInDay);
  await page.goto('/');
  await captureWhenVisible(page, 'Go online within 2 days', 'subscription-grace');
});

test('backup states', async ({ page, context, coach }) => {
  await signIn(page, coach);
  await getText(page, 'Add your first athlete').waitFor();
  await context.setOffline(true);
  await addAthlete(page, 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz');
  await captureScreen(page, 'backup-offline');
  await pressButton(page, /^Backup:/);
  await captureScreen(page, 'backup-sheet-offline');
  await rejectPushes(page);
  await context.setOffline(false);
  await captureWhenVisible(page, 'Retry', 'backup-sheet-rejected');
});

test('first download, Settings and deletion', async ({ page, coach }) => {
  await pushDemoData({ apiUrl: `http://127.0.0.1:${API_PORT}`, ...coach });
  // Every page after the first stalls.
  await page.route(/sync\/pull\?since=[1-9]/, () => {});
  await signIn(page, coach);
  await captureWhenVisible(page, 'Downloading your backup', 'first-download');
  await page.unrouteAll();
  await page.reload();
  await getText(page, 'Synced').waitFor({ timeout: 120_000 });

  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.setViewportSize(WINDOW_SIZES['small-phone']);
  await getText(page, 'Request data deletion').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled', ['small-phone', 'phone']);
  await pressButton(page, /Sign out/);
  await captureScreen(page, 'sign-out-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Request data deletion/);
  await captureScreen(page, 'deletion-cloud-dialog');
  await pressButton(page, 'Delete cloud data');
  await captureWhenVisible(page, 'Erase and sign out', 'deletion-local-dialog');
  await pressButton(page, 'Keep it and sign out');
  await getText(page, 'Forgot password?').waitFor();

  await signIn(page, coach);
  await captureWhenVisible(page, 'Backup is paused', 'backup-paused');
  await pressButton(page, 'Erase copy');
  await captureWhenVisible(page, 'Erase', 'backup-erase-dialog');
});
