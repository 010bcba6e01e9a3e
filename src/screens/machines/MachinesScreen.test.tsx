import { fireEvent, screen, within } from '@testing-library/react-native';
import { MachineError } from '@/interfaces/MachineLink';
import { prepareClub } from '@tests/support/liveSession';
import { renderApp } from '@tests/support/renderApp';
import { advanceTime, applyChange, openTab, pressButton } from '@tests/support/userActions';

const SCAN_DURATION_MILLIS = 10_000;

let app;

beforeEach(async () => {
  app = await renderApp();
  await openTab('Machines');
});

const getFirstMachine = () => app.simulator.getMachine('lane-1');

async function connectMachines(...names) {
  await pressButton('Scan for machines');
  for (const name of names) await pressButton(`Connect ${name}`);
}

async function scanWithConditions(conditions) {
  app.simulator.setConditions(conditions);
  await pressButton('Scan for machines');
}

function getLabelOption(machineName, label) {
  return within(screen.getByLabelText(`Synchro label of ${machineName}`)).getByRole('radio', {
    name: label,
  });
}

async function leaveAndReturn() {
  await applyChange(() => app.device.isInForeground.setValue(false));
  await applyChange(() => app.device.isInForeground.setValue(true));
}

describe('scan', () => {
  it('waits for the coach before using the radio', () => {
    expect(screen.getByText('Connect your first machine')).toBeVisible();
    expect(app.coachServices.machines.state.getValue().radioState).toBe('unknown');
  });

  it('lists a newer-generation machine without a Connect button', async () => {
    await pressButton('Scan for machines');

    expect(screen.getByText('Not supported by this app')).toBeVisible();
    expect(screen.getByText(/maker’s separate app/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Connect Track Pro' })).toBeNull();
  });

  it('says when it found nothing', async () => {
    await scanWithConditions({ isScanEmpty: true });
    expect(screen.getByText('Scanning…')).toBeVisible();

    await advanceTime(SCAN_DURATION_MILLIS);

    expect(screen.getByText('No machines found')).toBeVisible();
  });

  it('asks for Location when Android refuses to scan without it', async () => {
    app.simulator.startScan = (_serviceUuid, { onError }) => {
      onError(new MachineError('locationDisabled', 'Location services are disabled'));
      return jest.fn();
    };

    await pressButton('Scan for machines');

    expect(screen.getByText(/Turn Location on/)).toBeVisible();
  });
});

describe('radio', () => {
  it.each([
    ['radioOff', 'Bluetooth is off', 'bluetooth'],
    ['permissionDenied', 'Bluetooth permission needed', 'app'],
  ])('with %s shows "%s" and links to the %s settings', async (radioState, title, expected) => {
    await scanWithConditions({ radioState });
    expect(screen.getByText(title)).toBeVisible();

    await pressButton('Open settings');

    expect(app.device.openedSettings).toEqual([expected]);
  });

  it('explains a device without Bluetooth LE and offers no scan', async () => {
    await scanWithConditions({ radioState: 'radioUnsupported' });

    expect(screen.getByText('This device can’t connect to machines')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Scan/ })).toBeNull();
  });

  it('resumes the scan when Bluetooth is turned on', async () => {
    await scanWithConditions({ radioState: 'radioOff' });

    await applyChange(() => app.simulator.setConditions({ radioState: 'ready' }));

    expect(screen.getByText('Lane 1')).toBeVisible();
  });

  it('scans on the return from granting the permission in Settings', async () => {
    await scanWithConditions({ radioState: 'permissionDenied' });
    await pressButton('Open settings');
    await applyChange(() => app.simulator.setConditions({ radioState: 'ready' }));

    await leaveAndReturn();

    expect(screen.getByText('Lane 1')).toBeVisible();
  });

  it('does not ask for a denied permission again on other returns to the app', async () => {
    await scanWithConditions({ radioState: 'permissionDenied' });
    const requestPermission = jest.spyOn(app.simulator, 'requestPermission');

    await leaveAndReturn();

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('connection', () => {
  it('shows the state, battery and firmware of a connected machine', async () => {
    await connectMachines('Lane 1');

    for (const text of ['Connected', '86%', '2.4.1']) expect(screen.getByText(text)).toBeVisible();
  });

  it('disconnects the machine', async () => {
    await connectMachines('Lane 1');

    await pressButton('Disconnect Lane 1');

    expect(screen.getByText('Not connected')).toBeVisible();
    expect(getFirstMachine().state.getValue().isConnected).toBe(false);
  });

  it('explains a failed connection', async () => {
    await pressButton('Scan for machines');
    await applyChange(() => getFirstMachine().powerOff());

    await pressButton('Connect Lane 1');

    expect(await screen.findByText('Couldn’t connect to Lane 1')).toBeOnTheScreen();
  });

  it('cancels the reconnection to a machine that was switched off', async () => {
    await connectMachines('Lane 1');
    await applyChange(() => getFirstMachine().powerOff());
    expect(screen.getByText('Reconnecting…')).toBeVisible();

    await pressButton('Cancel connecting to Lane 1');
    await applyChange(() => getFirstMachine().powerOn());
    await advanceTime(30_000);

    expect(getFirstMachine().state.getValue().isConnected).toBe(false);
  });

  it.each([
    [21, 0],
    [20, 1],
  ])('at %d percent shows %d battery warnings', async (batteryPct, expectedCount) => {
    await connectMachines('Lane 1');

    await applyChange(() => getFirstMachine().setBatteryLevel(batteryPct));

    expect(screen.queryAllByText('Lane 1 has a low battery')).toHaveLength(expectedCount);
  });
});

describe('remembered machines', () => {
  it('swaps the labels when the second machine takes A', async () => {
    await connectMachines('Lane 1', 'Lane 2');

    await applyChange(() => fireEvent.press(getLabelOption('Lane 2', 'A')));

    expect(getLabelOption('Lane 2', 'A')).toBeChecked();
    expect(getLabelOption('Lane 1', 'B')).toBeChecked();
  });

  it('connects after a restart without a scan', async () => {
    await connectMachines('Lane 1');
    await app.restart();
    await openTab('Machines');

    await pressButton('Connect Lane 1');

    expect(getFirstMachine().state.getValue().isConnected).toBe(true);
  });

  it('forgets a machine after a confirmation', async () => {
    await connectMachines('Lane 1');
    await pressButton('Disconnect Lane 1');

    await pressButton('Forget Lane 1');
    await pressButton('Forget');

    expect(screen.queryByText('Your machines')).toBeNull();
    expect(await app.repositories.machines.listMachines()).toEqual([]);
  });
});

describe('machine sheet', () => {
  beforeEach(async () => {
    await prepareClub(app, { machineIds: [] });
    await openTab('Athletes');
    await pressButton('Start session');
    await pressButton('Connect a machine');
  });

  it('connects and labels a synchro pair from session setup', async () => {
    await pressButton('Connect Lane 1');
    await pressButton('Connect Lane 2');

    expect(getLabelOption('Lane 1', 'A')).toBeChecked();
    expect(getLabelOption('Lane 2', 'B')).toBeChecked();
  });

  it('scans only while it is open', async () => {
    const { state } = app.coachServices.machines;
    expect(state.getValue().isScanning).toBe(true);

    await pressButton('Done');

    expect(state.getValue().isScanning).toBe(false);
  });
});
