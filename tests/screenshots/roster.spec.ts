import type { Page } from '@playwright/test';
import { getText, pressButton, signIn, test } from '@tests/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const ROSTER = `Winter squad
Name;Weight;Date of birth;Group;Shirt
Amara Okafor;64,5;14/03/2010;Sprint group;7
Inês Duarte;59;02/11/2004;Sprint group;12
Jonas Lind;heavy;25/01/2001;Jumps;3
Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smythe;71;08/07/1999;Jumps;9
Mei Tanaka;;19/09/2003;Sprint group;4
Amara Okafor;64,5;14/03/2010;Sprint group;7
Théo Baptiste;84;30/05/2002;Jumps;21`;

async function chooseFile(page: Page, encoding: BufferEncoding) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: 'squad.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER, encoding) };
  await (await chooser).setFiles(file);
}

test('roster import', async ({ page, coach }) => {
  await signIn(page, coach);
  await pressButton(page, 'Import a roster');
  await captureScreen(page, 'roster-import');

  await chooseFile(page, 'latin1');
  await getText(page, 'Couldn’t read squad.csv').waitFor();
  await captureScreen(page, 'roster-unreadable');

  await chooseFile(page, 'utf8');
  await getText(page, 'Check the roster').waitFor();
  await captureScreen(page, 'roster-preview');
});
