import { useGroup } from '../account/useGroup';
import { usePermission } from '../permissions/usePermission';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useCallHistory } from './useCallHistory';

/** canCall is true with a plan, another member, a connection and a microphone that is not denied. */
export function useCallAvailability() {
  const { group, hasActivePlan } = useGroup();
  const { isOnline } = useSyncStatus();
  const microphone = usePermission('microphone');
  const { missedCalls } = useCallHistory();
  const canCall =
    hasActivePlan && group.members.length > 1 && isOnline && microphone.status !== 'denied';
  return { canCall, missedCallCount: missedCalls.length };
}
