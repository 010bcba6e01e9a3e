import { screen } from '@testing-library/react-native';
import { buildAthlete } from '@tests/support/factories';
import { renderApp } from '@tests/support/renderApp';
import { applyChange, fillField, pressButton, pressControl } from '@tests/support/userActions';

async function renderImport() {
  const app = await renderApp();
  await pressButton('Import a roster');
  return app;
}

async function previewCells(text: string) {
  await fillField('Pasted cells', text);
  await pressButton('Preview');
}

test('imports a file and returns to the athletes', async () => {
  const app = await renderImport();
  app.files.setPickedFile('squad.csv', '\uFEFFName;Weight (kg)\r\nZoë Núñez;64,5\r\nJo Lind;79');

  await pressButton('Choose a file');
  await pressButton('Import 2 athletes');

  expect(await screen.findByLabelText('Search athletes')).toBeVisible();
  expect(await app.repositories.athletes.listAthletes()).toMatchObject([
    { name: 'Jo Lind', bodyMassKg: 79 },
    { name: 'Zoë Núñez', bodyMassKg: 64.5 },
  ]);
});

test('lists an invalid row and offers to import the others', async () => {
  await renderImport();

  await previewCells('Name\tWeight\nJo\theavy\nMei\t54');

  expect(screen.getByText('Row 2 will be skipped')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 1 athlete' })).toBeEnabled();
});

test('returns from the preview to the pasted cells with Back', async () => {
  await renderImport();
  await previewCells('Name\nJo');

  await pressButton('Back');

  expect(screen.getByLabelText('Pasted cells')).toHaveDisplayValue('Name\nJo');
});

test('leaves a stored athlete unselected', async () => {
  const app = await renderImport();
  await applyChange(() => app.repositories.athletes.createAthlete(buildAthlete({ name: 'Jo' })));

  await previewCells('Name\nJO\nMei');

  expect(screen.getByRole('checkbox', { name: /Already in Towline/ })).not.toBeChecked();
});

test('imports a namesake whom the coach selects', async () => {
  const app = await renderImport();
  await previewCells('Name\nJo\nJo');

  await pressControl('checkbox', /Same name as row 2/);
  await pressButton('Import 2 athletes');

  expect(await app.repositories.athletes.listAthletes()).toHaveLength(2);
});

test('reads an unlabelled weight as pounds for a coach who works in pounds', async () => {
  const app = await renderApp();
  await applyChange(() => app.services.preferences.updatePreferences({ massUnit: 'lb' }));
  await pressButton('Import a roster');

  await previewCells('Name\tWeight\nJo\t176');

  expect(screen.getByText('176 lb')).toBeVisible();
});

test('reads unlabelled weights again in the unit that the coach selects', async () => {
  await renderImport();
  await previewCells('Name\tWeight\nJo\t176');

  await pressControl('radio', 'Pounds');

  expect(screen.getByText('79.8 kg')).toBeVisible();
});

test.each([
  ['Windows-1252', Buffer.from('Name\nZoë', 'latin1'), /Save it as “CSV UTF-8”/],
  ['oversized', new Uint8Array(2 * 1024 * 1024 + 1), /larger than 2 MB/],
])('names the cause for a file that is %s', async (_, bytes, expectedMessage) => {
  const app = await renderImport();
  app.files.setPickedFile('squad.csv', bytes);

  await pressButton('Choose a file');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('keeps the preview when the import fails', async () => {
  const app = await renderImport();
  jest.spyOn(app.repositories.athletes, 'importAthletes').mockRejectedValue(new Error('I/O'));
  await previewCells('Name\nJo');

  await pressButton('Import 1 athlete');

  expect(await screen.findByText(/Nobody was added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 athlete' })).toBeEnabled();
});
