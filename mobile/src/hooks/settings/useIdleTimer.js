import { useEffect, useEffectEvent } from 'react';
import { useInteractions } from '../../context/settings/InteractionContext';

/**
 * Calls onIdle after timeoutMs without an interaction, and onInteraction on each one. A new
 * restartKey restarts the timer.
 */
export function useIdleTimer({ timeoutMs, restartKey, onIdle, onInteraction }) {
  const { subscribeToInteractions } = useInteractions();
  const handleIdle = useEffectEvent(onIdle);
  const handleInteraction = useEffectEvent(onInteraction);

  useEffect(() => {
    const startTimer = () => setTimeout(() => handleIdle(), timeoutMs);
    let timeoutId = startTimer();
    const unsubscribe = subscribeToInteractions(() => {
      clearTimeout(timeoutId);
      timeoutId = startTimer();
      handleInteraction();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [subscribeToInteractions, timeoutMs, restartKey]);
}
