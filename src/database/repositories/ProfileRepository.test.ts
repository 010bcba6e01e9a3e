import { createReps, getIds, openTestDatabase } from '@tests/support/database';
import { buildProfile } from '@tests/support/factories';

let repositories;
beforeEach(async () => {
  ({ repositories } = await openTestDatabase());
});

it('returns the newest profile of each requested athlete', async () => {
  await repositories.profiles.createProfiles([
    buildProfile({ id: 'amara-new', athleteId: 'amara' }),
    buildProfile({ id: 'amara-old', athleteId: 'amara', createdAt: '2026-12-01T10:00:00.000Z' }),
    buildProfile({ id: 'jonas-new', athleteId: 'jonas' }),
    buildProfile({ athleteId: 'ines' }),
  ]);
  const profiles = await repositories.profiles.listLatestProfiles(['amara', 'jonas', 'mei']);
  expect(getIds(profiles).sort()).toEqual(['amara-new', 'jonas-new']);
});

it('saves a squad’s profiles without the one of a deleted athlete', async () => {
  await repositories.athletes.deleteAthlete('jonas');
  await repositories.profiles.createProfiles(
    ['amara', 'jonas'].map((athleteId) => buildProfile({ athleteId })),
  );
  expect(await repositories.profiles.listLatestProfiles(['amara', 'jonas'])).toMatchObject([
    { athleteId: 'amara' },
  ]);
});

describe('hasCorrectedRep', () => {
  const profile = buildProfile({ athleteId: 'amara' });
  const { repId } = profile.points[0];

  beforeEach(async () => {
    await repositories.profiles.createProfiles([profile]);
    await createReps(repositories, { athleteId: 'amara' }, [
      { id: repId },
      { status: 'discarded' },
    ]);
  });

  async function readFlag() {
    return (await repositories.profiles.listProfiles('amara'))[0].hasCorrectedRep;
  }

  it('is false while the reps are unchanged or not yet pulled', async () => {
    expect(await readFlag()).toBe(false);
  });

  it('is true after a rep is discarded', async () => {
    await repositories.reps.setRepStatus(repId, 'discarded');
    expect(await readFlag()).toBe(true);
  });

  it('is true after a rep is moved to another athlete', async () => {
    await repositories.reps.moveRep(repId, { id: 'jonas', bodyMassKg: 79 });
    expect(await readFlag()).toBe(true);
  });
});
