import { defineConfig } from '@playwright/test';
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
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'turn', testDir: 'e2e/turn' },
    { name: 'screens-en', testDir: 'e2e/screens' },
    { name: 'screens-fr-200', testDir: 'e2e/screens', use: { language: 'fr', fontScale: 200 } },
  ],
});
