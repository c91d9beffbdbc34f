import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';

/** Shown while a family member's device is offline. The senior never sees a sync message. */
export default function OfflineBanner({ message }) {
  const { translate, describeError } = useLocale();
  const { isSenior } = useSession();
  const { isOnline, limitError } = useSyncStatus();
  if (isOnline || isSenior) return null;
  if (limitError) return <Banner message={describeError(limitError)} />;
  return <Banner icon="cloud-offline" message={message ?? translate('common.offline')} />;
}
