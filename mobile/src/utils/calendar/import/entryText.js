import { describeRule } from '../occurrenceText';
import { convertToDisplayDate, convertToDisplayTime, parseWallClock } from '../wallClock';

/** Returns the text after "it repeats", such as "every 3 weeks". Interval 1 has its own wording. */
function describePhoneRule({ frequency, interval }, { translate }) {
  return translate(`phoneCalendar.rules.${frequency}`, {
    count: interval,
    defaults: [{ scope: 'phoneCalendar.rules.other' }],
  });
}

function describeNotice({ status, fields, isTruncated, phoneRule }, locale) {
  const { translate, formatDate } = locale;
  if (status === 'unsupported') {
    return translate('phoneCalendar.unsupported', { rule: describePhoneRule(phoneRule, locale) });
  }
  const lastDate = isTruncated && formatDate(convertToDisplayDate(parseWallClock(fields.lastDate)));
  const sentences = [
    status !== 'new' && translate(`phoneCalendar.statuses.${status}`),
    isTruncated && translate('phoneCalendar.truncated', { date: lastDate }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Formats an entry of usePhoneCalendar: `day` ("Friday, January 15"), `details` ("9:30 a.m. · Mon,
 * Wed, Fri · Family") and a `notice` on its status. The last two can be empty.
 */
export function describeEntry(entry, nowMs, locale) {
  const { formatDayHeading, formatTime } = locale;
  const { next, fields, calendarTitle } = entry;
  const time = !next.allDay && formatTime(convertToDisplayTime(next.startMs));
  const rule = fields?.recurrence && describeRule(fields, locale, true);
  return {
    day: formatDayHeading(convertToDisplayDate(next.startMs), convertToDisplayDate(nowMs)),
    details: [time, rule, calendarTitle].filter(Boolean).join(' · '),
    notice: describeNotice(entry, locale),
  };
}
