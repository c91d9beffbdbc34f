import { defineConfig } from '@playwright/test';
import { findMorningTimeZone, TORONTO_TIME_ZONE } from './e2e/support/timeZone.js';
import { buildChromiumLaunchOptions } from './scripts/chromium.mjs';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: buildChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    timezoneId: TORONTO_TIME_ZONE,
  },
  projects: [
    // The server runs on real time, so the zone is what keeps a journey away from midnight.
    { name: 'journeys', testDir: 'e2e/journeys', use: { timezoneId: findMorningTimeZone() } },
    { name: 'turn', testDir: 'e2e/turn' },
    { name: 'screens-en', testDir: 'e2e/screens' },
    { name: 'screens-fr-200', testDir: 'e2e/screens', use: { language: 'fr', fontScale: 200 } },
  ],
});
