import { defineConfig } from '@playwright/test';
import { findMorningTimeZone, TORONTO_TIME_ZONE } from './e2e/support/timeZone.js';
import { buildChromiumLaunchOptions } from './scripts/chromium.mjs';

const LATENCY_TEST_TITLE = /acceptance 9:/;

// The server runs on real time, so the zone is what keeps a journey away from midnight.
const journeyOptions = { testDir: 'e2e/journeys', use: { timezoneId: findMorningTimeZone() } };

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
    { ...journeyOptions, name: 'journeys', grepInvert: LATENCY_TEST_TITLE },
    // It runs last and alone, so that another test's CPU load is not part of the measured time.
    { ...journeyOptions, name: 'latency', grep: LATENCY_TEST_TITLE, dependencies: ['journeys'] },
    { name: 'turn', testDir: 'e2e/turn' },
    { name: 'screens-en', testDir: 'e2e/screens' },
    { name: 'screens-fr-200', testDir: 'e2e/screens', use: { language: 'fr', fontScale: 200 } },
    {
      name: 'screens-tablet-150',
      testDir: 'e2e/screens',
      grep: /@senior/,
      use: { fontScale: 150, seniorViewportNames: ['tablet', 'tabletPortrait'] },
    },
  ],
});
