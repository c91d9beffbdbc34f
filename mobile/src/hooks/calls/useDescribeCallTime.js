import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns';
import { useLocale } from '../../context/LocaleContext';
import { useDeviceMinute } from '../ui/useDeviceMinute';

/** Returns describeCallTime(call): "at 9:40 a.m.", "yesterday" or "on January 12". */
export function useDescribeCallTime() {
  const { translate, formatDate, formatTime } = useLocale();
  const now = useDeviceMinute();

  return function describeCallTime({ startedAt }) {
    const date = new TZDate(startedAt, now.timeZone);
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays < 1) return translate('calls.times.today', { time: formatTime(date) });
    if (ageInDays === 1) return translate('calls.times.yesterday');
    return translate('calls.times.earlier', { date: formatDate(date, 'monthDay') });
  };
}
