import { describeRule } from '../occurrenceText';
import { convertToDisplayDate, convertToDisplayTime, parseWallClock } from '../wallClock';

/** "every 3 weeks", or "certain dates of each month" when the interval is not the obstacle. */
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
 * Words an entry of usePhoneCalendar: `timing` ("Friday, January 15 at 9:30 a.m."), `origin`
 * ("Mon, Wed, Fri · Family") and a `notice` on its status. The last two can be empty.
 */
export function describeEntry(entry, nowMs, locale) {
  const { translate, formatDayHeading, formatTime } = locale;
  const { next, fields, calendarTitle } = entry;
  const day = formatDayHeading(convertToDisplayDate(next.startMs), convertToDisplayDate(nowMs));
  const time = formatTime(convertToDisplayTime(next.startMs));
  const rule = fields?.recurrence && describeRule(fields, locale, true);
  return {
    timing: next.allDay ? day : translate('calendar.dayAndTime', { day, time }),
    origin: [rule, calendarTitle].filter(Boolean).join(' · '),
    notice: describeNotice(entry, locale),
  };
}
