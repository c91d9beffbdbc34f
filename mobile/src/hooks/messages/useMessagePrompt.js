import { useState } from 'react';
import { useAppNavigation, useCurrentRoute } from '../../context/AppNavigationContext';
import { buildDeferral, findMessageToOffer } from '../../utils/messages/promptDeferral';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePersistedState } from '../sync/usePersistedState';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useIsForeground } from '../ui/useIsForeground';
import { useMessages } from './useMessages';

/** Offers an unread message in simple mode, on Home and outside quiet hours. */
export function useMessagePrompt({ isActive }) {
  const { openRoute } = useAppNavigation();
  const { messages } = useMessages();
  const { simpleMode } = useDeviceSettings().settings;
  const currentMinute = useCurrentMinute();
  const isOnHome = useCurrentRoute().name === 'Home';
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  const [deferral, setDeferral] = usePersistedState('messagePromptDeferral', null);
  // Keeps the open prompt on its message when a newer one arrives.
  const [openMessageId, setOpenMessageId] = useState(null);

  const canOffer = simpleMode && isOnHome && isForeground && !isQuietHours;
  const openMessage = messages.find(({ id }) => id === openMessageId);
  const message =
    canOffer && (openMessage ?? findMessageToOffer(messages, deferral, currentMinute));
  const shownMessageId = isActive && message ? message.id : null;
  if (shownMessageId !== openMessageId) setOpenMessageId(shownMessageId);

  /** @param {'accepted'|'declined'|'unanswered'} outcome */
  function closePrompt(outcome) {
    setDeferral(buildDeferral(messages.slice(messages.indexOf(message)), outcome, currentMinute));
    setOpenMessageId(null);
    if (outcome === 'accepted') openRoute('Messages', { messageId: message.id, readsAloud: true });
  }

  return message ? { key: message.id, message, onClose: closePrompt } : null;
}
