import { spawnSync } from 'node:child_process';

export const APP_PORT = Number(process.env.E2E_PORT ?? 8181);
export const API_PORT = APP_PORT + 1;

export function findChromium(): string {
  const commandNames = ['chromium', 'chromium-browser', 'google-chrome'];
  const [pathMatch] = spawnSync('which', commandNames, { encoding: 'utf8' }).stdout.split('\n');
  const executablePath = process.env.CHROMIUM_PATH ?? pathMatch;
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** The URL of the temporary PostgreSQL database, which the global set-up exports. */
export function getDatabaseUrl(): string {
  return process.env.E2E_DATABASE_URL!;
}
