import { format } from 'date-fns';

export const DEFAULT_QUIET_HOURS = { start: '22:00', end: '07:00' };

/**
 * Returns whether timeOfDay is in [start, end), which can span midnight. All three are HH:MM.
 * @param {{start: string, end: string}|null} quietHours
 */
export function isQuietTimeOfDay(quietHours, timeOfDay) {
  if (!quietHours) return false;
  const { start, end } = quietHours;
  const [hasStarted, hasEnded] = [timeOfDay >= start, timeOfDay >= end];
  return start <= end ? hasStarted && !hasEnded : hasStarted || !hasEnded;
}

/** date is a TZDate in the senior's zone. */
export function isWithinQuietHours(quietHours, date) {
  return isQuietTimeOfDay(quietHours, format(date, 'HH:mm'));
}
