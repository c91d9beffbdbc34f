import { test as baseTest, expect } from './fixtures.js';
import { findMorningTimeZone } from './timeZone.js';

/** Its half-hour offset differs from the group's at every time of day. */
export const OTHER_TIME_ZONE = 'Asia/Kolkata';

/** The details of a test that also runs in the project screens-tablet-150. */
export const SENIOR_TAG = { tag: '@senior' };

/** Its last word is as long as a word that the audit requires to be unbroken. */
export const LONG_WORD_TITLE = 'Le déménagement Wilhelminagrethe';

// The longest delay, so that a slow run of captures does not return to Home.
const DEFAULT_SETTINGS = { autoReturnSec: 600 };
// Hides the Family tab's permission card, which has a capture of its own.
const DEFAULT_STAND_INS = { permissions: { statuses: { notifications: 'granted' } } };

/** The fixtures of fixtures.js, with the defaults that keep a screen still while it is captured. */
export const test = baseTest.extend({
  contextOptions: { reducedMotion: 'reduce' },
  // The server runs on real time, so the zone keeps a capture away from midnight and reminders.
  timezoneId: findMorningTimeZone(),

  openDevice: ({ openDevice }, use, testInfo) => {
    testInfo.slow();
    return use((options = {}) =>
      openDevice({
        ...options,
        settings: { ...DEFAULT_SETTINGS, ...options.settings },
        standIns: { ...DEFAULT_STAND_INS, ...options.standIns },
      }),
    );
  },
});

export { expect };
