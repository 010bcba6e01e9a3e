import { range } from 'es-toolkit';
import { getIds, listQueueRows, openTestDatabase } from '@tests/support/database';
import { buildAthlete, buildProfile } from '@tests/support/factories';

let database, repositories;
beforeEach(async () => {
  ({ database, repositories } = await openTestDatabase());
});

function buildImportedAthlete(overrides = {}) {
  return {
    name: 'Mei Tanaka',
    bodyMassKg: 54,
    heightCm: null,
    birthYear: null,
    groupNames: [],
    tagLabels: [],
    ...overrides,
  };
}

async function createAthletes(overridesList) {
  for (const overrides of overridesList)
    await repositories.athletes.createAthlete(buildAthlete(overrides));
}

it('sorts athletes regardless of case and accents', async () => {
  await createAthletes([{ name: 'Zoe' }, { name: 'Élan' }, { name: 'amara' }, { name: 'Finn' }]);
  const athletes = await repositories.athletes.listAthletes();
  expect(athletes.map(({ name }) => name)).toEqual(['amara', 'Élan', 'Finn', 'Zoe']);
});

it('lists each athlete with the v0 of their latest profile', async () => {
  await createAthletes([{ id: 'amara', name: 'Amara' }, { name: 'Jonas' }]);
  await repositories.profiles.createProfiles([
    buildProfile({ athleteId: 'amara', v0: 8.5, createdAt: '2027-01-02T10:00:00.000Z' }),
    buildProfile({ athleteId: 'amara', v0: 9, createdAt: '2027-01-01T10:00:00.000Z' }),
  ]);
  expect(await repositories.athletes.listAthletes()).toMatchObject([
    { latestV0: 8.5 },
    { latestV0: null },
  ]);
});

it('returns athletes in the order of the ids and skips dangling ids', async () => {
  await createAthletes([{ id: 'amara' }, { id: 'jonas' }]);
  expect(
    getIds(await repositories.athletes.listAthletesByIds(['jonas', 'unknown', 'amara'])),
  ).toEqual(['jonas', 'amara']);
});

it('stores SQL syntax in a name as text', async () => {
  const name = 'O\'Neil"); drop table athletes; --';
  await createAthletes([{ name }]);
  expect(await repositories.athletes.listAthletes()).toMatchObject([{ name }]);
});

it('imports and queues 5,000 athletes in one commit', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await repositories.athletes.importAthletes(range(5000).map(() => buildImportedAthlete()));
  expect(await listQueueRows(database)).toHaveLength(5000);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('stores nothing of an import that fails midway', async () => {
  const importedAthletes = range(500).map(() => buildImportedAthlete({ tagLabels: ['U18'] }));
  const onProgress = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Interrupted'));
  await expect(repositories.athletes.importAthletes(importedAthletes, onProgress)).rejects.toThrow(
    'Interrupted',
  );
  expect([await repositories.athletes.listAthletes(), await repositories.tags.listTags()]).toEqual([
    [],
    [],
  ]);
});

it('reuses a group whose name differs only in case and accents', async () => {
  await repositories.groups.createGroup({ id: 'elite', name: 'Élite' });
  await repositories.athletes.importAthletes([
    buildImportedAthlete({ groupNames: ['ELITE', 'elite'] }),
  ]);
  expect(await repositories.athletes.listAthletes()).toMatchObject([{ groupIds: ['elite'] }]);
});

it('creates one tag for a label that several imported athletes share', async () => {
  await repositories.athletes.importAthletes(
    ['U18', 'u18'].map((label) => buildImportedAthlete({ tagLabels: [label] })),
  );
  expect(await repositories.tags.listTags()).toMatchObject([{ label: 'U18' }]);
});

it('changes the members of one tag and keeps their other tags', async () => {
  await createAthletes([
    { id: 'amara', tagIds: ['relay'] },
    { id: 'jonas', tagIds: ['u18', 'relay'] },
  ]);
  await repositories.athletes.updateMembership({
    field: 'tagIds',
    id: 'u18',
    addedAthleteIds: ['amara'],
    removedAthleteIds: ['jonas'],
  });
  expect(await repositories.athletes.listAthletesByIds(['amara', 'jonas'])).toMatchObject([
    { tagIds: ['relay', 'u18'] },
    { tagIds: ['relay'] },
  ]);
});
