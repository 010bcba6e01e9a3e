import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildProfile } from '@tests/support/factories';
import { AMARA, JONAS, recordRep, renderLiveSession } from '@tests/support/liveSession';
import { COACH } from '@tests/support/renderApp';
import {
  advanceTime,
  applyChange,
  fillField,
  pressButton,
  pressControl,
} from '@tests/support/userActions';

const STOP_WARNING = 'The machine may still be under load. Use its own stop.';

async function renderArmedSession(options?: Parameters<typeof renderLiveSession>[0]) {
  const session = await renderLiveSession(options);
  await pressButton('Arm for Amara');
  const getActivity = () => session.machine.state.getValue().activity;
  expect(getActivity()).toBe('armed');
  return { ...session, getActivity };
}

async function typeLoad(text: string) {
  await pressButton(/^Load /);
  await fillField('Load', text);
  await pressButton('Apply');
}

describe('Stop', () => {
  test('disarms as soon as it is touched', async () => {
    const { getActivity } = await renderArmedSession();
    await applyChange(() => fireEvent(screen.getByRole('button', { name: 'Stop' }), 'pressIn'));
    expect(getActivity()).toBe('idle');
  });

  test('disarms on a touch that reaches only its gesture, as a second finger does', async () => {
    const { getActivity } = await renderArmedSession();
    await applyChange(() => fireGestureHandler(getByGestureTestId('stop-touch')));
    expect(getActivity()).toBe('idle');
  });

  test('has a haptic that differs from that of Arm', async () => {
    const { app } = await renderArmedSession();
    await pressButton('Stop');
    expect(app.device.playedHaptics.slice(-2)).toEqual(['impact', 'warning']);
  });

  test.each(['Session options', 'Rank by', /^A · Lane 1/, /^Backup/])(
    'works beneath the sheet that %s opens',
    async (buttonName) => {
      const { getActivity } = await renderArmedSession();
      await pressButton(buttonName);
      const stop = within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Stop' });
      await applyChange(() => fireEvent.press(stop));
      expect(getActivity()).toBe('idle');
    },
  );

  test('works beneath a dialog', async () => {
    const { getActivity } = await renderArmedSession();
    await pressButton('End session');
    // The screen behind a dialog is hidden from queries, so this Stop is the dialog's own.
    expect(screen.queryByRole('button', { name: 'Armed' })).toBeNull();
    await pressButton('Stop');
    expect(getActivity()).toBe('idle');
  });

  test('is sent when the coach leaves the screen', async () => {
    const { getActivity } = await renderArmedSession();
    await pressButton('Minimise session');
    expect(getActivity()).toBe('idle');
  });

  test.each(['Stop', 'Minimise session'])('warns when unconfirmed after %s', async (buttonName) => {
    const { machine } = await renderArmedSession();
    machine.setCommandFault('stop', { kind: 'ignore', count: Infinity });
    await pressButton(buttonName);
    await advanceTime(2000);
    expect(screen.getByText(STOP_WARNING)).toBeVisible();
  });

  test('stays on screen, with the load unchanged, after a 401', async () => {
    const { app, getActivity } = await renderArmedSession();
    app.server.revokeTokens(COACH.email);
    await applyChange(() => app.coachServices.sync.syncNow());
    expect(await app.tokenStore.readToken()).toBeNull();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
    expect(getActivity()).toBe('armed');
  });

  test('stays on screen, with the load unchanged, after the subscription lapses', async () => {
    const { app, getActivity } = await renderArmedSession();
    app.server.setSubscriptionActive(COACH.email, false);
    await applyChange(() => app.coachServices.subscription.checkSubscription());
    expect(app.coachServices.subscription.state.getValue()).toMatchObject({ status: 'lapsed' });
    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
    expect(getActivity()).toBe('armed');
  });
});

describe('Arm', () => {
  test('a double tap on Armed leaves the machine disarmed', async () => {
    const { getActivity } = await renderArmedSession();
    await pressButton('Armed');
    await pressButton('Arm for Amara');
    expect(getActivity()).toBe('idle');
  });

  test('a refusal is explained', async () => {
    const { machine } = await renderLiveSession();
    machine.setCommandFault('arm', { kind: 'refuse' });
    await pressButton('Arm for Amara');
    expect(screen.getByText(/^The machine refused to arm/)).toBeVisible();
  });

  test('a recording disables every change', async () => {
    const { machine } = await renderArmedSession({
      athletes: [AMARA, JONAS],
      exercises: [{}, { name: 'Heavy 15 m' }],
    });
    await applyChange(() => machine.startRun());
    expect(screen.getByRole('button', { name: 'Increase load' })).toBeDisabled();
    for (const name of ['Assisted', 'Heavy 15 m', /^Jonas/]) {
      expect(screen.getByRole('radio', { name })).toBeDisabled();
    }
  });
});

describe('load', () => {
  test('a held stepper repeats until it is released', async () => {
    await renderLiveSession();
    const button = screen.getByRole('button', { name: 'Increase load' });
    await applyChange(() => fireEvent(button, 'longPress'));
    await advanceTime(300);
    await applyChange(() => fireEvent(button, 'pressOut'));
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Load 10.0 kg, Set by you' })).toBeVisible();
  });

  test.each([
    ['12,5', '12.5 kg'],
    ['80', '45.0 kg'],
  ])('typing %s sets %s', async (text, expectedLoad) => {
    await renderLiveSession();
    await typeLoad(text);
    expect(screen.getByText(expectedLoad)).toBeVisible();
  });

  test('text that is not a number is refused', async () => {
    await renderLiveSession();
    await typeLoad('heavy');
    expect(screen.getByText(/^Enter a number/)).toBeVisible();
  });

  test('opening direct entry disarms the lane', async () => {
    const { getActivity } = await renderArmedSession();
    await pressButton(/^Load /);
    expect(getActivity()).toBe('idle');
  });

  test('a manual load can return to the planned one', async () => {
    await renderLiveSession();
    await pressButton('Increase load');
    await pressButton(/^Load /);
    await pressButton('Use the planned load');
    expect(screen.getByRole('button', { name: 'Load 8.0 kg, 10% of 80 kg' })).toBeVisible();
  });

  test('a load above the limit arms only after "Use 45 kg"', async () => {
    const { machine } = await renderLiveSession({
      exercises: [{ loadingMethod: 'fixedKg', presetValue: 60 }],
    });
    expect(screen.getByRole('button', { name: 'Arm for Amara' })).toBeDisabled();
    await pressButton('Use 45 kg');
    await pressButton('Arm for Amara');
    expect(machine.state.getValue().settings?.loadKg).toBe(45);
  });

  test('synchro shows the load per machine and in total', async () => {
    await renderLiveSession({ exercises: [{ synchro: true }], machineIds: ['lane-1', 'lane-2'] });
    expect(screen.getByText('8.0 kg each, 16.0 kg total')).toBeVisible();
  });

  test('an assisted limit above 110% of max speed arms only after a confirmation', async () => {
    const { app, machine, athletes } = await renderLiveSession();
    const profile = buildProfile({ athleteId: athletes[0]!.id, v0: 9 });
    await applyChange(() => app.repositories.profiles.createProfiles([profile]));
    await pressControl('radio', 'Assisted');
    await pressButton('Set speed limit');
    await fillField('Speed limit', '10.5');
    await pressButton('Apply');
    expect(screen.getByRole('button', { name: 'Arm for Amara' })).toBeDisabled();
    await pressButton('Confirm limit');
    await pressButton('Arm for Amara');
    expect(machine.state.getValue().settings).toMatchObject({ mode: 'assisted', maxSpeedMs: 10.5 });
  });

  test("typing a load leaves the exercise's variable curve in force", async () => {
    const curve = { variableGainKgPerMps: -1, thresholdSpeedMs: 3 };
    const { app, exercises } = await renderLiveSession({
      exercises: [{ mode: 'variable', loadingMethod: 'variable', ...curve }],
    });
    await typeLoad('12');
    await applyChange(() =>
      app.repositories.exercises.updateExercise(exercises[0]!.id, { thresholdSpeedMs: 4 }),
    );
    expect(screen.getByText('At 4.00 m/s, -1 kg per m/s')).toBeVisible();
  });

  test('variable mode sends the typed curve', async () => {
    const { machine } = await renderLiveSession();
    await pressControl('radio', 'Variable');
    await pressButton('Set load');
    await fillField('Threshold speed', '3');
    await fillField('Load change', '-1');
    await pressButton('Apply');
    await pressButton('Arm for Amara');
    expect(machine.state.getValue().settings).toMatchObject({
      thresholdSpeedMs: 3,
      variableGainKgPerMps: -1,
    });
  });
});

test('a failed save is shown until it succeeds', async () => {
  const { app } = await renderLiveSession();
  const createRep = jest
    .spyOn(app.repositories.reps, 'createRep')
    .mockRejectedValue(new Error('disk full'));
  await recordRep(app, 'Amara');
  expect(screen.getByText('1 rep not saved yet')).toBeVisible();
  createRep.mockRestore();
  await pressButton('Save again');
  expect(screen.queryByText('1 rep not saved yet')).toBeNull();
});
