import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns';
import { useLocale } from '../../context/LocaleContext';
import { useDeviceMinute } from '../ui/useDeviceMinute';

/** Returns describeNoteTime(note): "today at 2:12 p.m." or "January 12 at 9 a.m.". */
export function useDescribeNoteTime() {
  const { translate, formatDate, formatTime } = useLocale();
  const now = useDeviceMinute();

  return function describeNoteTime({ sentAt }) {
    const date = new TZDate(sentAt, now.timeZone);
    const ageInDays = Math.max(0, differenceInCalendarDays(now, date));
    return translate(`prompts.notes.times.${['today', 'yesterday'][ageInDays] ?? 'earlier'}`, {
      date: formatDate(date, 'monthDay'),
      time: formatTime(date),
    });
  };
}
