import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useStoryReceipts } from '../../hooks/exchange/useStoryReceipts';
import DeliveryStatus from './DeliveryStatus';

/** The DeliveryStatus of a story that the server has. StoryStatus covers the states before that. */
export default function StoryDelivery({ story }) {
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const { receiptsByStoryId, isLoading, error } = useStoryReceipts();
  const isStored = !story.isPending && !story.isFailed && story.slideCount > 0;
  const hasRecipient = senior && !isSenior && story.authorId !== senior.id;
  if (!isStored || !hasRecipient || isLoading || error) return null;
  return <DeliveryStatus row={story} receipt={receiptsByStoryId.get(story.id)} />;
}
