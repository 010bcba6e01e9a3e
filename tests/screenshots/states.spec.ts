import type { Page } from '@playwright/test';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from '@tests/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

/** Makes the exercise query hang, fail, or return a value that the screen cannot draw. */
function breakExerciseQuery(page: Page, fault: 'pending' | 'rejected' | 'invalid') {
  return page.evaluate(async (faultName) => {
    const { exercises } = towline.services.coachScope.state.getValue().services.repositories;
    exercises.listExercises = {
      pending: () => new Promise(() => {}),
      rejected: () => Promise.reject(new Error('Simulated storage error.')),
      invalid: () => Promise.resolve([null]),
    }[faultName];
  }, fault);
}

test('loading and error states', async ({ page, coach, expectedConsolePatterns }) => {
  expectedConsolePatterns.push(/Cannot (read|destructure) propert/);
  await signIn(page, coach);
  for (const [fault, name] of [
    ['pending', 'loading'],
    ['rejected', 'read-error'],
    ['invalid', 'rendering-error'],
  ] as const) {
    await getText(page, 'Add your first athlete').waitFor();
    await breakExerciseQuery(page, fault);
    await openTab(page, 'Exercises');
    await captureScreen(page, name);
    await page.reload();
  }
});

test('discarding an edited form', async ({ page, coach }) => {
  await signIn(page, coach);
  await pressButton(page, 'Add athlete');
  await fillField(page, 'Name', 'Amara Okafor');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-dialog');
});
