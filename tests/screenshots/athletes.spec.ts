import { fillField, getText, pressButton, signIn, test } from '@tests/e2e/support/fixtures';
import { WINDOW_SIZES } from '@tests/support/windowSizes';
import { captureScreen } from './captureScreen';
import { signInToDemo } from './signInToDemo';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Hausenbergerdorff de la Torre';
const PUSHED_DETAIL_SIZES = ['small-phone', 'phone', 'portrait-tablet'];

test('first athlete', async ({ page, coach }) => {
  await signIn(page, coach);
  await getText(page, 'Add your first athlete').waitFor();
  await captureScreen(page, 'athletes-empty');

  await pressButton(page, 'Add athlete');
  await fillField(page, 'Body mass', '8');
  await fillField(page, 'Birth year', '10');
  await pressButton(page, 'New tag');
  await fillField(page, 'New tag name', 'Return to play after a hamstring injury');
  await pressButton(page, 'Save');
  await captureScreen(page, 'athlete-form-invalid');

  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Body mass', '');
  await fillField(page, 'Birth year', '2010');
  await pressButton(page, 'Save');
  await getText(page, 'No profile yet').waitFor();
  await captureScreen(page, 'athletes-long-name');

  await page.setViewportSize(WINDOW_SIZES.phone);
  await getText(page, 'No profile yet').waitFor({ state: 'hidden' });
  await pressButton(page, /^Maximiliana/);
  await captureScreen(page, 'athlete-detail-empty', PUSHED_DETAIL_SIZES);
  await pressButton(page, 'Targets');
  await captureScreen(page, 'targets-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await fillField(page, 'Search athletes', 'Zoe');
  await captureScreen(page, 'athletes-no-match');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Groups and tags/);
  await captureScreen(page, 'groups-and-tags-empty');
});

test('athlete list, form and groups', async ({ page, coach }) => {
  await signInToDemo(page, coach);
  await captureScreen(page, 'athletes');
  await pressButton(page, 'Group: All groups');
  await captureScreen(page, 'athletes-group-selector');
  await page.getByRole('radio', { name: 'Sprint group' }).click();
  await page.getByRole('checkbox', { name: 'U18' }).click();
  await captureScreen(page, 'athletes-filtered');

  await pressButton(page, 'Edit athlete');
  await captureScreen(page, 'athlete-form');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'athlete-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'athletes-menu');
  await pressButton(page, /^Groups and tags/);
  await captureScreen(page, 'groups-and-tags');
  await pressButton(page, /^Sprint group/);
  await captureScreen(page, 'group-form');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'group-delete');
});

test('athlete detail and targets', async ({ page, coach }) => {
  await page.setViewportSize(WINDOW_SIZES.phone);
  await signInToDemo(page, coach);
  await pressButton(page, /^Amara Okafor/);
  await captureScreen(page, 'athlete-detail', PUSHED_DETAIL_SIZES);
  await getText(page, 'All-time bests').scrollIntoViewIfNeeded();
  await captureScreen(page, 'athlete-detail-results', PUSHED_DETAIL_SIZES);
  await getText(page, 'Results as CSV').scrollIntoViewIfNeeded();
  await captureScreen(page, 'athlete-detail-share', PUSHED_DETAIL_SIZES);

  await pressButton(page, 'Targets');
  await captureScreen(page, 'targets');
  await pressButton(page, /^Resisted 30 m/);
  await captureScreen(page, 'target-form');
  await page.getByRole('radio', { name: 'Speed' }).click();
  await fillField(page, 'Target speed', '12');
  await captureScreen(page, 'target-form-too-fast');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'target-delete');
});

test('imperial units and a corrected profile', async ({ page, coach }) => {
  await signInToDemo(page, coach);
  await page.evaluate(async () => {
    const { coachScope, preferences } = towline.services;
    const { athletes, profiles, reps } = coachScope.state.getValue().services.repositories;
    const [athlete] = await athletes.listAthletes();
    const [profile] = await profiles.listProfiles(athlete.id);
    await reps.setRepStatus(profile.points[0].repId, 'discarded');
    await preferences.updatePreferences({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });
  });
  await getText(page, 'A run in the latest profile was corrected').waitFor();
  await captureScreen(page, 'athletes-imperial-corrected');
  await getText(page, 'Results as CSV').scrollIntoViewIfNeeded();
  await captureScreen(page, 'athletes-imperial-bests', ['tablet']);
});
