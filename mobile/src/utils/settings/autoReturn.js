export const EXTENDED_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * Returns the idle time after which the app returns to Home, or null when it must stay.
 * autoReturn is the current route's exception: `editor`, `never` or undefined.
 */
export function getAutoReturnTimeoutMs({
  autoReturn,
  autoReturnSec,
  isSenior,
  isScreenReaderEnabled,
}) {
  if (autoReturn === 'never') return null;
  if (autoReturn === 'editor') return isSenior ? EXTENDED_IDLE_TIMEOUT_MS : null;
  // React Native reports a screen reader's presses, but not its focus moving through a screen.
  return isScreenReaderEnabled ? EXTENDED_IDLE_TIMEOUT_MS : autoReturnSec * 1000;
}
