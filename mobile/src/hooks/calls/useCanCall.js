import { useGroup } from '../account/useGroup';
import { usePermission } from '../permissions/usePermission';
import { useSyncStatus } from '../sync/useSyncStatus';

/** True with a plan, another member, a connection and a microphone that is not denied. */
export function useCanCall() {
  const { group, hasActivePlan } = useGroup();
  const { isOnline } = useSyncStatus();
  const microphone = usePermission('microphone');
  return hasActivePlan && group.members.length > 1 && isOnline && microphone.status !== 'denied';
}
