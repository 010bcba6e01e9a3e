import { type ClubOptions, prepareClub, recordRep } from './liveSession';
import { renderApp, type TestApp } from './renderApp';
import { fillField, pressButton } from './userActions';

/** Launches the app and opens the profile builder for Amara, whose id is `athleteId`. */
export async function renderProfileBuilder(options?: ClubOptions) {
  const app = await renderApp();
  const { athletes } = await prepareClub(app, options);
  await pressButton('New profile');
  return { app, athleteId: athletes[0]!.id };
}

/** Types each load and records Amara's run at it. */
export async function recordRuns(app: TestApp, ...runs: [loadKg: number, peakSpeedMs: number][]) {
  for (const [loadKg, peakSpeedMs] of runs) {
    await pressButton(/^Load \d/);
    await fillField('Load', String(loadKg));
    await pressButton('Apply');
    await recordRep(app, 'Amara', { peakSpeedMs });
  }
}
