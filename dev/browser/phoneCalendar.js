import { addDays, addWeeks, addYears, format, nextMonday, set } from 'date-fns';
import {
  buildInstances,
  createPhoneCalendarStandIn,
} from 'veranda-mobile/test/standIns/phoneCalendar';

// More than the two years that the app reads.
const WEEK_COUNT = 110;

function setTime(date, hours, minutes = 0) {
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

function listWeeklyStarts(firstStart, interval = 1) {
  const length = Math.ceil(WEEK_COUNT / interval);
  return Array.from({ length }, (_value, index) => addWeeks(firstStart, index * interval));
}

function buildBirthday(title, date) {
  const dates = [0, 1, 2].map((yearCount) => format(addYears(date, yearCount), 'yyyy-MM-dd'));
  const options = {
    allDay: true,
    frequency: 'yearly',
    isBirthday: true,
    calendarTitle: 'Contacts',
  };
  return buildInstances(title, dates, options);
}

function buildSampleInstances(now) {
  const monday = setTime(nextMonday(now), 10);
  const helpStarts = [0, 2, 4].flatMap((dayCount) => listWeeklyStarts(addDays(monday, dayCount)));
  const footCareStarts = listWeeklyStarts(setTime(addDays(now, 3), 15), 6);
  return [
    ...buildInstances('Cardiologist', [setTime(addDays(now, 2), 9, 30)]),
    ...buildInstances('Nadia, home help', helpStarts, {
      frequency: 'weekly',
      calendarTitle: 'Mum',
    }),
    ...buildInstances('Foot care', footCareStarts, { frequency: 'weekly', interval: 6 }),
    ...buildInstances('Budget review', [setTime(addDays(now, 9), 14)], { calendarTitle: 'Work' }),
    ...buildBirthday('Léa’s 7th Birthday', addDays(now, 20)),
    ...buildBirthday('Theo’s 6th Birthday', addDays(now, 140)),
  ];
}

/** A phone's calendar with sample events from today on, unless options has `instances`. */
export function createBrowserPhoneCalendar(options) {
  return createPhoneCalendarStandIn({ instances: buildSampleInstances(new Date()), ...options });
}
