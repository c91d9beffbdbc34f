import { startOfMinute } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getMinuteStartMs() {
  return startOfMinute(Date.now()).getTime();
}

/** Calls onChange at the start of each minute, and returns an unsubscribe function. */
export function subscribeToMinutes(onChange) {
  let timeoutId;

  function scheduleTick() {
    const delayMs = getMinuteStartMs() + millisecondsInMinute - Date.now();
    timeoutId = setTimeout(() => {
      scheduleTick();
      onChange();
    }, delayMs);
  }

  scheduleTick();
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the start of the current minute, and re-renders the caller when it changes. */
export function useCurrentMinute() {
  const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
