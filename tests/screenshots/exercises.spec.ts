import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from '@tests/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('exercise library', async ({ page, coach }) => {
  await signIn(page, coach);
  await openTab(page, 'Exercises');
  await getButton(page, 'Add a starter set').waitFor();
  await captureScreen(page, 'exercises-empty');

  await pressButton(page, 'Add a starter set');
  await getText(page, '5-0-5').waitFor();
  await pressButton(page, 'Create exercise');
  await captureScreen(page, 'exercise-form');

  await page.getByRole('combobox', { name: 'Mode' }).selectOption('Assisted');
  await pressButton(page, 'Save');
  await captureScreen(page, 'exercise-form-errors');

  await fillField(page, 'Name', 'Assisted flying sprint for the senior relay squad, both lanes');
  await fillField(page, 'Load', '4');
  await fillField(page, 'Speed limit', '9,5');
  await page.getByRole('switch', { name: 'Synchro' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'exercises');

  await pressButton(page, /^Heavy start 20 m,/);
  await getText(page, 'Load curve').scrollIntoViewIfNeeded();
  await captureScreen(page, 'exercise-form-variable');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'exercise-delete');

  await pressButton(page, 'Delete exercise');
  await getText(page, 'Edit exercise').waitFor({ state: 'hidden' });
  await fillField(page, 'Search exercises', 'hurdles');
  await captureScreen(page, 'exercises-no-match');
});
