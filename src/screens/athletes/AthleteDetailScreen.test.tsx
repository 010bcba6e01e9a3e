import { screen } from '@testing-library/react-native';
import { renderAthletes } from '@tests/support/athletes';
import { createReps } from '@tests/support/database';
import {
  buildAthlete,
  buildExercise,
  buildProfile,
  buildSession,
  buildTarget,
} from '@tests/support/factories';
import { setWindowSize } from '@tests/support/setWindowSize';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

const AMARA = buildAthlete();
const EXERCISE = buildExercise();
const SESSION = buildSession({ athleteIds: [AMARA.id], exerciseIds: [EXERCISE.id] });
const PROFILE = buildProfile({ athleteId: AMARA.id, createdAt: '2027-01-04T10:00:00.000Z' });
const PAIR = { athleteId: AMARA.id, exerciseId: EXERCISE.id };

let app;
beforeEach(async () => {
  setWindowSize('phone');
  app = await renderAthletes([AMARA], async ({ exercises, profiles, sessions }) => {
    await exercises.createExercise(EXERCISE);
    await sessions.createSession(SESSION);
    await profiles.createProfiles([PROFILE]);
  });
  await pressButton(/Amara Okafor/);
});

function recordReps(overridesList) {
  return applyChange(() =>
    createReps(app.repositories, { ...PAIR, sessionId: SESSION.id }, overridesList),
  );
}

describe('the detail', () => {
  it('shows v0, L0 and the 50% load of the latest profile', () => {
    for (const text of ['9.00 m/s', '90.0 kg', '45.0 kg'])
      expect(screen.getByText(text)).toBeVisible();
  });

  it('shows the change of v0 since the first profile', async () => {
    await applyChange(() =>
      app.repositories.profiles.createProfiles([buildProfile({ athleteId: AMARA.id, v0: 9.45 })]),
    );
    expect(screen.getByText('v0 +5.0%')).toBeVisible();
  });

  it('shows the all-time best with its mode and load', async () => {
    await recordReps([{ peakSpeedMs: 7.2 }, { peakSpeedMs: 7.84, loadKg: 6.5 }]);
    const bestRow = screen.getByRole('button', { name: 'Resisted 30 m' });
    expect(bestRow).toHaveTextContent(/Resisted · 6.5 kg.*7.84 m\/s/);
  });

  it('flags a profile whose run was discarded', async () => {
    await recordReps([{ id: PROFILE.points[0].repId, status: 'discarded' }]);
    expect(screen.getByText('A run in the latest profile was corrected')).toBeVisible();
  });

  it('suggests a new profile after five sprints that are slower than it predicts', async () => {
    await recordReps(Array(5).fill({ loadKg: 10, peakSpeedMs: 7 }));
    expect(screen.getByText('Time for a new profile')).toBeVisible();
  });

  it.each([
    ['PDF report', /\.pdf$/],
    ['Results as CSV', /\.csv$/],
  ])('shares a file from "%s"', async (title, fileNamePattern) => {
    await recordReps([{}]);
    await pressButton(new RegExp(title));
    expect(app.files.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(fileNamePattern),
        content: expect.stringContaining('Amara Okafor'),
      },
    ]);
  });

  it('reports that the athlete was deleted while it was open', async () => {
    await applyChange(() => app.repositories.athletes.deleteAthlete(AMARA.id));
    expect(screen.getByText('This athlete was deleted')).toBeVisible();
  });
});

describe('the targets editor', () => {
  async function openTargetForm() {
    await pressButton('Targets');
    await pressButton(/Resisted 30 m/);
  }

  it('previews the load of a typed target speed', async () => {
    await openTargetForm();
    await fillField('Target speed', '7,7');
    expect(screen.getByText('13.0 kg')).toBeVisible();
  });

  it('explains a target speed above v0 instead of showing a load', async () => {
    await openTargetForm();
    await fillField('Target speed', '9.5');
    expect(screen.getByText(/above their max speed of 9.00 m\/s/)).toBeVisible();
  });

  it('saves only the value of the selected method', async () => {
    await openTargetForm();
    await fillField('Target speed', '7.7');
    await pressControl('radio', 'Decrement');
    await fillField('Target decrement', '50');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /Target 50% decrement/ })).toHaveTextContent(
      /45.0 kg/,
    );
  });

  it('keeps typed text when the window changes size class', async () => {
    await openTargetForm();
    await fillField('Target speed', '7.7');
    await applyChange(() => setWindowSize('tablet'));
    expect(screen.getByLabelText('Target speed')).toHaveDisplayValue('7.7');
  });

  it('does not round an unedited load through pounds', async () => {
    const { targets } = app.repositories;
    await applyChange(() => app.services.preferences.updatePreferences({ massUnit: 'lb' }));
    await applyChange(() => targets.saveTarget(buildTarget({ ...PAIR, targetLoadKg: 12 })));
    await openTargetForm();
    await fillField('Target speed', '7.7');
    await pressButton('Save');
    expect(await targets.listTargets([AMARA.id])).toMatchObject([
      { targetLoadKg: 12, targetSpeedMs: 7.7 },
    ]);
  });

  it('returns to the exercise’s preset when the target is deleted', async () => {
    await applyChange(() =>
      app.repositories.targets.saveTarget(buildTarget({ ...PAIR, targetLoadKg: 20 })),
    );
    await openTargetForm();
    await pressButton('Delete');
    await pressButton('Delete target');
    expect(screen.getByRole('button', { name: /10% of body weight/ })).toHaveTextContent(/8.0 kg/);
  });
});
