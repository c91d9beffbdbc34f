import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';

/** Shown while a family member's device is offline. The senior never sees a sync message. */
export default function OfflineBanner({ message }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isOnline } = useSyncStatus();
  if (isOnline || isSenior) return null;
  return <Banner icon="cloud-offline" message={message ?? translate('common.offline')} />;
}
