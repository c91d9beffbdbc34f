import { parseDisplayTime } from '../calendar/wallClock';
import { capitalizeFirstLetter } from '../text';

/** The values of Schedule.days in display order. 0 is Sunday. */
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const DAY_SET_KEYS = {
  '1,2,3,4,5,6,0': 'schedules.everyDay',
  '1,2,3,4,5': 'schedules.weekdays',
  '6,0': 'schedules.weekends',
};

/** "Every day", "Tuesday" or "Wed, Sat, Sun" */
export function describeDays(days, { translate, formatWeekday }) {
  const orderedDays = DAYS_FROM_MONDAY.filter((day) => days.includes(day));
  const daySetKey = DAY_SET_KEYS[orderedDays.join()];
  if (daySetKey) return translate(daySetKey);
  const width = orderedDays.length === 1 ? 'wide' : 'abbreviated';
  return capitalizeFirstLetter(orderedDays.map((day) => formatWeekday(day, width)).join(', '));
}

/** "2:30 p.m." for the timeOfDay 14:30. */
export function describeTimeOfDay(timeOfDay, { formatTime }) {
  return formatTime(parseDisplayTime(timeOfDay));
}
