import type { Page } from '@playwright/test';
import {
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from '@tests/e2e/support/fixtures';
import { connectMachines, recordRep } from '@tests/e2e/support/liveSession';
import { recordRuns } from '@tests/e2e/support/profileBuilder';
import { importAthletes } from '@tests/e2e/support/roster';
import { captureScreen } from './captureScreen';
import { signInToDemo } from './signInToDemo';

function setAutoStart(page: Page, isAutoStartEnabled: boolean) {
  return page.evaluate((conditions) => towline.simulator.setConditions(conditions), {
    isAutoStartEnabled,
  });
}

test('profile builder', async ({ page, coach }) => {
  await signIn(page, coach);
  await importAthletes(page, 'Amara Okafor,64');
  await pressButton(page, 'New profile');
  await getText(page, 'Imported 1 athlete').waitFor({ state: 'hidden' });
  await captureScreen(page, 'profile-builder-no-machine');

  await pressButton(page, 'Find machines');
  await pressButton(page, 'Connect Lane 1');
  await getButton(page, 'Disconnect Lane 1').waitFor();
  await pressButton(page, 'Close');
  await recordRuns(page, [2, 8.57], [8, 7.51]);
  await captureScreen(page, 'profile-builder-two-loads');

  await recordRuns(page, [15, 6.39], [22, 5.37]);
  await captureScreen(page, 'profile-builder');

  await recordRuns(page, [28, 7.4]);
  await captureScreen(page, 'profile-builder-poor-fit');

  await setAutoStart(page, false);
  await pressButton(page, 'Arm for Amara');
  await getButton(page, 'Armed').waitFor();
  await captureScreen(page, 'profile-builder-armed');

  await pressButton(page, 'End without saving');
  await captureScreen(page, 'profile-builder-end');
});

test('squad profiles', async ({ page, coach }) => {
  await signIn(page, coach);
  await importAthletes(
    page,
    'Amara Okafor,64',
    'Jonas Lind,60',
    'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smythe,55',
  );
  await connectMachines(page, 'Lane 1', 'Lane 2');
  await openTab(page, 'Athletes');
  await pressButton(page, 'More actions');
  await pressButton(page, /Profile 3 athletes/);
  for (const firstName of ['Amara', 'Maximiliana', 'Amara', 'Maximiliana', 'Amara']) {
    await recordRep(page, firstName);
  }
  await captureScreen(page, 'squad-profiles-rounds');

  await page.getByRole('radio', { name: 'Review profiles' }).click();
  await captureScreen(page, 'squad-profiles-review');

  await page.evaluate(() =>
    towline.services.preferences.updatePreferences({ massUnit: 'lb', speedUnit: 'km/h' }),
  );
  await pressButton(page, /^Amara Okafor, (Good fit|Check runs)/);
  await captureScreen(page, 'squad-profiles-runs');
});

test('profile history', async ({ page, coach }) => {
  await signInToDemo(page, coach);
  await getText(page, 'Amara Okafor').click();
  await pressButton(page, 'All profiles');
  await captureScreen(page, 'profile-history');

  await page.getByRole('radio', { name: 'L0' }).last().click();
  await captureScreen(page, 'profile-history-overlay');

  await pressButton(page, 'Delete profile');
  await captureScreen(page, 'profile-delete');
});
