import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';
import { APP_PORT, HOST } from './dev/emulatorEnv';

// `npm run test:e2e` starts the app and the emulators. Beside `npm run dev`, run `npx playwright test`.
export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 3,
  // A test that passes only on its retry is listed as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'app', teardown: 'indexes' },
    { name: 'indexes', testMatch: 'indexes.teardown.ts' },
  ],
  use: {
    baseURL: `http://${HOST}:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Without a GPU, Chromium emulates one, which costs more CPU than plain software compositing.
    launchOptions: getChromiumOptions('--disable-gpu'),
  },
});
