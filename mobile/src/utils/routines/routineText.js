import { convertToDisplayTime, convertToWallClock } from '../calendar/wallClock';
import { describeTimeOfDay } from '../schedules/scheduleText';

/** "8:04 a.m.": instant, which is ISO 8601, on a clock in timeZone. */
export function describeInstantTime(instant, timeZone, { formatTime }) {
  return formatTime(convertToDisplayTime(convertToWallClock(Date.parse(instant), timeZone)));
}

/** "8:00 a.m.", "8:00 a.m. and 8:00 p.m." or, for more times, "8:00 a.m. to 8:00 p.m." */
function describeTimes(occurrences, locale) {
  const times = [
    ...new Set(occurrences.map(({ routine }) => describeTimeOfDay(routine.timeOfDay, locale))),
  ];
  if (times.length === 1) return times[0];
  const key = times.length === 2 ? 'routines.day.twoTimes' : 'common.time.range';
  return locale.translate(key, { start: times[0], end: times.at(-1) });
}

/** Returns the `{title, subtitle}` of one day's occurrences, of which there can be none. */
export function describeRoutineDay(occurrences, locale) {
  const { translate } = locale;
  if (occurrences.length === 0)
    return { title: translate('routines.title'), subtitle: translate('routines.day.examples') };
  const doneCount = occurrences.filter(({ completion }) => completion).length;
  const details = [
    describeTimes(occurrences, locale),
    doneCount > 0 && translate('routines.day.doneCount', { count: doneCount }),
  ];
  return {
    title: translate('routines.day.count', { count: occurrences.length }),
    subtitle: details.filter(Boolean).join(' · '),
  };
}
