import { createRequire } from 'node:module';
import { test as baseTest, expect } from '@playwright/test';
import { launchDevice } from './device.js';
import { createHousehold } from './server.js';

// Playwright transpiles the app's modules to CommonJS, because mobile/ is not an ES module package.
const { createLocale } = createRequire(import.meta.url)('../../mobile/src/i18n');

export const test = baseTest.extend({
  language: ['en', { option: true }],
  fontScale: [100, { option: true }],

  /** translate(key, values) returns the app's text in the project's language. */
  translate: ({ language }, use) => use(createLocale(language).translate),

  createHousehold: ({ language, timezoneId: timeZone }, use) =>
    use((options) => createHousehold({ language, timeZone, ...options })),

  /** openDevice(options) calls launchDevice. An uncaught error in any page fails the test. */
  openDevice: async ({ browser, fontScale, language, timezoneId: timeZone }, use) => {
    const pages = [];
    const uncaughtErrors = [];
    await use(async (options = {}) => {
      const settings = { fontScale, ...options.settings };
      const page = await launchDevice(browser, { language, timeZone, ...options, settings });
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
