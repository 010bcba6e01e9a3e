import type { Page } from '@playwright/test';
import { fillField, pressButton } from './fixtures';
import { recordRep } from './liveSession';

/** Types each load and records Amara's run at it on Lane 1. */
export async function recordRuns(page: Page, ...runs: [loadKg: number, peakSpeedMs: number][]) {
  for (const [loadKg, peakSpeedMs] of runs) {
    await pressButton(page, /^Load \d/);
    await fillField(page, 'Load', String(loadKg));
    await pressButton(page, 'Apply');
    await page.evaluate(
      (nextRun) => towline.simulator.getMachine('lane-1').setFaults({ nextRun }),
      { peakSpeedMs },
    );
    await recordRep(page, 'Amara');
  }
}
