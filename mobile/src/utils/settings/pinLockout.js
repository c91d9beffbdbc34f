export const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 5 * 60 * 1000;

export const NO_LOCKOUT = { failedAttemptCount: 0, lockedUntilMs: null };

export function countFailedAttempt(record, nowMs) {
  const failedAttemptCount = record.failedAttemptCount + 1;
  const isLocked = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return {
    ...record,
    failedAttemptCount,
    lockedUntilMs: isLocked ? nowMs + LOCKOUT_DURATION_MS : null,
  };
}

/** The result never exceeds LOCKOUT_DURATION_MS, however far the system clock was set back. */
export function computeRemainingLockoutMs(lockedUntilMs, nowMs) {
  return Math.min(Math.max(lockedUntilMs - nowMs, 0), LOCKOUT_DURATION_MS);
}
