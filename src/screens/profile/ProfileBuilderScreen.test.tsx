import { fireEvent, screen } from '@testing-library/react-native';
import { AMARA, completeRun, JONAS, prepareClub, recordRep } from '@tests/support/liveSession';
import { recordRuns, renderProfileBuilder } from '@tests/support/profileBuilder';
import { renderApp } from '@tests/support/renderApp';
import { applyChange, pressButton, pressControl } from '@tests/support/userActions';

async function renderFittedProfile() {
  const builder = await renderProfileBuilder();
  await recordRuns(builder.app, [0, 9], [10, 8], [20, 7]);
  return builder;
}

async function renderSquadBuilder(machineIds = ['lane-1']) {
  const app = await renderApp();
  const { athletes } = await prepareClub(app, { athletes: [AMARA, JONAS], machineIds });
  await pressButton('More actions');
  await pressButton(/Profile 2 athletes/);
  const listProfiles = () =>
    app.repositories.profiles.listLatestProfiles(athletes.map(({ id }) => id));
  return { app, listProfiles };
}

describe('one athlete', () => {
  test('suggests a heavier load after a run', async () => {
    const { app } = await renderProfileBuilder();

    await recordRep(app, 'Amara');

    expect(screen.getByText('Next · 10.0 kg suggested')).toBeVisible();
  });

  test('connects a machine without leaving the screen', async () => {
    await renderProfileBuilder({ machineIds: [] });

    await pressButton('Find machines');
    await pressButton('Connect Lane 1');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Arm for Amara' })).toBeEnabled();
  });

  test('stops an armed machine when the coach leaves', async () => {
    const { app } = await renderProfileBuilder();
    await pressButton('Arm for Amara');

    await pressButton('Back');

    expect(app.simulator.getMachine('lane-1').state.getValue().activity).toBe('idle');
  });

  test('prescribes the load and speed of the selected decrement', async () => {
    await renderFittedProfile();

    await applyChange(() => fireEvent(screen.getByLabelText('Speed decrement'), 'valueChange', 20));

    expect(screen.getByText('18.0 kg')).toBeVisible();
    expect(screen.getByText('to run 7.20 m/s')).toBeVisible();
  });

  test('saves a repeated run instead of the original', async () => {
    const { app, athleteId } = await renderFittedProfile();

    await pressButton('Repeat run 2');
    await recordRep(app, 'Amara', { peakSpeedMs: 8.1 });
    await pressButton('Save profile');

    const [profile] = await app.repositories.profiles.listProfiles(athleteId);
    expect(profile?.points.filter(({ loadKg }) => loadKg === 10)).toMatchObject([
      { peakSpeedMs: 8.1 },
    ]);
  });

  test('keeps runs and exclusions across a restart', async () => {
    const { app } = await renderFittedProfile();
    await pressControl('checkbox', 'Use run 2');

    await app.restart();
    await pressButton('New profile');

    expect(await screen.findByRole('checkbox', { name: 'Use run 3' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Use run 2' })).not.toBeChecked();
  });

  test('warns about a rising line but allows saving it', async () => {
    const { app } = await renderProfileBuilder();

    await recordRuns(app, [0, 7], [10, 8], [20, 9]);

    expect(screen.getByText(/Speed does not fall as the load rises/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save profile' })).toBeEnabled();
  });

  test('stores one profile when Save is retried after a failure', async () => {
    const { app, athleteId } = await renderFittedProfile();
    jest.spyOn(app.repositories.sessions, 'updateSession').mockRejectedValueOnce(new Error('I/O'));
    await pressButton('Save profile');
    await screen.findByText('Couldn’t save. No run was lost.');

    await pressButton('Save profile');

    expect(await app.repositories.profiles.listProfiles(athleteId)).toHaveLength(1);
  });

  test('starts empty after a test is ended without saving', async () => {
    const { app } = await renderProfileBuilder();
    await recordRep(app, 'Amara');

    await pressButton('End without saving');
    await pressButton('End test');
    await pressButton('New profile');

    expect(await screen.findByText('0 of 3 loads')).toBeVisible();
  });
});

describe('a squad', () => {
  test('runs three rounds on two lanes with one tap per run and saves all profiles', async () => {
    const { app, listProfiles } = await renderSquadBuilder(['lane-1', 'lane-2']);

    for (let round = 0; round < 3; round++) {
      await pressButton('Arm for Amara');
      await pressButton('Arm for Jonas');
      await completeRun(app);
      await completeRun(app, { machineId: 'lane-2' });
    }
    await pressButton('Save 2 profiles');

    expect((await listProfiles()).map(({ points }) => points.length)).toEqual([3, 3]);
  });

  test('selects the athlete and load of a run that is repeated from the review', async () => {
    const { app } = await renderSquadBuilder();
    await recordRuns(app, [7, 8]);

    await pressControl('radio', 'Review profiles');
    await pressButton('Amara Okafor, 1 of 3 loads');
    await pressButton('Repeat run 1');
    await pressButton('Arm for Amara');

    expect(app.simulator.getMachine('lane-1').state.getValue().settings?.loadKg).toBe(7);
  });

  test('asks before saving while an athlete has too few loads', async () => {
    const { app, listProfiles } = await renderSquadBuilder(['lane-1', 'lane-2']);
    await recordRuns(app, [0, 9], [10, 8], [20, 7]);

    await pressButton('Save 1 profile');
    expect(screen.getByText('1 athlete with unfinished runs will get no profile.')).toBeVisible();
    await pressButton('Save and finish');

    expect(await listProfiles()).toHaveLength(1);
  });
});
