import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { buildExercise } from '@tests/support/factories';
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

async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label}, `));
    return pressControl('radio', optionLabel);
  }
  const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0]!;
  const items: ReactElement<{ label: string; value: string }>[] = picker.props.children;
  const item = items.find(({ props }) => props.label === optionLabel)!;
  await applyChange(() => fireEvent(picker, 'valueChange', item.props.value));
}

describe('the editor', () => {
  test('creates an isokinetic strength exercise', async () => {
    const findExercise = await renderLibrary('Create exercise');

    await fillField('Name', 'Leg press');
    await selectOption('Machine', 'Strength machine');
    await selectOption('Mode', 'Isokinetic');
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

    await selectOption('Machine', 'Strength machine');

    expect(screen.queryByLabelText('Distance')).toBeNull();
    expect(screen.queryByLabelText('Speed limit')).toBeNull();
  });

  test('refuses an assisted sprint without a speed limit', async () => {
    const findExercise = await renderLibrary('Create exercise');

    await fillField('Name', 'Overspeed');
    await selectOption('Mode', 'Assisted');
    await fillField('Load', '4');
    await pressButton('Save');

    expect(screen.getByText('Enter a number from 0.05 to 20 m/s.')).toBeVisible();
    expect(await findExercise('Overspeed')).toBeUndefined();
  });

  test('shows the load per machine and in total for synchro', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Loading method', 'Fixed load');
    await fillField('Load', '8');
    await pressControl('switch', /Synchro/);

    expect(screen.getByText('8.0 kg each, 16.0 kg total')).toBeVisible();
  });

  test('says that a synchro pair shares a decrement load', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Loading method', 'Speed decrement');

    expect(screen.getByText('Machines A and B share the load.')).toBeVisible();
  });

  test('turns resistance into assistance only after a confirmation', async () => {
    const findExercise = await renderLibrary('Add a starter set');
    await pressButton(/^Heavy 15 m,/);
    await selectOption('Mode', 'Assisted');
    await fillField('Load', '3');
    await fillField('Speed limit', '9');

    await pressButton('Save');
    expect((await findExercise('Heavy 15 m'))?.mode).toBe('resisted');
    await pressButton('Save and clear targets');

    expect((await findExercise('Heavy 15 m'))?.mode).toBe('assisted');
  });

  test('keeps a load that changed elsewhere during a rename', async () => {
    const { exercises } = (await renderApp()).repositories;
    const { id } = await applyChange(() => exercises.createExercise(buildExercise()));
    await openTab('Exercises');
    await pressButton(/^Resisted 30 m,/);
    await applyChange(() => exercises.updateExercise(id, { presetValue: 15 }));

    await fillField('Name', 'Sled');
    await pressButton('Save');

    expect(await exercises.listExercises()).toMatchObject([{ name: 'Sled', presetValue: 15 }]);
  });

  test('draws the variable load curve', async () => {
    await renderLibrary('Add a starter set');

    await pressButton(/^Heavy start 20 m,/);
    await fillField('Load change', '-1');

    expect(screen.getByLabelText('Load from 13.0 kg at rest to 3.0 kg at 10.00 m/s')).toBeVisible();
  });

  test('asks before discarding a changed picker', async () => {
    await renderLibrary('Create exercise');

    await selectOption('Type', 'Change of direction');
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
