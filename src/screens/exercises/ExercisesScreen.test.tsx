import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import {
  applyChange,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '@tests/support/userActions';

async function renderLibrary(firstButtonName: 'Create exercise' | 'Add a starter set') {
  const app = await renderApp();
  await openTab('Exercises');
  await pressButton(firstButtonName);
  return async (name: string) =>
    (await app.repositories.exercises.listExercises()).find((exercise) => exercise.name === name);
}

async function selectOption(label: string, value: string) {
  // Only iOS has a row that expands the picker.
  const row = screen.queryByRole('button', { name: new RegExp(`^${label}, `) });
  if (row) await applyChange(() => fireEvent.press(row));
  await applyChange(() =>
    fireEvent(screen.UNSAFE_getAllByProps({ prompt: label })[0]!, 'valueChange', value),
  );
}

describe('the editor', () => {
  test('creates an isokinetic strength exercise', async () => {
    const findExercise = await renderLibrary('Create exercise');

    await fillField('Name', 'Leg press');
    await selectOption('Machine', 'strength');
    await selectOption('Mode', 'isokinetic');
    await fillField('Reps per set', '5');
    await fillField('Speed limit', '0,4');
    await pressButton('Save');

    expect(await findExercise('Leg press')).toMatchObject({
      category: 'strength',
      mode: 'isokinetic',
      reps: 5,
      maxSpeedMs: 0.4,
      distanceM: null,
    });
  });

  test('hides the fields that do not apply', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Machine', 'strength');

    expect(screen.queryByLabelText('Distance')).toBeNull();
    expect(screen.queryByLabelText('Speed limit')).toBeNull();
  });

  test('refuses an assisted sprint without a speed limit', async () => {
    const findExercise = await renderLibrary('Create exercise');

    await fillField('Name', 'Overspeed');
    await selectOption('Mode', 'assisted');
    await fillField('Load', '4');
    await pressButton('Save');

    expect(screen.getByText('Enter a number from 0.05 to 20 m/s.')).toBeVisible();
    expect(await findExercise('Overspeed')).toBeUndefined();
  });

  test('shows the load per machine and in total for synchro', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Loading method', 'fixedKg');
    await fillField('Load', '8');
    await pressControl('switch', /Synchro/);

    expect(screen.getByText('8.0 kg each, 16.0 kg total')).toBeVisible();
  });

  test('draws the variable load curve', async () => {
    await renderLibrary('Add a starter set');

    await pressButton(/^Heavy start 20 m,/);
    await fillField('Load change', '-1');

    expect(screen.getByLabelText('Load from 13.0 kg at rest to 3.0 kg at 10.00 m/s')).toBeVisible();
  });

  test('asks before discarding a changed picker', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Type', 'changeOfDirection');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('the library', () => {
  test('searches by mode', async () => {
    await renderLibrary('Add a starter set');

    await fillField('Search exercises', 'VARIABLE');

    expect(screen.getByText('Heavy start 20 m')).toBeVisible();
    expect(screen.queryByText('Heavy 15 m')).toBeNull();
  });

  test('says when no exercise matches', async () => {
    await renderLibrary('Add a starter set');

    await fillField('Search exercises', 'hurdles');

    expect(screen.getByText('No exercises match')).toBeVisible();
  });

  test('saves an edit', async () => {
    const findExercise = await renderLibrary('Add a starter set');

    await pressButton(/^Heavy 15 m,/);
    await fillField('Speed decrement', '60');
    await pressButton('Save');

    expect((await findExercise('Heavy 15 m'))?.presetValue).toBe(60);
  });

  test('duplicates an exercise and keeps the original', async () => {
    const findExercise = await renderLibrary('Add a starter set');

    await pressButton('Duplicate Heavy 15 m');
    await pressButton('Save');

    expect((await findExercise('Heavy 15 m copy'))?.loadingMethod).toBe('speedDecrement');
    expect(await findExercise('Heavy 15 m')).toBeDefined();
  });

  test('deletes an exercise after a confirmation', async () => {
    await renderLibrary('Add a starter set');

    await pressButton(/^Heavy 15 m,/);
    await pressButton('Delete');
    await pressButton('Delete exercise');

    expect(screen.queryByText('Heavy 15 m')).toBeNull();
  });
});
