import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';

function AppliedBanner({ appliedAt }) {
  const { translate, formatRelativeTime } = useLocale();
  const time = formatRelativeTime(new Date(appliedAt), useCurrentMinute());
  useAnnouncement(translate('care.remote.upToDate'));
  return <Banner tone="success" message={translate('care.remote.applied', { time })} />;
}

/** Says whether the owner's latest change has reached the senior's device. */
export default function DeliveryBanner({ hasFailed, isPending, isDeviceOnline, appliedAt }) {
  const { translate } = useLocale();
  if (hasFailed) return <Banner tone="danger" message={translate('care.remote.failed')} />;
  if (isPending) {
    return (
      <Banner
        icon="time"
        message={translate(isDeviceOnline ? 'care.remote.waiting' : 'care.remote.waitingOffline')}
      />
    );
  }
  if (appliedAt) return <AppliedBanner appliedAt={appliedAt} />;
  return (
    <Banner tone="accent" icon="checkmark-circle" message={translate('care.remote.upToDate')} />
  );
}
