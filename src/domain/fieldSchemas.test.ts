import { FIELD_LIMITS } from './fieldLimits';
import { createNumberSchema, createOptionalNumberSchema, nameSchema } from './fieldSchemas';
import { createUnits, METRIC_PREFERENCES } from './units';

const range = FIELD_LIMITS.bodyMassKg;
const pounds = createUnits({ ...METRIC_PREFERENCES, massUnit: 'lb' }).bodyMass;

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

it('keeps the fraction after a decimal comma', () => {
  expect(createNumberSchema({ range }).parse('65,5')).toBe(65.5);
});

it('parses a blank optional field as null', () => {
  expect(createOptionalNumberSchema({ range }).parse(' ')).toBeNull();
});

it('rejects a blank required field', () => {
  expect(getErrorMessage(createNumberSchema({ range }), '')).toBe('Enter a number from 15 to 250.');
});

it('converts the typed unit to SI', () => {
  expect(createNumberSchema({ range, unit: pounds }).parse('176')).toBeCloseTo(79.83, 2);
});

it('states the range in the typed unit', () => {
  expect(getErrorMessage(createNumberSchema({ range, unit: pounds }), '20')).toBe(
    'Enter a number from 33.07 to 551.15 lb.',
  );
});

it('rejects a fraction in an integer field', () => {
  const schema = createNumberSchema({ range: FIELD_LIMITS.reps, isInteger: true });
  expect(getErrorMessage(schema, '2.5')).toBe('Enter a whole number from 1 to 100.');
});

it('rejects a name of only whitespace', () => {
  expect(getErrorMessage(nameSchema, ' \n')).toBe('Enter a name.');
});

it('rejects a name of 201 characters', () => {
  expect(getErrorMessage(nameSchema, 'a'.repeat(201))).toBe('Use at most 200 characters.');
});
