import { useState } from 'react';
import { useHasActivity, useIsPreempted } from '../../context/ActivityContext';
import { useAppNavigation, useCurrentRoute } from '../../context/AppNavigationContext';
import { buildDeferral, findMessageToOffer } from '../../utils/messages/promptDeferral';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { usePersistedState } from '../sync/usePersistedState';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useIsForeground } from '../ui/useIsForeground';
import { useTimeout } from '../ui/useTimeout';
import { useMessages } from './useMessages';

// Lets a reminder or a schedule that is due at the same moment register its activity first.
const OPENING_DELAY_MS = 2000;

/**
 * `message` is the one to offer now, or null. The prompt waits for an idle Home outside quiet hours.
 * closePrompt takes the outcome: accepted, declined or unanswered.
 */
export function useMessagePrompt() {
  const { openRoute } = useAppNavigation();
  const { messages } = useMessages();
  const currentMinute = useCurrentMinute();
  const isOnHome = useCurrentRoute().name === 'Home';
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  const isPreempted = useIsPreempted('prompt');
  const isBusy = useHasActivity('prompt', 'playback');
  const [deferral, setDeferral] = usePersistedState('messagePromptDeferral', null);
  const [messageId, setMessageId] = useState(null);

  const canShow = isOnHome && isForeground && !isQuietHours && !isPreempted;
  const message = messages.find(({ id }) => id === messageId) ?? null;
  // An interrupted prompt is not deferred, so it opens again afterwards.
  if (messageId && !(canShow && message)) setMessageId(null);

  const candidate = findMessageToOffer(messages, deferral, currentMinute);
  const shouldOpen = candidate !== null && canShow && !isBusy;
  useTimeout(() => setMessageId(candidate.id), shouldOpen ? OPENING_DELAY_MS : null);

  function closePrompt(outcome) {
    setDeferral(buildDeferral(messages.slice(messages.indexOf(message)), outcome, currentMinute));
    setMessageId(null);
    if (outcome === 'accepted') openRoute('Messages', { messageId, readsAloud: true });
  }

  return { message, closePrompt };
}
