import type { Page } from '@playwright/test';
import { pushDemoData } from '@dev/demo/pushDemoData';
import { API_PORT } from '@tests/e2e/support/environment';
import { getButton, getText, signIn } from '@tests/e2e/support/fixtures';
import type { Credentials } from '@tests/support/realServer';

/** Fills the account of `coach` with the demo data, signs in and waits for the download. */
export async function signInToDemo(page: Page, coach: Credentials) {
  await pushDemoData({ apiUrl: `http://127.0.0.1:${API_PORT}`, ...coach });
  await signIn(page, coach);
  await getText(page, 'Amara Okafor').waitFor({ timeout: 120_000 });
  await getButton(page, 'Backup: Synced').waitFor({ timeout: 120_000 });
}
