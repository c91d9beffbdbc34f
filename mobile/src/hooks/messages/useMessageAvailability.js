import { useGroup } from '../account/useGroup';
import { usePlanGate } from '../plans/usePlanGate';
import { useMessages } from './useMessages';

/** canReadMessages is true, offline too, with the plan and a number or an earlier message. */
export function useMessageAvailability() {
  const { group } = useGroup();
  const { hasPlan } = usePlanGate('share_messaging');
  const { messages, unreadCount } = useMessages();
  const canReadMessages = hasPlan && (group.phoneNumber !== null || messages.length > 0);
  return { canReadMessages, unreadCount };
}
