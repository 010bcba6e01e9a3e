import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildProfile } from '@tests/support/factories';
import { renderHistory } from '@tests/support/history';
import { setWindowSize } from '@tests/support/setWindowSize';
import {
  concatTraces,
  createLegTrace,
  createSprintTrace,
  createTrace,
} from '@tests/support/traces';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

async function openRep(fields = {}, samples = createSprintTrace(), options = {}) {
  const history = await renderHistory(options);
  const rep = await history.createRep(fields, samples);
  await pressButton(/^Rep (1|at)/);
  return { ...history, readRep: () => history.app.repositories.reps.findRepWithSamples(rep.id) };
}

describe('a sprint', () => {
  const samples = createSprintTrace({ maxSpeedMs: 8.927, timeConstantS: 1.261 });

  function createProfile({ app, amara }) {
    const profile = buildProfile({ athleteId: amara.id, createdAt: '2027-01-01T10:00:00.000Z' });
    return applyChange(() => app.repositories.profiles.createProfiles([profile]));
  }

  it('lists its splits', async () => {
    await openRep(
      {},
      createTrace(() => 5, { durationS: 2.5 }),
    );
    expect(
      await screen.findByLabelText('10 m: Time s 2.00, Split s 1.00, Speed m/s 5.00'),
    ).toBeOnTheScreen();
  });

  it('has no split beyond the finish', async () => {
    await openRep({ exerciseDistanceM: 30 });
    expect((await screen.findAllByLabelText(/^\d+ m: Time/)).at(-1)).toHaveTextContent(/^30 m/);
  });

  it('shows its force-velocity profile', async () => {
    await openRep({ loadKg: 0 }, samples);
    expect(await screen.findByText('453 N')).toBeOnTheScreen();
  });

  it('explains why a heavy run has no force-velocity profile', async () => {
    await openRep({ loadKg: 30 });
    expect(await screen.findByText(/^Needs a light load/)).toBeOnTheScreen();
  });

  it('shows its force-velocity profile once a missing height is added', async () => {
    await openRep({ loadKg: 0 }, samples, { athlete: { heightCm: null } });
    await pressButton('Add height');
    await fillField('Height', '177');
    await pressButton('Save');
    expect(await screen.findByText('1061 W')).toBeOnTheScreen();
  });

  it("is compared with the athlete's profile", async () => {
    await createProfile(await openRep({ loadKg: 10, peakSpeedMs: 7.76 }));
    expect(await screen.findByText('3% under profile')).toBeOnTheScreen();
  });

  it('suggests a new profile after five runs well over the current one', async () => {
    const fastRun = { loadKg: 10, peakSpeedMs: 8.6 };
    const history = await openRep(fastRun);
    await createProfile(history);
    for (const fields of range(4).map(() => fastRun)) await history.createRep(fields);
    expect(await screen.findByText('Time for a new profile')).toBeOnTheScreen();
  });

  it('exports its samples', async () => {
    const { app } = await openRep(
      {},
      createTrace(() => 5, { durationS: 1, sampleRateHz: 10 }),
    );
    await pressButton('Export samples');
    expect(app.files.sharedFiles[0].content.trim().split('\n')).toHaveLength(12);
  });
});

describe('a change of direction', () => {
  const turn = { category: 'changeOfDirection', bodySide: 'left' } as const;

  function createTurnTrace(entryTimeS) {
    return concatTraces(createLegTrace(10, entryTimeS), createLegTrace(-40, 2 * entryTimeS));
  }

  it('asks for a rep on the other side', async () => {
    await openRep(turn, createTurnTrace(3));
    expect(await screen.findByText(/^Needs a rep on the other side/)).toBeOnTheScreen();
  });

  it('compares its phases with the other side', async () => {
    const { createRep } = await openRep({ ...turn, bodySide: 'right' }, createTurnTrace(5));
    await createRep(turn, createTurnTrace(4));
    expect(
      await screen.findByLabelText('Entry peak speed (m/s): Left 3.93, Right 3.14, Gap 20%'),
    ).toBeOnTheScreen();
  });
});

it("shows a strength set's speed loss", async () => {
  const legs = [1, 1.25].flatMap((timeS) => [createLegTrace(0.6, timeS), createLegTrace(-0.6, 1)]);
  await openRep({ category: 'strength' }, concatTraces(...legs));
  expect(await screen.findByText(/^(19|20) %$/)).toBeOnTheScreen();
});

it("overlays another athlete's rep", async () => {
  const { jonas, createRep } = await openRep();
  await createRep({ athleteId: jonas.id, peakSpeedMs: 8.12 });
  await pressButton('Compare');
  await pressButton('Athlete: Amara Okafor');
  await pressButton(/Jonas Lind/);
  await pressButton(/8\.12/);
  expect(await screen.findByText('Dashed: 8.12 m/s by Jonas Lind')).toBeOnTheScreen();
});

it('keeps the overlay when the tablet is rotated', async () => {
  const { createRep } = await openRep();
  await createRep({ peakSpeedMs: 8.12 });
  await pressButton('Compare');
  await pressButton(/8\.12/);
  await applyChange(() => setWindowSize('portrait-tablet'));
  expect(screen.getByText(/^Dashed: 8\.12/)).toBeOnTheScreen();
});

it("charts the trend of the athlete's fastest rep in each session", async () => {
  const { createRep } = await openRep({ peakSpeedMs: 7.5, peakPowerW: 500 });
  await createRep({ sessionId: 'later', peakSpeedMs: 7.8, peakPowerW: 550 });
  await createRep({ sessionId: 'later', peakSpeedMs: 7, peakPowerW: 400 });
  await pressButton('Trend');
  await pressControl('radio', 'Power');
  expect(await screen.findByLabelText(/Peak power: from 500 W to 550 W/)).toBeOnTheScreen();
});

it('says so when the rep is deleted while it is open', async () => {
  const { app, amara } = await openRep();
  await applyChange(() => app.repositories.athletes.deleteAthlete(amara.id));
  expect(await screen.findByText('This rep was deleted')).toBeOnTheScreen();
});

describe('a correction', () => {
  async function moveRepToJonas() {
    await pressButton('Correct rep');
    await pressButton(/^Move to another athlete/);
    await pressButton(/Jonas Lind/);
  }

  it('moves the rep to another athlete, with their body mass', async () => {
    const { jonas, readRep } = await openRep();
    await moveRepToJonas();
    expect(await readRep()).toMatchObject({ athleteId: jonas.id, bodyMassKg: 79 });
  });

  it('restores the recorded body mass when a move is undone', async () => {
    const { amara, readRep } = await openRep({ bodyMassKg: 61 });
    await moveRepToJonas();
    await pressButton('Undo');
    expect(await readRep()).toMatchObject({ athleteId: amara.id, bodyMassKg: 61 });
  });

  it('takes the all-time best from a discarded rep', async () => {
    await openRep();
    await pressButton('Correct rep');
    await pressButton(/^Discard rep/);
    expect(await screen.findByText('Discarded')).toBeOnTheScreen();
    expect(screen.queryByText('All-time best')).toBeNull();
  });

  it('undoes a discard', async () => {
    const { readRep } = await openRep();
    await pressButton('Correct rep');
    await pressButton(/^Discard rep/);
    await pressButton('Undo');
    expect(await readRep()).toMatchObject({ status: 'valid' });
  });

  it('restores a discarded rep', async () => {
    const { readRep } = await openRep({ status: 'discarded' });
    await pressButton('Correct rep');
    await pressButton(/^Restore rep/);
    expect(await readRep()).toMatchObject({ status: 'valid' });
  });

  it('refuses to restore a rep of 9 samples', async () => {
    const { readRep } = await openRep({ status: 'discarded' }, createSprintTrace().slice(0, 9));
    await pressButton('Correct rep');
    await pressButton(/^Restore rep/);
    expect(await screen.findByText('This rep can’t be restored')).toBeOnTheScreen();
    expect(await readRep()).toMatchObject({ status: 'discarded' });
  });
});
