import type { Page } from '@playwright/test';
import { expect, getButton, openTab, pressButton } from './fixtures';

/** Connects the simulator's machines called `machineNames` on the Machines tab. */
export async function connectMachines(page: Page, ...machineNames: string[]) {
  await openTab(page, 'Machines');
  await pressButton(page, /^Scan/);
  for (const machineName of machineNames) {
    await pressButton(page, `Connect ${machineName}`);
    await expect(getButton(page, `Disconnect ${machineName}`)).toBeVisible();
  }
}

/** Starts a session after checking each group, tag, athlete or exercise in `checkedNames`. */
export async function startSession(page: Page, ...checkedNames: string[]) {
  await openTab(page, 'Athletes');
  await pressButton(page, 'Start session');
  await expect(getButton(page, 'Start')).toBeVisible();
  for (const name of checkedNames) await page.getByRole('checkbox', { name }).first().check();
  await pressButton(page, 'Start');
  const startAnywayButton = getButton(page, 'Start anyway');
  await expect(getButton(page, 'Stop').or(startAnywayButton)).toBeVisible();
  if (await startAnywayButton.isVisible()) await startAnywayButton.click();
  await expect(getButton(page, 'Stop')).toBeVisible();
}

/** Arms the focused lane for `firstName`, and waits until the simulated athlete has finished. */
export async function recordRep(page: Page, firstName: string) {
  await pressButton(page, `Arm for ${firstName}`);
  const recordingBadge = page.getByText('Recording', { exact: true });
  await recordingBadge.waitFor();
  await recordingBadge.waitFor({ state: 'hidden' });
}

export async function endSession(page: Page) {
  await pressButton(page, 'End session');
  await page.getByRole('alertdialog').getByRole('button', { name: 'End session' }).click();
  await expect(getButton(page, 'Stop')).toBeHidden();
}
