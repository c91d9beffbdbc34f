import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getDeliveryState } from '../../utils/send/deliveryState';
import { hasSameOffsets } from '../../utils/timeZones';
import { useGroup } from '../account/useGroup';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useCurrentMinute } from '../ui/useCurrentMinute';

const STATE_STYLES = {
  failed: { icon: 'alert-circle', color: 'dangerText' },
  expired: { icon: 'alert-circle', color: 'warningText' },
  sending: { icon: 'time', color: 'accentText' },
  sent: { icon: 'checkmark', color: 'secondaryText' },
  delivered: { icon: 'checkmark-done', color: 'secondaryText' },
  seen: { icon: 'eye', color: 'successText' },
};

/** Returns describeDelivery(row, receipt), which gives a story's or note's `{text, icon, color}`. */
export function useDescribeDelivery() {
  const { translate, formatDate, formatTime } = useLocale();
  const { senior } = useGroup();
  const { isOnline } = useSyncStatus();
  const { localization } = useServices();
  const timeZone = useGroupTimeZone();
  const now = new TZDate(useCurrentMinute(), timeZone);

  /** Times are the senior's, as on the rest of Home. A phone in another zone says so. */
  function describeTime(date) {
    const time = formatTime(date);
    if (!senior || hasSameOffsets(timeZone, localization.getLocaleInfo().timeZone)) return time;
    return translate('send.states.seniorTime', { time, name: senior.displayName });
  }

  function describeSeenTime(seenAt) {
    const time = describeTime(seenAt);
    const dayCount = differenceInCalendarDays(now, seenAt);
    if (dayCount <= 0) return translate('send.states.seenToday', { time });
    if (dayCount === 1) return translate('send.states.seenYesterday', { time });
    const style = seenAt.getFullYear() === now.getFullYear() ? 'monthDay' : 'long';
    return translate('send.states.seenOn', { date: formatDate(seenAt, style) });
  }

  function describeState(state, receipt) {
    if (state === 'failed') return translate('common.failed');
    if (state === 'expired') return translate('send.states.expired');
    if (state === 'sending') return translate(`send.states.${isOnline ? 'sending' : 'offline'}`);
    if (state === 'seen') return describeSeenTime(new TZDate(Date.parse(receipt.seenAt), timeZone));
    if (!senior) return translate('send.states.noDevice');
    return translate(`send.states.${state}`, { name: senior.displayName });
  }

  return (row, receipt) => {
    const state = getDeliveryState(row, receipt);
    return { text: describeState(state, receipt), ...STATE_STYLES[state] };
  };
}
