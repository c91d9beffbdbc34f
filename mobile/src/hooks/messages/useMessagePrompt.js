import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { buildDeferral, findMessageToOffer } from '../../utils/messages/promptDeferral';
import { useCanAnnounce } from '../prompts/useCanAnnounce';
import { usePersistedState } from '../sync/usePersistedState';
import { useDeviceMinute } from '../ui/useDeviceMinute';
import { useMessages } from './useMessages';

/** Offers the unread messages, oldest first. A yes opens them all; a no postpones them all. */
export function useMessagePrompt({ isActive }) {
  const { openRoute } = useAppNavigation();
  const { messages, unreadCount, loadNextPage } = useMessages();
  const currentMinute = useDeviceMinute();
  const canAnnounce = useCanAnnounce();
  const [deferral, setDeferral] = usePersistedState('messagePromptDeferral', null);
  // Keeps the open prompt on its message when an older one is loaded.
  const [openMessageId, setOpenMessageId] = useState(null);
  const unreadIds = messages.filter(({ isRead }) => !isRead).map(({ id }) => id);

  const hasUnloadedUnread = unreadCount > unreadIds.length;
  useEffect(() => {
    if (hasUnloadedUnread) loadNextPage();
  }, [hasUnloadedUnread, messages.length, loadNextPage]);

  const openMessage = messages.find(({ id }) => id === openMessageId);
  const message =
    canAnnounce && (openMessage ?? findMessageToOffer(messages, deferral, currentMinute));
  const shownMessageId = isActive && message ? message.id : null;
  if (shownMessageId !== openMessageId) setOpenMessageId(shownMessageId);

  /** @param {'accepted'|'declined'|'unanswered'} outcome */
  function closePrompt(outcome) {
    const isAccepted = outcome === 'accepted';
    setDeferral(buildDeferral(isAccepted ? [message] : messages, outcome, currentMinute));
    setOpenMessageId(null);
    if (!isAccepted) return;
    const nextMessageIds = unreadIds.filter((id) => id !== message.id).reverse();
    openRoute('Messages', { messageIds: [message.id, ...nextMessageIds], readsAloud: true });
  }

  return message ? { key: message.id, message, onClose: closePrompt } : null;
}
