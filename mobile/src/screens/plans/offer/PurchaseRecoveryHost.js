import { useEffect } from 'react';
import { useGroup } from '../../../hooks/account/useGroup';
import { useBilling } from '../../../hooks/plans/useBilling';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useIsForeground } from '../../../hooks/ui/useIsForeground';
import { logWarning } from '../../../utils/logWarning';

/** Sends a paid receipt that never reached the server, as after a lost connection or a kill. */
export default function PurchaseRecoveryHost() {
  const { group, isOwner } = useGroup();
  const { isOnline } = useSyncStatus();
  const isForeground = useIsForeground();
  const { redeemActivePurchase } = useBilling();
  const shouldCheckStore = isOwner && isOnline && isForeground && group.planStatus !== 'active';

  useEffect(() => {
    if (!shouldCheckStore) return;
    redeemActivePurchase().catch((error) => logWarning('Recovering a purchase failed', error));
  }, [shouldCheckStore, redeemActivePurchase]);

  return null;
}
