import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { countBy } from 'es-toolkit';
import { parse } from 'papaparse';
import {
  countServerRows,
  expect,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/fixtures';
import { connectMachines, endSession, startSession } from './support/liveSession';

/** As a spreadsheet in a German locale saves it. */
const ROSTER_CSV = [
  '\uFEFFSprint squad;;',
  'First name;Last name;Weight (kg)',
  'Amara;Okafor;64',
  'Chloé;Fontaine;59,5',
  ';;',
  'Jonas;Lind;80',
  'Mei;Tanaka;54',
].join('\r\n');

/** Records one rep on each lane at the same time, with one tap each. */
async function recordOnBothLanes(page: Page, ...firstNames: [string, string]) {
  for (const firstName of firstNames) await pressButton(page, `Arm for ${firstName}`);
  await expect(getButton(page, 'Armed')).toHaveCount(2);
  await page.evaluate(() => {
    for (const id of ['lane-1', 'lane-2']) towline.simulator.getMachine(id).startRun();
  });
  await expect(getButton(page, 'Armed')).toHaveCount(0);
}

async function recordRound(page: Page) {
  await recordOnBothLanes(page, 'Amara', 'Chloé');
  await recordOnBothLanes(page, 'Jonas', 'Mei');
}

test('a coach takes a squad from its roster to an exported session', async ({ page, coach }) => {
  await test.step('import the roster', async () => {
    await signIn(page, coach);
    await pressButton(page, 'Import a roster');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a file');
    await (
      await fileChooser
    ).setFiles({ name: 'squad.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER_CSV) });
    await pressButton(page, 'Import 4 athletes');
    await expect(getText(page, '59.5 kg')).toBeVisible();
  });

  await test.step('add exercises and connect two machines', async () => {
    await openTab(page, 'Exercises');
    await pressButton(page, 'Add a starter set');
    await connectMachines(page, 'Lane 1', 'Lane 2');
    await page.evaluate(() => towline.simulator.setConditions({ isAutoStartEnabled: false }));
  });

  await test.step('profile the squad in three rounds', async () => {
    await openTab(page, 'Athletes');
    await pressButton(page, 'More actions');
    await pressButton(page, /Profile 4 athletes/);
    for (let round = 0; round < 3; round++) await recordRound(page);
    await page.getByRole('radio', { name: 'Review profiles' }).click();
    await pressButton(page, 'Save 4 profiles');
    await expect.poll(() => countServerRows(coach, 'profiles')).toBe(4);
  });

  await test.step('train on two lanes', async () => {
    await startSession(page, 'Resisted 30 m');
    await recordRound(page);
    await expect(page.getByRole('list', { name: 'Ranking' }).getByRole('listitem')).toHaveCount(4);
  });

  await test.step('move the rep of Jonas to Amara', async () => {
    await pressButton(page, 'Correct this rep');
    await pressButton(page, /^Move to another athlete/);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Amara Okafor/ })
      .click();
    await expect(getButton(page, 'Undo')).toBeVisible();
  });

  await test.step('export the session', async () => {
    await endSession(page);
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export CSV');
    const csvText = readFileSync(await (await download).path(), 'utf8');
    const { data: rows } = parse<{ Athlete: string }>(csvText, {
      header: true,
      skipEmptyLines: true,
    });

    expect(countBy(rows, (row) => row.Athlete)).toEqual({
      'Amara Okafor': 2,
      'Chloé Fontaine': 1,
      'Mei Tanaka': 1,
    });
    await expect.poll(() => countServerRows(coach, 'reps')).toBe(16);
  });
});
