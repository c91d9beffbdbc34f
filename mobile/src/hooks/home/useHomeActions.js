import { useCallHistory } from '../calls/useCallHistory';
import { useCanCall } from '../calls/useCanCall';
import { useCanRequestCall } from '../exchange/useReplyRecipient';
import { useMessageAvailability } from '../messages/useMessageAvailability';
import { useStories } from '../stories/useStories';

/** Lists the senior's Home buttons that would work now. countKey words count for a screen reader. */
export function useHomeActions() {
  const canCall = useCanCall();
  const canRequestCall = useCanRequestCall();
  const { missedCalls } = useCallHistory();
  const { canReadMessages, unreadCount } = useMessageAvailability();
  const { stories } = useStories();
  return [
    {
      isAvailable: stories.some(({ slideCount }) => slideCount > 0),
      routeName: 'MyStories',
      icon: 'images',
      labelKey: 'home.actions.stories',
    },
    {
      isAvailable: canCall || canRequestCall,
      routeName: 'Contacts',
      icon: 'call',
      labelKey: 'home.actions.call',
      count: missedCalls.length,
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
