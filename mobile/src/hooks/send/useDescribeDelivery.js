import { differenceInCalendarDays } from 'date-fns';
import { useLocale } from '../../context/LocaleContext';
import { getDeliveryState } from '../../utils/send/deliveryState';
import { useGroup } from '../account/useGroup';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useCurrentMinute } from '../ui/useCurrentMinute';

const STATE_STYLES = {
  failed: { icon: 'alert-circle', color: 'dangerText' },
  sending: { icon: 'time', color: 'accentText' },
  sent: { icon: 'checkmark', color: 'secondaryText' },
  delivered: { icon: 'checkmark-done', color: 'secondaryText' },
  seen: { icon: 'eye', color: 'successText' },
};

/** Returns describeDelivery(row, receipt), which gives `{text, icon, color}` for a story or note. */
export function useDescribeDelivery() {
  const { translate, formatDate, formatTime } = useLocale();
  const { senior } = useGroup();
  const { isOnline } = useSyncStatus();
  const now = useCurrentMinute();

  function describeSeenTime(seenAt) {
    const time = formatTime(seenAt);
    const dayCount = differenceInCalendarDays(now, seenAt);
    if (dayCount <= 0) return translate('send.states.seenToday', { time });
    if (dayCount === 1) return translate('send.states.seenYesterday', { time });
    const style = seenAt.getFullYear() === now.getFullYear() ? 'monthDay' : 'long';
    return translate('send.states.seenOn', { date: formatDate(seenAt, style) });
  }

  function describeState(state, receipt) {
    if (state === 'failed') return translate('common.failed');
    if (state === 'sending') return translate(isOnline ? 'send.states.sending' : 'common.pending');
    if (state === 'seen') return describeSeenTime(new Date(receipt.seenAt));
    if (!senior) return translate('send.states.noDevice');
    return translate(`send.states.${state}`, { name: senior.displayName });
  }

  return (row, receipt) => {
    const state = getDeliveryState(row, receipt);
    return { text: describeState(state, receipt), ...STATE_STYLES[state] };
  };
}
