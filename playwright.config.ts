import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium.ts';

// Serves the web export in apps/mobile/dist, or in FDM_CONSOLE_DIR. `npm test` builds it first.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
