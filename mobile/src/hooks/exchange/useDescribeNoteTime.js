import { differenceInCalendarDays } from 'date-fns';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../ui/useCurrentMinute';

/** Returns describeNoteTime(note): "today at 2:12 p.m." or "January 12 at 9 a.m.". */
export function useDescribeNoteTime() {
  const { translate, formatDate, formatTime } = useLocale();
  const now = useCurrentMinute();

  return function describeNoteTime({ sentAt }) {
    const date = new Date(sentAt);
    const ageInDays = Math.max(0, differenceInCalendarDays(now, date));
    return translate(`prompts.notes.times.${['today', 'yesterday'][ageInDays] ?? 'earlier'}`, {
      date: formatDate(date, 'monthDay'),
      time: formatTime(date),
    });
  };
}
