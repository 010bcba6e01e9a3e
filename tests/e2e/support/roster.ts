import type { Page } from '@playwright/test';
import { expect, fillField, getText, pressButton } from './fixtures';

/** Imports `rows` of "name,kilograms" from the empty Athletes tab. */
export async function importAthletes(page: Page, ...rows: string[]) {
  await pressButton(page, 'Import a roster');
  await fillField(page, 'Pasted cells', ['Name,Weight (kg)', ...rows].join('\n'));
  await pressButton(page, 'Preview');
  await pressButton(page, /^Import \d+ athlete/);
  await expect(getText(page, 'Check the roster')).toBeHidden();
}
