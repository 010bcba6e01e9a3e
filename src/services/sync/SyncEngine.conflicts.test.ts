import { millisecondsInDay } from 'date-fns/constants';
import { buildExercise, buildProfile, buildTarget } from '@tests/support/factories';
import { setUpSync, setUpTwoTablets, syncInOrder } from '@tests/support/sync';

async function listAthleteNames(...tablets) {
  const athletes = await Promise.all(tablets.map((tablet) => tablet.listRecords('athlete')));
  return athletes.flat().map(({ name }) => name);
}

describe('two edits of one record', () => {
  it('keep the newer one, although it is pushed first', async () => {
    const { clock, tablet, offlineTablet, athlete } = await setUpTwoTablets();
    await offlineTablet.renameAthlete(athlete.id, 'Older');
    await clock.advanceTime(500);
    await tablet.renameAthlete(athlete.id, 'Newer');
    await syncInOrder(tablet, offlineTablet, tablet);
    expect(await listAthleteNames(tablet, offlineTablet)).toEqual(['Newer', 'Newer']);
  });

  it('keep the copy on the server when they tie', async () => {
    const { tablet, offlineTablet, athlete } = await setUpTwoTablets();
    await offlineTablet.renameAthlete(athlete.id, 'Second');
    await tablet.renameAthlete(athlete.id, 'First');
    await syncInOrder(tablet, offlineTablet, tablet);
    expect(await listAthleteNames(tablet, offlineTablet)).toEqual(['First', 'First']);
  });

  it('keep the newer one, although the other tablet has a fast clock', async () => {
    const { clock, tablet, offlineTablet, athlete } = await setUpTwoTablets();
    tablet.clockSkewMillis = millisecondsInDay;
    await tablet.sync.syncNow();
    await tablet.renameAthlete(athlete.id, 'Older');
    await clock.advanceTime(500);
    await offlineTablet.renameAthlete(athlete.id, 'Newer');
    await syncInOrder(tablet, offlineTablet, tablet);
    expect(await listAthleteNames(tablet, offlineTablet)).toEqual(['Newer', 'Newer']);
  });

  it('keep a local one that was made while the older one was being pulled', async () => {
    const { clock, tablet, offlineTablet, athlete } = await setUpTwoTablets();
    await tablet.renameAthlete(athlete.id, 'Older');
    await clock.advanceTime(1500);
    offlineTablet.network.runBeforeNextResponse('/sync/pull', () =>
      offlineTablet.renameAthlete(athlete.id, 'Newer'),
    );
    await syncInOrder(offlineTablet, offlineTablet, tablet);
    expect(await listAthleteNames(tablet, offlineTablet)).toEqual(['Newer', 'Newer']);
  });
});

it('stores one target when two tablets set it', async () => {
  const { tablet, offlineTablet, listServerRecords } = await setUpTwoTablets();
  const target = buildTarget({ targetLoadKg: 10 });
  await tablet.repositories.targets.saveTarget(target);
  await offlineTablet.repositories.targets.saveTarget({ ...target, targetLoadKg: 12 });
  await syncInOrder(tablet, offlineTablet);
  expect(listServerRecords('target')).toHaveLength(1);
});

it('keeps the reps of a deleted exercise', async () => {
  const { tablet, addTablet } = await setUpSync();
  const exercise = await tablet.repositories.exercises.createExercise(buildExercise());
  const rep = await tablet.createRep({ exerciseId: exercise.id });
  await tablet.repositories.exercises.deleteExercise(exercise.id);
  await tablet.sync.syncNow();
  expect(await (await addTablet()).listRecords('rep')).toEqual([rep]);
});

describe('deleting an athlete', () => {
  it('outranks a later rename on another tablet', async () => {
    const { clock, tablet, offlineTablet, athlete } = await setUpTwoTablets();
    await tablet.repositories.athletes.deleteAthlete(athlete.id);
    await clock.advanceTime(500);
    await offlineTablet.renameAthlete(athlete.id, 'Renamed');
    await syncInOrder(tablet, offlineTablet, tablet);
    expect(await listAthleteNames(tablet, offlineTablet)).toEqual([]);
  });

  it('outranks an edit that is being pulled', async () => {
    const { tablet, offlineTablet, athlete } = await setUpTwoTablets();
    await tablet.renameAthlete(athlete.id, 'Renamed');
    offlineTablet.network.runBeforeNextResponse('/sync/pull', async () => {
      await offlineTablet.repositories.athletes.deleteAthlete(athlete.id);
      offlineTablet.network.setConnected(false);
    });
    await syncInOrder(tablet, offlineTablet);
    expect(await listAthleteNames(offlineTablet)).toEqual([]);
  });

  it.each(['rep', 'profile', 'target'] as const)('removes their %s everywhere', async (entity) => {
    const { tablet, offlineTablet, athlete, listServerRecords } = await setUpTwoTablets();
    const owner = { athleteId: athlete.id };
    await tablet.createRep(owner);
    await tablet.repositories.profiles.createProfiles([buildProfile(owner)]);
    await tablet.repositories.targets.saveTarget(buildTarget(owner));
    await syncInOrder(tablet, offlineTablet);
    expect(await offlineTablet.listRecords(entity)).toHaveLength(1);

    await tablet.repositories.athletes.deleteAthlete(athlete.id);
    await syncInOrder(tablet, offlineTablet);
    expect(listServerRecords(entity)).toEqual([]);
    expect(await offlineTablet.listRecords(entity)).toEqual([]);
  });

  it('keeps their queued reps from being uploaded', async () => {
    const { tablet, athlete } = await setUpTwoTablets();
    await tablet.createRep({ athleteId: athlete.id });
    await tablet.repositories.athletes.deleteAthlete(athlete.id);
    await tablet.sync.syncNow();
    expect(tablet.network.listRequests('/sync/push').at(-1).body).not.toContain('samples');
  });

  it('removes a late rep from its tablet as soon as it is pushed', async () => {
    const { tablet, offlineTablet, athlete, listServerRecords } = await setUpTwoTablets();
    await tablet.repositories.athletes.deleteAthlete(athlete.id);
    await offlineTablet.createRep({ athleteId: athlete.id });
    // Under load nothing is pulled, so only the push's outcome can remove the rep.
    offlineTablet.isUnderLoad.setValue(true);
    await syncInOrder(tablet, offlineTablet);
    expect(listServerRecords('rep')).toEqual([]);
    expect(await offlineTablet.listRecords('rep')).toEqual([]);
  });

  it('spares a rep that was moved away first, across batches and pages', async () => {
    const { tablet, offlineTablet, athlete } = await setUpTwoTablets();
    const samples = new Uint8Array(512 * 1024);
    const { id } = await tablet.createRep({ athleteId: athlete.id, samples });
    await syncInOrder(tablet, offlineTablet);
    offlineTablet.network.setConnected(false);

    await tablet.repositories.reps.moveRep(id, await tablet.createAthlete());
    await tablet.repositories.athletes.deleteAthlete(athlete.id);
    await tablet.repositories.reps.setRepStatus(id, 'discarded');
    await tablet.sync.syncNow();
    const expected = await tablet.repositories.reps.setRepStatus(id, 'valid');
    await syncInOrder(tablet, offlineTablet);
    expect(await offlineTablet.listRecords('rep')).toEqual([expected]);
  });

  it('leaves no rep on the server whose move away lost to a queued edit', async () => {
    const { clock, tablet, offlineTablet, athlete } = await setUpTwoTablets();
    const { id } = await tablet.createRep({ athleteId: athlete.id });
    await syncInOrder(tablet, offlineTablet);
    offlineTablet.network.setConnected(false);
    await tablet.repositories.reps.moveRep(id, await tablet.createAthlete());
    await clock.advanceTime(1500);

    offlineTablet.network.runBeforeNextResponse('/sync/pull', async () => {
      await offlineTablet.repositories.reps.setRepStatus(id, 'discarded');
      offlineTablet.network.setConnected(false);
    });
    await syncInOrder(offlineTablet);
    await offlineTablet.repositories.athletes.deleteAthlete(athlete.id);
    await syncInOrder(offlineTablet, tablet);
    expect(await offlineTablet.listRecords('rep')).toEqual(await tablet.listRecords('rep'));
  });
});
