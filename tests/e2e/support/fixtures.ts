import { execFileSync } from 'node:child_process';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createCoach, type Credentials } from '@tests/support/realServer';
import { getDatabaseUrl } from './environment';

interface Fixtures {
  databaseUrl: string;
  /** A new subscribed coach without data. */
  coach: Credentials;
  /** Console errors and warnings fail a test unless it adds their pattern to this list. */
  expectedConsolePatterns: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  databaseUrl: getDatabaseUrl(),
  coach: async ({ databaseUrl }, provideFixture) => provideFixture(await createCoach(databaseUrl)),
  expectedConsolePatterns: [
    async ({ page }, provideFixture) => {
      const messages: string[] = [];
      const expectedPatterns: RegExp[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provideFixture(expectedPatterns);
      expect(
        messages.filter((text) => !expectedPatterns.some((pattern) => pattern.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Locates the visible button whose accessible name is exactly `name`, or matches it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

/** Presses the frontmost button called `name`: a sheet or dialog comes last in the document. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().click();
}

/** Locates the first visible element whose text is exactly `text`, or matches it. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function openTab(
  page: Page,
  name: 'Athletes' | 'Sessions' | 'Exercises' | 'Machines',
) {
  await page.getByRole('tab', { name }).click();
}

export async function signIn(page: Page, { email, password }: Credentials) {
  await page.goto('/');
  // The first load of a run waits for Metro to build the bundle.
  await getButton(page, 'Sign in').waitFor({ timeout: 200_000 });
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Counts the rows of `tableName` that PostgreSQL holds for `coach`. */
export function countServerRows(coach: Credentials, tableName: string): number {
  const query = `select count(*) from ${tableName} join coaches on coaches.id = coach_id where email = %s`;
  const script =
    'import psycopg, sys; print(psycopg.connect(sys.argv[1]).execute(sys.argv[2], sys.argv[3:]).fetchone()[0])';
  return Number(
    execFileSync('server/.venv/bin/python', ['-c', script, getDatabaseUrl(), query, coach.email]),
  );
}
