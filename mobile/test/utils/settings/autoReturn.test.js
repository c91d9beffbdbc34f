import { getAutoReturnTimeoutMs } from '../../../src/utils/settings/autoReturn';

test.each([
  ['an ordinary screen', {}, 30_000],
  ['a screen reader', { isScreenReaderEnabled: true }, 600_000],
  ['an editor on a family phone', { autoReturn: 'editor' }, null],
  ['an editor on the senior’s device', { autoReturn: 'editor', isSenior: true }, 600_000],
  ['an exempt screen on the senior’s device', { autoReturn: 'never', isSenior: true }, null],
])('the timeout for %s', (_, state, expectedTimeoutMs) => {
  expect(getAutoReturnTimeoutMs({ autoReturnSec: 30, ...state })).toBe(expectedTimeoutMs);
});
