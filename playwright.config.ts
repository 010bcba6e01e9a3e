import { defineConfig } from '@playwright/test';
import { API_PORT, APP_PORT, findChromium } from './tests/e2e/support/environment';
import { WINDOW_SIZES } from './tests/support/windowSizes';

export default defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.ts',
  forbidOnly: true,
  // The simulator runs in real time, so parallel browsers would starve each other's machines.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: WINDOW_SIZES.tablet,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a graphics card, software compositing is much cheaper than an emulated GPU.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 900_000 },
  ],
  webServer: {
    command: `npx tsx scripts/copyPreviewAssets.ts && npx expo start dev --port ${APP_PORT}`,
    port: APP_PORT,
    timeout: 120_000,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
  },
});
