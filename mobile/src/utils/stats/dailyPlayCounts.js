import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

/**
 * Returns the API's dailyPlayCounts with each date as a local Date. Counts that were cached before
 * todayDate (`YYYY-MM-DD`) are shifted, so that an earlier day is never shown as today.
 */
export function listChartDays(dailyPlayCounts, todayDate) {
  const lastDate = parseISO(dailyPlayCounts.at(-1).date);
  const dayOffset = Math.max(0, differenceInCalendarDays(parseISO(todayDate), lastDate));
  return dailyPlayCounts.map(({ date }, index) => ({
    date: addDays(parseISO(date), dayOffset),
    playCount: dailyPlayCounts[index + dayOffset]?.playCount ?? 0,
    seniorPlayCount: dailyPlayCounts[index + dayOffset]?.seniorPlayCount ?? 0,
  }));
}

export function sumPlayCounts(days) {
  const sumField = (name) => days.reduce((sum, day) => sum + day[name], 0);
  return { playCount: sumField('playCount'), seniorPlayCount: sumField('seniorPlayCount') };
}

export function countFamilyPlays({ playCount, seniorPlayCount }) {
  return playCount - seniorPlayCount;
}

/** Returns the latest of the days with the highest playCount. */
export function findPeakDay(days) {
  return days.reduce((peakDay, day) => (day.playCount >= peakDay.playCount ? day : peakDay));
}
