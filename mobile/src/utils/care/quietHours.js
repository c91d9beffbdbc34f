import { format } from 'date-fns';

export const DEFAULT_QUIET_HOURS = { start: '22:00', end: '07:00' };

/**
 * Returns whether the wall-clock time of date is in [start, end), which can span midnight.
 * @param {{start: string, end: string}|null} quietHours Times as HH:MM.
 */
export function isWithinQuietHours(quietHours, date) {
  if (!quietHours) return false;
  const { start, end } = quietHours;
  const time = format(date, 'HH:mm');
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
