import {
  differenceInCalendarDays,
  differenceInMinutes,
  differenceInMonths,
  format,
  formatDistanceStrict,
  formatDuration,
  isSameDay,
} from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { capitalizeFirstLetter } from '../utils/text';

const DATE_LOCALES = { en: enUS, fr };
const DAYS_PER_WEEK = 7;
// An older date without its year could be taken for one of another year.
const MAX_MONTH_DAY_AGE_MONTHS = 6;

// Times contain no-break spaces, so that they never wrap.
const PATTERNS = {
  en: {
    clock: 'h:mm',
    period: 'aaaa',
    time: 'h:mm\u00A0aaaa',
    wholeHour: 'h:mm\u00A0aaaa',
    long: 'MMMM d, yyyy',
    full: 'EEEE, MMMM d, yyyy',
    weekdayMonthDay: 'EEEE, MMMM d',
    monthDay: 'MMMM d',
    monthYear: 'MMMM yyyy',
    shortMonth: 'MMM',
    short: 'MMM d',
    weekday: 'EEEE',
  },
  fr: {
    clock: "H\u00A0'h'\u00A0mm",
    period: null,
    time: "H\u00A0'h'\u00A0mm",
    wholeHour: "H\u00A0'h'",
    long: 'do MMMM yyyy',
    full: 'EEEE do MMMM yyyy',
    weekdayMonthDay: 'EEEE do MMMM',
    monthDay: 'do MMMM',
    monthYear: 'MMMM yyyy',
    shortMonth: 'MMM',
    short: 'do MMM',
    weekday: 'EEEE',
  },
};

const ADJACENT_DAY_KEYS = {
  [-1]: 'common.time.yesterday',
  0: 'common.time.today',
  1: 'common.time.tomorrow',
};

/** @returns {'beforeDawn'|'morning'|'afternoon'|'evening'|'night'} */
function getDayPart(date) {
  const hour = date.getHours();
  // "Monday night" would be read as the night that is still to come.
  if (hour < 5) return 'beforeDawn';
  if (hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function splitSeconds(totalSeconds) {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: Math.floor(totalSeconds) % 60,
  };
}

/** "0:06", "12:40" or "1:02:03" */
function formatTimer(durationMs) {
  const { hours, minutes, seconds } = splitSeconds(durationMs / 1000);
  const [firstPart, ...otherParts] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [firstPart, ...otherParts.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** Every date argument is a Date, or a TZDate to format it in another time zone. */
export function createDateFormatters(language, translate) {
  const locale = DATE_LOCALES[language];
  const patterns = PATTERNS[language];

  /** style is long, full, weekdayMonthDay, monthDay, monthYear, shortMonth, short or weekday. */
  function formatDate(date, style = 'long') {
    // French uses the ordinal (`do`) only for the first day of the month.
    const pattern = date.getDate() === 1 ? patterns[style] : patterns[style].replace('do', 'd');
    return format(date, pattern, { locale });
  }

  /** `{time: '10:24', period: 'a.m.'}` or `{time: '10 h 24', period: null}` */
  function formatClock(date) {
    return {
      time: formatDate(date, 'clock'),
      period: patterns.period && formatDate(date, 'period'),
    };
  }

  /** "2:30 p.m." or "14 h 30" */
  function formatTime(date) {
    return formatDate(date, date.getMinutes() === 0 ? 'wholeHour' : 'time');
  }

  /** "2:30 to 4:00 p.m." or "14 h 30 à 16 h" */
  function formatTimeRange(start, end) {
    const { time, period } = formatClock(start);
    const sharesPeriod = period && isSameDay(start, end) && period === formatClock(end).period;
    return translate('common.time.range', {
      start: sharesPeriod ? time : formatTime(start),
      end: formatTime(end),
    });
  }

  /** "Tuesday morning" */
  function formatDayPart(date) {
    const weekday = capitalizeFirstLetter(formatDate(date, 'weekday'));
    return translate(`common.time.dayParts.${getDayPart(date)}`, { weekday });
  }

  /** "Yesterday", "Today", "Tomorrow", "Friday" within the coming week, otherwise "Jan 29". */
  function formatRelativeDay(date, now) {
    const dayOffset = differenceInCalendarDays(date, now);
    if (dayOffset in ADJACENT_DAY_KEYS) return translate(ADJACENT_DAY_KEYS[dayOffset]);
    const isWithinWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
    return capitalizeFirstLetter(formatDate(date, isWithinWeek ? 'weekday' : 'short'));
  }

  /** "Today, January 12" or "Friday, January 15", with the year when it is not the current one. */
  function formatDayHeading(date, now) {
    const adjacentDayKey = ADJACENT_DAY_KEYS[differenceInCalendarDays(date, now)];
    if (adjacentDayKey) return `${translate(adjacentDayKey)}, ${formatDate(date, 'monthDay')}`;
    const style = date.getFullYear() === now.getFullYear() ? 'weekdayMonthDay' : 'full';
    return capitalizeFirstLetter(formatDate(date, style));
  }

  /** "Today", "Yesterday", "Tuesday" within the past week, "December 12", or "August 2026". */
  function formatPastDay(date, now) {
    // A date after now comes from a device with a fast clock.
    const dayOffset = Math.min(0, differenceInCalendarDays(date, now));
    if (dayOffset in ADJACENT_DAY_KEYS) return translate(ADJACENT_DAY_KEYS[dayOffset]);
    const olderStyle =
      differenceInMonths(now, date) < MAX_MONTH_DAY_AGE_MONTHS ? 'monthDay' : 'monthYear';
    return capitalizeFirstLetter(
      formatDate(date, -dayOffset < DAYS_PER_WEEK ? 'weekday' : olderStyle),
    );
  }

  /** Like formatPastDay, with the time during the past week: "Today at 2:12 p.m." */
  function formatPastTime(date, now) {
    const day = formatPastDay(date, now);
    if (differenceInCalendarDays(now, date) >= DAYS_PER_WEEK) return day;
    return translate('calendar.dayAndTime', { day, time: formatTime(date) });
  }

  /** "2 hours ago". A date after now, as from a device with a fast clock, is "just now". */
  function formatRelativeTime(date, now) {
    if (differenceInMinutes(now, date) < 1) return translate('common.time.justNow');
    return formatDistanceStrict(date, now, { locale, addSuffix: true, roundingMethod: 'floor' });
  }

  return {
    formatClock,
    formatDate,
    formatDayHeading,
    formatDayPart,
    formatPastDay,
    formatPastTime,
    formatRelativeDay,
    formatRelativeTime,
    formatTime,
    formatTimeRange,
    formatTimer,
    getDayPart,

    /** "1 minute 30 seconds" */
    formatDuration: (durationSec) => formatDuration(splitSeconds(durationSec), { locale }),

    /** dayIndex 0 is Sunday; width is wide, abbreviated or narrow. */
    formatWeekday: (dayIndex, width = 'wide') => locale.localize.day(dayIndex, { width }),
  };
}
