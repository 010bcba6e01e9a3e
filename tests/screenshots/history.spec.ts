import type { Page } from '@playwright/test';
import {
  expect,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from '@tests/e2e/support/fixtures';
import { WINDOW_SIZES } from '@tests/support/windowSizes';
import { captureScreen } from './captureScreen';
import { signInToDemo } from './signInToDemo';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith';

async function openDemoSessions(page: Page, coach) {
  await signInToDemo(page, coach);
  await openTab(page, 'Sessions');
}

/** Captures `name` on a phone, scrolled to the element with `text`. */
async function capturePhoneSection(page: Page, name: string, text: string) {
  await page.setViewportSize(WINDOW_SIZES['small-phone']);
  // The phone layout is in place once the action is an icon without text.
  await expect(getButton(page, 'Trend')).not.toContainText('Trend');
  await getText(page, text).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name, ['small-phone']);
  await page.setViewportSize(WINDOW_SIZES.tablet);
}

test('sessions without history', async ({ page, coach }) => {
  await signIn(page, coach);
  await openTab(page, 'Sessions');
  await expect(getText(page, 'No sessions yet')).toBeVisible();
  await captureScreen(page, 'sessions-empty');
});

test('a session and one of its sprints', async ({ page, coach }) => {
  await openDemoSessions(page, coach);
  await captureScreen(page, 'sessions');
  await page.setViewportSize(WINDOW_SIZES['portrait-tablet']);
  await expect(getButton(page, 'Export CSV')).toBeHidden();
  await getButton(page, /Sprint group/)
    .first()
    .click();
  await captureScreen(page, 'session-detail');

  await getButton(page, /^Rep 1/)
    .first()
    .click();
  await captureScreen(page, 'rep-sprint');
  await capturePhoneSection(page, 'rep-sprint-analysis', 'Splits');

  await pressButton(page, 'Compare');
  await captureScreen(page, 'rep-comparison-sheet');
  await getButton(page, /Resisted · .*m\/s/)
    .nth(8)
    .click();
  await captureScreen(page, 'rep-comparison');
  for (const sizeName of ['small-phone', 'tablet'] as const) {
    await page.setViewportSize(WINDOW_SIZES[sizeName]);
    await page.getByRole('img', { name: /^Trace of/ }).click();
    await captureScreen(page, 'rep-cursor', [sizeName]);
  }

  await pressButton(page, 'Trend');
  await captureScreen(page, 'athlete-trend');
  await pressButton(page, 'Back');

  await pressButton(page, 'Correct rep');
  await captureScreen(page, 'rep-correction');
  await pressButton(page, /^Move to another athlete/);
  await captureScreen(page, 'rep-move');
  await fillField(page, 'Search athletes', 'zzz');
  await captureScreen(page, 'rep-move-no-match');
  await pressButton(page, 'Close');
  await pressButton(page, 'Correct rep');
  await pressButton(page, /^Discard rep/);
  await captureScreen(page, 'rep-discarded');
});

test('turns, lifts and an athlete’s history', async ({ page, coach }) => {
  await openDemoSessions(page, coach);
  await getButton(page, /Football squad/)
    .first()
    .click();
  await getButton(page, /^Rep 1.*Left/)
    .first()
    .click();
  await captureScreen(page, 'rep-turn');
  await capturePhoneSection(page, 'rep-turn-analysis', 'Phases');
  await pressButton(page, 'Back');

  await getButton(page, /Jumps and throws/)
    .first()
    .click();
  await getButton(page, /^Rep 1.*Isotonic/)
    .first()
    .click();
  await captureScreen(page, 'rep-strength');
  await capturePhoneSection(page, 'rep-strength-analysis', 'Repetitions');
  await pressButton(page, 'Back');

  await openTab(page, 'Athletes');
  await getButton(page, /Amara Okafor/)
    .first()
    .click();
  await pressButton(page, /^See all/);
  await captureScreen(page, 'athlete-history');
});

test('active sessions, long names and imperial units', async ({ page, coach }) => {
  await openDemoSessions(page, coach);
  await page.evaluate(async (name) => {
    const { coachScope, preferences } = towline.services;
    const { repositories, training } = coachScope.state.getValue().services;
    const { items } = await repositories.sessions.listHistory({ cursor: null, limit: 1 });
    const [{ id, athleteIds, exerciseIds }] = items;
    await preferences.updatePreferences({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });
    await repositories.athletes.updateAthlete(athleteIds[0], { name, heightCm: null });
    await repositories.sessions.updateSession(id, { name, status: 'active', endedAt: null });
    await training.startSession({ name: null, athleteIds, exerciseIds, machineIds: [] });
  }, LONG_NAME);
  await getButton(page, /32 reps/)
    .first()
    .click();
  await captureScreen(page, 'sessions-active');
  await getButton(page, /^Rep 2/)
    .first()
    .click();
  await captureScreen(page, 'rep-imperial');
  await capturePhoneSection(page, 'rep-imperial-analysis', 'Splits');
});
