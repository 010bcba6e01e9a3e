import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { addDraftName, createAthleteFormSchema, createAthleteFormValues } from './athleteForm';

const units = createUnits(METRIC_PREFERENCES);

function parseForm(values) {
  return createAthleteFormSchema(units, 2027).safeParse({
    ...createAthleteFormValues(undefined, units),
    name: 'Amara',
    ...values,
  });
}

it('requires only a name', () => {
  expect(parseForm({}).data).toMatchObject({
    name: 'Amara',
    bodyMassKg: null,
    heightCm: null,
    birthYear: null,
  });
});

it.each(['2028', '09'])('rejects the birth year %s in 2027', (birthYear) => {
  expect(parseForm({ birthYear }).error.issues).toMatchObject([
    { path: ['birthYear'], message: 'Enter a whole number from 1900 to 2027.' },
  ]);
});

describe('addDraftName', () => {
  const tags = [{ kind: 'tag', id: 'u18', name: 'U18' }];
  const selection = { ids: [], newNames: ['Relay'], draftName: '' };

  it('selects an existing collection that differs only in case', () => {
    expect(addDraftName({ ...selection, draftName: 'u18 ' }, tags)).toEqual({
      ...selection,
      ids: ['u18'],
    });
  });

  it('adds an unknown name', () => {
    expect(addDraftName({ ...selection, draftName: ' Senior' }, tags).newNames).toEqual([
      'Relay',
      'Senior',
    ]);
  });

  it.each([' ', 'RELAY'])('adds nothing for the blank or repeated name "%s"', (draftName) => {
    expect(addDraftName({ ...selection, draftName }, tags)).toEqual(selection);
  });
});
