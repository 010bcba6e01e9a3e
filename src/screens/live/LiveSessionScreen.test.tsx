import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildAthlete, buildTarget } from '@tests/support/factories';
import {
  AMARA,
  completeRun,
  JONAS,
  listStoredReps,
  MEI,
  recordRep,
  renderLiveSession,
} from '@tests/support/liveSession';
import { setWindowSize } from '@tests/support/setWindowSize';
import { advanceTime, applyChange, pressButton, pressControl } from '@tests/support/userActions';

const SQUAD = { athletes: [AMARA, JONAS, MEI] };
const TWO_LANES = { ...SQUAD, machineIds: ['lane-1', 'lane-2'] };
const TWO_EXERCISES = { exercises: [{}, { name: 'Heavy 15 m', presetValue: 30 }] };

function swipeLeft(testId: string) {
  return applyChange(() =>
    fireGestureHandler(getByGestureTestId(testId), [{ translationX: -100 }]),
  );
}

function expectButton(name: string | RegExp) {
  expect(screen.getByRole('button', { name })).toBeEnabled();
}

async function setOption(role: string, name: string | RegExp) {
  await pressButton('Session options');
  await pressControl(role, name);
  await pressButton('Close');
}

describe('after a rep', () => {
  test('the lane advances without arming', async () => {
    const { app, machine } = await renderLiveSession(SQUAD);
    await recordRep(app, 'Amara');
    expectButton('Arm for Jonas');
    expectButton('Load 7.0 kg, 10% of 70 kg');
    expect(machine.state.getValue().activity).toBe('idle');
  });

  test("the result stays under its athlete's name", async () => {
    const { app } = await renderLiveSession(SQUAD);
    await recordRep(app, 'Amara');
    expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeVisible();
    expect(screen.getByText('Rep 1 · Resisted · 8.0 kg')).toBeVisible();
  });

  test('the lane keeps its athlete when advancing is off', async () => {
    const { app } = await renderLiveSession(SQUAD);
    await setOption('switch', /^Advance/);
    await recordRep(app, 'Amara');
    expectButton('Arm for Amara');
  });

  test('a record shows its gain on the previous best', async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara', { peakSpeedMs: 7.62 });
    await recordRep(app, 'Amara', { peakSpeedMs: 7.84 });
    expect(screen.getByText(/^0\.22 .*on previous best$/)).toBeVisible();
  });

  test.each([
    [7.84, 'reached'],
    [7.5, 'missed'],
  ])('%d m/s marks a 7.70 m/s target as %s', async (peakSpeedMs, expectedOutcome) => {
    const { app, athletes, exercises } = await renderLiveSession();
    const ids = { athleteId: athletes[0]!.id, exerciseId: exercises[0]!.id };
    const target = buildTarget({ ...ids, targetSpeedMs: 7.7, targetLoadKg: 8 });
    await applyChange(() => app.repositories.targets.saveTarget(target));
    await recordRep(app, 'Amara', { peakSpeedMs });
    expect(screen.getByText(`Target 7.70 m/s ${expectedOutcome}`)).toBeVisible();
  });

  test('the result is announced to screen readers, and not spoken by default', async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara', { peakSpeedMs: 7.31 });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Amara Okafor, 7.31 m/s',
    );
    expect(app.device.spokenTexts).toEqual([]);
  });

  test('the result is spoken once when speech is on', async () => {
    const { app } = await renderLiveSession();
    await setOption('switch', /^Spoken results/);
    await recordRep(app, 'Amara', { peakSpeedMs: 7.84 });
    expect(app.device.spokenTexts).toEqual(['Amara, 7.84']);
  });

  test("the athlete's card counts the rest time", async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara');
    await advanceTime(65_000);
    expect(screen.getByRole('radio', { name: /^Amara/ })).toHaveTextContent(/1:0[4-6]$/);
  });

  test("the athlete's card drops the record mark after a slower rep", async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara', { peakSpeedMs: 8.84 });
    await recordRep(app, 'Amara', { peakSpeedMs: 7.9 });
    expect(screen.getByRole('radio', { name: 'Amara Okafor · 7.90 m/s' })).toBeOnTheScreen();
  });

  test('the ranking shows both machines of a synchro load', async () => {
    const { app } = await renderLiveSession({ ...TWO_LANES, exercises: [{ synchro: true }] });
    await pressButton('Arm for Amara');
    await applyChange(() => app.simulator.getMachine('lane-2').startRun());
    await completeRun(app);
    expect(screen.getByRole('listitem')).toHaveTextContent(/2 × 8\.0 kg/);
  });

  test('the rep stores the selected side', async () => {
    const { app } = await renderLiveSession();
    await setOption('radio', 'Left');
    await recordRep(app, 'Amara');
    expect(await listStoredReps(app)).toMatchObject([{ bodySide: 'left' }]);
  });
});

describe('ranking', () => {
  const getLeader = () => screen.getAllByRole('listitem')[0];

  beforeEach(async () => {
    const { app } = await renderLiveSession(SQUAD);
    await recordRep(app, 'Amara', { peakSpeedMs: 7.5 });
    await recordRep(app, 'Jonas', { peakSpeedMs: 7.6 });
  });

  test('puts the fastest athlete first, with the session best', () => {
    expect(getLeader()).toHaveTextContent(/^1Jonas Lind7\.60 m\/s7\.0 kg.*Session best/);
  });

  test('switches to another metric', async () => {
    await pressButton('Rank by');
    await pressButton('Peak force');
    expect(getLeader()).toHaveTextContent(/^1Amara Okafor\d+ N/);
  });

  test('follows a discarded rep', async () => {
    await pressButton('Correct this rep');
    await pressButton(/^Discard rep/);
    expect(getLeader()).toHaveTextContent(/^1Amara Okafor.*Session best/);
  });
});

describe('switching', () => {
  test('a tap on a card replaces the last result with that athlete', async () => {
    const { app } = await renderLiveSession(SQUAD);
    await recordRep(app, 'Amara');
    await pressControl('radio', /^Mei/);
    expect(screen.getByRole('heading', { name: 'Mei Tanaka' })).toBeVisible();
  });

  test.each([
    ['athlete-swipe', SQUAD, 'Arm for Jonas'],
    ['exercise-swipe', TWO_EXERCISES, 'Load 24.0 kg, 30% of 80 kg'],
    ['machine-swipe', TWO_LANES, /^Switch to A · Lane 1/],
  ])('%s selects the next one', async (testId, options, expectedButtonName) => {
    await renderLiveSession(options);
    await swipeLeft(testId);
    expectButton(expectedButtonName);
  });

  test('the arrow on a phone selects the next exercise', async () => {
    setWindowSize('phone');
    await renderLiveSession(TWO_EXERCISES);
    await pressButton('Next exercise');
    expect(screen.getByRole('heading', { name: 'Heavy 15 m' })).toBeVisible();
  });

  test('Skip selects the next athlete of the queue', async () => {
    await renderLiveSession(SQUAD);
    await pressButton('Session options');
    await pressButton(/^Skip Amara/);
    expectButton('Arm for Jonas');
  });

  test('a latecomer joins the grid', async () => {
    const { app } = await renderLiveSession();
    await applyChange(() => app.repositories.athletes.createAthlete(buildAthlete(MEI)));
    await pressButton('Session options');
    await pressButton('Add a latecomer');
    await pressControl('checkbox', 'Mei Tanaka');
    await pressButton('Add 1 athlete');
    expect(screen.getByRole('radio', { name: /^Mei Tanaka/ })).toBeOnTheScreen();
  });
});

test('the other lane arms and shows its result in its strip', async () => {
  const { app } = await renderLiveSession(TWO_LANES);
  await pressButton('Arm for Jonas');
  await completeRun(app, { machineId: 'lane-2', peakSpeedMs: 8.12 });
  const strip = within(screen.getByRole('button', { name: /^Switch to B · Lane 2/ }));
  expect(strip.getByText('Last: Jonas')).toBeVisible();
  expect(strip.getByText('8.12 m/s')).toBeVisible();
});

test('a strip names its exercise when the focused lane has another', async () => {
  await renderLiveSession({ ...TWO_LANES, ...TWO_EXERCISES });
  await pressControl('radio', 'Heavy 15 m');
  expect(screen.getByRole('button', { name: /^Switch to B/ })).toHaveTextContent(/Resisted 30 m/);
});

describe('lifecycle', () => {
  test('ending completes the session and opens its detail', async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara');
    const [rep] = await listStoredReps(app);
    await pressButton('End session');
    await pressButton('End session');
    expect(await screen.findByRole('button', { name: 'Repeat session' })).toBeVisible();
    expect(await app.repositories.sessions.findSession(rep!.sessionId)).toMatchObject({
      status: 'completed',
    });
  });

  test('a minimised session reopens from a tab', async () => {
    await renderLiveSession();
    await pressButton('Minimise session');
    await pressButton('Return');
    expectButton('Arm for Amara');
  });

  test('a session resumes with its reps after a crash', async () => {
    const { app } = await renderLiveSession();
    await recordRep(app, 'Amara', { peakSpeedMs: 7.84 });
    await app.restart();
    await pressButton('Resume');
    expect(await screen.findByRole('listitem')).toHaveTextContent(/Amara Okafor7\.84 m\/s/);
  });

  test('a session can be abandoned after a crash', async () => {
    const { app } = await renderLiveSession();
    await app.restart();
    await pressButton('Abandon');
    await pressButton('Abandon session');
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});
