import { buildAthlete } from '@tests/support/factories';
import {
  buildDeletion,
  buildRepUpsert,
  buildUpsert,
  type ContractContext,
  editUpsert,
} from './ContractClient';

const EARLIER_TIME = '2026-01-01T00:00:00.000Z';
const LATER_TIME = '2040-01-01T00:00:00.001Z';

function buildAthleteUpsert(overrides = {}) {
  return buildUpsert('athlete', buildAthlete(overrides));
}

export function definePushTests(context: ContractContext) {
  it('answers each item in order', async () => {
    const items = [buildRepUpsert(), buildAthleteUpsert()];
    const { body } = await context.client.sendPush(items);
    expect(body.results).toEqual(
      items.map(({ entityId }) => ({ entityId, status: 200, outcome: 'applied', detail: null })),
    );
  });

  it('applies a newer edit and keeps its timestamp', async () => {
    const athlete = buildAthleteUpsert();
    const edit = editUpsert(athlete, { name: 'Mei', updatedAt: LATER_TIME });
    await context.client.pushItems(athlete);
    expect(await context.client.pushItems(edit)).toEqual(['applied']);
    expect(await context.client.pullChanges()).toEqual([edit]);
  });

  it.each([
    ['an older edit', { name: 'Mei', updatedAt: EARLIER_TIME }],
    ['an edit with the same timestamp', { name: 'Mei' }],
  ])('supersedes %s and sends its own copy again', async (_description, changes) => {
    const athlete = buildAthleteUpsert();
    await context.client.pushItems(athlete);
    await context.client.pullChanges();
    expect(await context.client.pushItems(editUpsert(athlete, changes))).toEqual(['superseded']);
    expect(await context.client.pullChanges()).toEqual([athlete]);
  });

  it('changes nothing when a push is repeated', async () => {
    const items = [buildRepUpsert(), buildDeletion(buildAthleteUpsert())];
    await context.client.pushItems(...items);
    await context.client.pullChanges();
    expect(await context.client.pushItems(...items)).toEqual(['superseded', 'deleted']);
    expect(await context.client.pullChanges()).toEqual([]);
  });

  it('keeps the newer of two edits in one batch', async () => {
    const athlete = buildAthleteUpsert();
    const olderEdit = editUpsert(athlete, { name: 'Mei', updatedAt: EARLIER_TIME });
    expect(await context.client.pushItems(athlete, olderEdit)).toEqual(['applied', 'superseded']);
    expect(await context.client.pullChanges()).toEqual([athlete]);
  });

  it('keeps a tombstone for an id that it never saw, against any later edit', async () => {
    const athlete = buildAthleteUpsert({ updatedAt: LATER_TIME });
    await context.client.pushItems(buildDeletion(athlete));
    expect(await context.client.pushItems(athlete)).toEqual(['deleted']);
    expect(await context.client.pullChanges()).toEqual([buildDeletion(athlete)]);
  });

  it('deletes the reps of a deleted athlete', async () => {
    const athlete = buildAthleteUpsert();
    const rep = buildRepUpsert({ athleteId: athlete.entityId });
    await context.client.pushItems(athlete, rep);
    await context.client.pushItems(buildDeletion(athlete));
    expect(await context.client.pullChanges()).toEqual([athlete, rep].map(buildDeletion));
  });

  it('reports a late rep of a deleted athlete as deleted', async () => {
    const deletion = buildDeletion(buildAthleteUpsert());
    await context.client.pushItems(deletion);
    const rep = buildRepUpsert({ athleteId: deletion.entityId });
    expect(await context.client.pushItems(rep)).toEqual(['deleted']);
  });

  it('spares a rep that the same push moves away from a deleted athlete', async () => {
    const athlete = buildAthleteUpsert();
    const rep = buildRepUpsert({ athleteId: athlete.entityId });
    const move = editUpsert(rep, { athleteId: buildAthlete().id, updatedAt: LATER_TIME });
    await context.client.pushItems(athlete, rep);
    await context.client.pushItems(buildDeletion(athlete), move);
    expect(await context.client.pullChanges()).toContainEqual(move);
  });

  it('keeps the records of two coaches apart, even with the same id', async () => {
    const athlete = buildAthleteUpsert();
    await context.client.pushItems(athlete);
    await context.otherClient.pushItems(buildDeletion(athlete));
    expect(await context.client.pullChanges()).toEqual([athlete]);
    expect(await context.otherClient.pullChanges()).toEqual([buildDeletion(athlete)]);
  });

  it.each([
    ['a negative number', 'bodyMassKg', buildAthleteUpsert({ bodyMassKg: -1 })],
    ['201 characters', 'name', buildAthleteUpsert({ name: 'a'.repeat(201) })],
    ['a NUL', 'name', buildAthleteUpsert({ name: 'a\0' })],
    ['no date', 'updatedAt', buildAthleteUpsert({ updatedAt: 'yesterday' })],
    ['another id', 'entityId', { ...buildAthleteUpsert(), entityId: buildAthlete().id }],
    ['an unknown value', 'entity', { ...buildAthleteUpsert(), entity: 'machine' }],
    ['invalid base64', 'samples', buildRepUpsert({ samples: '%%%' })],
    ['a partial sample', 'samples', buildRepUpsert({ samples: 'AAAA' })],
  ])('rejects only the item with %s as %s', async (_description, field, item) => {
    const { body } = await context.client.sendPush([item, buildAthleteUpsert()]);
    const detail = expect.stringContaining(field);
    expect(body.results).toMatchObject([
      { entityId: item.entityId, status: 422, outcome: 'rejected', detail },
      { outcome: 'applied' },
    ]);
  });

  it('refuses 501 items', async () => {
    const items = Array.from({ length: 501 }, () => buildAthleteUpsert());
    const response = await context.client.sendPush(items);
    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
  });
}
