import { getLastDayStart } from '../calendar/occurrences';
import { describeReminder, describeRule, describeTimeSpan } from '../calendar/occurrenceText';
import { normalizeReminderMin } from '../calendar/reminders';
import { convertToDisplayDate, getDayStart, parseWallClock } from '../calendar/wallClock';
import { capitalizeFirstLetter } from '../text';

function describeDay(dayMs, { formatDate }) {
  return capitalizeFirstLetter(formatDate(convertToDisplayDate(dayMs), 'full'));
}

function describeTimes({ start, end, allDay }, locale) {
  const occurrence = { startMs: parseWallClock(start), endMs: parseWallClock(end), allDay };
  const daysMs = new Set([getDayStart(occurrence.startMs), getLastDayStart(occurrence)]);
  return [...daysMs]
    .map((dayMs) => `${describeDay(dayMs, locale)}\n${describeTimeSpan(occurrence, dayMs, locale)}`)
    .join('\n');
}

function describeDetails(details, locale) {
  const { translate } = locale;
  const { title, note, reminderMin = null, allDay } = details;
  return [
    { label: translate('calendar.editor.title'), text: title },
    { label: translate('conflicts.fields.when'), text: describeTimes(details, locale) },
    {
      label: translate('calendar.reminder.label'),
      text: describeReminder(normalizeReminderMin(reminderMin, allDay), allDay, locale),
    },
    { label: translate('conflicts.fields.note'), text: note },
  ];
}

function describeDate(event, otherEvent, date, locale) {
  const { translate } = locale;
  const [exception, otherException] = [event, otherEvent].map((version) =>
    version?.exceptions?.find((candidate) => candidate.date === date),
  );
  const label = describeDay(parseWallClock(date), locale);
  if (!exception) return { label, text: translate('conflicts.values.usualDate') };
  if (!exception.override) return { label, text: translate('calendar.exceptions.cancelled') };

  const otherLines = describeDetails(otherException?.override ?? event, locale);
  const changedLines = describeDetails(exception.override, locale).filter(
    ({ text }, index) => text !== otherLines[index].text,
  );
  const texts = changedLines.map(({ label: name, text }) =>
    translate('conflicts.values.named', {
      name,
      text: text || translate('conflicts.values.empty'),
    }),
  );
  return { label, text: texts.join('\n') };
}

/** @returns {import('./describeVersions').Line[]} */
export function describeEvent(event, otherEvent, { locale }) {
  const { translate } = locale;
  const { lastDate } = event;
  const exceptions = [event, otherEvent].flatMap((version) => version?.exceptions ?? []);
  const dates = [...new Set(exceptions.map(({ date }) => date))].sort();
  return [
    ...describeDetails(event, locale),
    { label: translate('calendar.editor.recurrence'), text: describeRule(event, locale) },
    {
      label: translate('calendar.editor.lastDate'),
      text: lastDate && describeDay(parseWallClock(lastDate), locale),
    },
    ...dates.map((date) => describeDate(event, otherEvent, date, locale)),
  ];
}
