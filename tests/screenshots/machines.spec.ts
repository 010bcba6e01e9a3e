import type { Page } from '@playwright/test';
import type { SimulatorConditions } from '@dev/simulator/SimulatedBleTransport';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  signIn,
  test,
} from '@tests/e2e/support/fixtures';
import { connectMachines } from '@tests/e2e/support/liveSession';
import { captureScreen } from './captureScreen';

function setConditions(page: Page, conditions: Partial<SimulatorConditions>) {
  return page.evaluate((changes) => towline.simulator.setConditions(changes), conditions);
}

async function captureState(page: Page, stateName: string, expectedText: string) {
  await getText(page, expectedText).waitFor();
  await captureScreen(page, `machines-${stateName}`);
}

test.beforeEach(async ({ page, coach }) => {
  await signIn(page, coach);
  await openTab(page, 'Machines');
});

test('scan and radio states', async ({ page }) => {
  await captureState(page, 'first-use', 'Connect your first machine');

  await setConditions(page, { isScanEmpty: true });
  await pressButton(page, 'Scan for machines');
  await captureState(page, 'scanning', 'Scanning…');
  await captureState(page, 'empty-scan', 'No machines found');

  await setConditions(page, { radioState: 'radioOff' });
  await captureState(page, 'bluetooth-off', 'Bluetooth is off');
  await setConditions(page, { radioState: 'permissionDenied' });
  await captureState(page, 'permission-denied', 'Bluetooth permission needed');
  await setConditions(page, { radioState: 'radioUnsupported' });
  await captureState(page, 'no-bluetooth-le', 'This device can’t connect to machines');

  await setConditions(page, { radioState: 'ready', isScanEmpty: false });
  await pressButton(page, 'Scan again');
  await captureState(page, 'nearby', 'Not supported by this app');
});

test('connection states', async ({ page }) => {
  await connectMachines(page, 'Lane 1', 'Lane 2');
  await captureState(page, 'connected', 'Your machines');

  await pressButton(page, 'Open developer panel');
  await captureState(page, 'developer-panel', 'Developer panel');
  await page.getByRole('checkbox', { name: 'Low battery' }).click();
  await page.getByRole('radio', { name: 'Machine: Lane 2' }).click();
  await page.getByRole('checkbox', { name: 'Powered off' }).click();
  await pressButton(page, 'Close developer panel');
  await captureState(page, 'low-battery-and-reconnecting', 'Reconnecting…');

  await pressButton(page, 'Disconnect Lane 1');
  await pressButton(page, 'Cancel connecting to Lane 2');
  await pressButton(page, 'Connect Lane 2');
  await captureState(page, 'connection-failed', 'Couldn’t connect to Lane 2');

  await pressButton(page, 'Forget Lane 2');
  await captureState(page, 'forget', 'Forget Lane 2?');
  await pressButton(page, 'Forget');

  const longName = 'Strength rack by the window in the east gym of the main hall';
  await page.evaluate((name) => {
    towline.simulator.getMachine('rack-1').specification.name = name;
  }, longName);
  await connectMachines(page, longName);
  await captureState(page, 'long-name', '94%');
});

test('machine sheet', async ({ page }) => {
  await openTab(page, 'Athletes');
  await pressButton(page, 'Add athlete');
  await fillField(page, 'Name', 'Amara Okafor');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start session');
  await pressButton(page, 'Connect a machine');
  await pressButton(page, 'Connect Lane 1');
  await captureState(page, 'sheet', 'Synchro label');

  await setConditions(page, { radioState: 'radioOff' });
  await captureState(page, 'sheet-bluetooth-off', 'Bluetooth is off');
});
