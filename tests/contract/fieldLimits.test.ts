import * as fc from 'fast-check';
import { FIELD_LIMITS, MAX_NAME_LENGTH } from '@/domain/fieldLimits';
import { createNumberSchema, nameSchema } from '@/domain/fieldSchemas';
import { MAX_SAMPLE_COUNT } from '@/domain/samples';
import { validatePushItem } from '@dev/api/requestValidation';
import {
  buildAthlete,
  buildExercise,
  buildGroup,
  buildSession,
  buildTag,
  buildTarget,
} from '@tests/support/factories';
import { setUpSync } from '@tests/support/sync';
import { buildRepUpsert, buildUpsert, editUpsert } from './ContractClient';

const FORM_UPSERTS = [
  buildUpsert('athlete', buildAthlete()),
  buildUpsert('exercise', buildExercise()),
  buildUpsert('target', buildTarget()),
];

/** Returns why server/openapi.json does not allow `upsert` with `changes`, or null. */
function findViolation(upsert, changes) {
  return validatePushItem(editUpsert(upsert, changes)).detail ?? null;
}

it.each(Object.entries(FIELD_LIMITS))('allows %s in the range %j', (field, { min, max }) => {
  const upsert = FORM_UPSERTS.find(({ payload }) => field in payload);
  expect(findViolation(upsert, { [field]: min })).toBeNull();
  expect(findViolation(upsert, { [field]: max })).toBeNull();
});

it.each(['min', 'max'])('allows a rep that copies the %s of each form field', (limit) => {
  const changes = {
    bodyMassKg: FIELD_LIMITS.bodyMassKg[limit],
    exerciseDistanceM: FIELD_LIMITS.distanceM[limit],
    loadKg: FIELD_LIMITS.targetLoadKg[limit],
  };
  expect(findViolation(buildRepUpsert(), changes)).toBeNull();
});

it('allows the longest recording', () => {
  const samples = Buffer.alloc(MAX_SAMPLE_COUNT * 8).toString('base64');
  expect(findViolation(buildRepUpsert(), { samples })).toBeNull();
});

it.each([
  ['athlete', 'name', buildAthlete()],
  ['group', 'name', buildGroup()],
  ['tag', 'label', buildTag()],
  ['exercise', 'name', buildExercise()],
  ['session', 'name', buildSession()],
  ['rep', 'exerciseName', buildRepUpsert().payload],
])('allows the longest %s %s', (entity, field, payload) => {
  const changes = { [field]: 'é'.repeat(MAX_NAME_LENGTH) };
  expect(findViolation(buildUpsert(entity, payload), changes)).toBeNull();
});

it('allows every name that a form accepts', () => {
  const names = fc
    .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }))
    .map((text) => nameSchema.safeParse(text).data)
    .filter(Boolean);
  const property = fc.property(names, (name) => {
    expect(findViolation(FORM_UPSERTS[0], { name })).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});

it('carries a typed "65,5" to another tablet as 65.5', async () => {
  const { tablet, addTablet } = await setUpSync();
  const bodyMassKg = createNumberSchema({ range: FIELD_LIMITS.bodyMassKg }).parse('65,5');
  await tablet.createAthlete({ bodyMassKg });
  await tablet.sync.syncNow();
  expect(await (await addTablet()).listRecords('athlete')).toMatchObject([{ bodyMassKg: 65.5 }]);
});
