import { useGroup } from '../account/useGroup';
import { useCallHistory } from '../calls/useCallHistory';
import { useMessageAvailability } from '../messages/useMessageAvailability';
import { usePermission } from '../permissions/usePermission';
import { useSyncStatus } from '../sync/useSyncStatus';

/** canCall is true with a plan, another member, a connection and a microphone that is not denied. */
function useCallAvailability() {
  const { group, hasActivePlan } = useGroup();
  const { isOnline } = useSyncStatus();
  const microphone = usePermission('microphone');
  const { missedCalls } = useCallHistory();
  const canCall =
    hasActivePlan && group.members.length > 1 && isOnline && microphone.status !== 'denied';
  return { canCall, missedCallCount: missedCalls.length };
}

/** Lists the senior's Home buttons that would work now. countKey words count for a screen reader. */
export function useHomeActions() {
  const { canCall, missedCallCount } = useCallAvailability();
  const { canReadMessages, unreadCount } = useMessageAvailability();
  return [
    {
      isAvailable: canCall,
      routeName: 'Contacts',
      icon: 'call',
      labelKey: 'home.actions.call',
      count: missedCallCount,
      countKey: 'home.actions.missedCalls',
    },
    {
      isAvailable: canReadMessages,
      routeName: 'Messages',
      icon: 'chatbubble',
      labelKey: 'home.actions.messages',
      count: unreadCount,
      countKey: 'home.actions.unreadMessages',
    },
  ].filter(({ isAvailable }) => isAvailable);
}
