import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import {
  changeSelection,
  createExerciseSchema,
  createFormValues,
  type ExerciseFormValues,
} from './exerciseForm';
import { DEFAULT_EXERCISE, STARTER_EXERCISES } from './exercisePresets';

const metricUnits = createUnits(METRIC_PREFERENCES);
const imperialUnits = createUnits({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });
const defaultValues = { ...createFormValues(DEFAULT_EXERCISE, metricUnits), name: 'Sprint' };

function parseForm(changes: Partial<ExerciseFormValues>, units = metricUnits) {
  return createExerciseSchema(DEFAULT_EXERCISE, units).safeParse({ ...defaultValues, ...changes });
}

function listInvalidFields(changes: Partial<ExerciseFormValues>) {
  return parseForm(changes).error?.issues.map(({ path }) => path[0]);
}

describe('changeSelection', () => {
  test('selects a strength mode with the strength machine', () => {
    expect(changeSelection(defaultValues, { machineType: 'strength' })).toMatchObject({
      category: 'strength',
      mode: 'isotonic',
    });
  });

  test('turns an assisted sprint toward the machine', () => {
    expect(changeSelection(defaultValues, { mode: 'assisted' }).direction).toBe('toward');
  });

  test('pairs the variable mode with variable loading', () => {
    expect(changeSelection(defaultValues, { mode: 'variable' }).loadingMethod).toBe('variable');
  });

  test('drops the speed decrement of a sprint that becomes assisted', () => {
    const values = { ...defaultValues, loadingMethod: 'speedDecrement' as const };

    expect(changeSelection(values, { mode: 'assisted' }).loadingMethod).toBe('fixedKg');
  });

  test('does not carry a resisting load over to assistance', () => {
    expect(changeSelection(defaultValues, { mode: 'assisted' }).presetValue).toBe('');
  });

  test('does not turn a percentage into kilograms', () => {
    expect(changeSelection(defaultValues, { loadingMethod: 'fixedKg' }).presetValue).toBe('');
  });
});

describe('createExerciseSchema', () => {
  test.each(STARTER_EXERCISES)('returns unedited "$name" exactly in imperial units', (exercise) => {
    const schema = createExerciseSchema(exercise, imperialUnits);

    expect(schema.parse(createFormValues(exercise, imperialUnits))).toEqual(exercise);
  });

  test('reads a decimal comma', () => {
    expect(parseForm({ presetValue: '12,5' }).data?.presetValue).toBe(12.5);
  });

  test('converts a gain in pounds per mph', () => {
    const changes = {
      mode: 'variable',
      variableGainKgPerMps: '-2',
      thresholdSpeedMs: '9',
    } as const;

    expect(parseForm(changes, imperialUnits).data?.variableGainKgPerMps).toBeCloseTo(-2.029, 3);
  });

  test('stores null for a field that does not apply', () => {
    expect(parseForm({ maxSpeedMs: '0.5' }).data?.maxSpeedMs).toBeNull();
  });

  test('requires a speed limit for assistance', () => {
    expect(listInvalidFields({ mode: 'assisted' })).toEqual(['maxSpeedMs']);
  });

  test('rejects a decrement above 90%', () => {
    expect(listInvalidFields({ loadingMethod: 'speedDecrement', presetValue: '91' })).toEqual([
      'presetValue',
    ]);
  });

  test('reports every invalid field at once', () => {
    expect(listInvalidFields({ name: ' ', distanceM: '' })).toEqual(['distanceM', 'name']);
  });
});
