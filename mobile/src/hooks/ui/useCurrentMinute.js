import { startOfMinute } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// One timer serves every subscriber, so prompts that are due in one minute are offered in one commit.
const listeners = new Set();
let timeoutId;

function getMinuteStartMs() {
  return startOfMinute(Date.now()).getTime();
}

function scheduleTick() {
  const delayMs = getMinuteStartMs() + millisecondsInMinute - Date.now();
  timeoutId = setTimeout(() => {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }, delayMs);
}

/** Calls onChange at the start of each minute, and returns an unsubscribe function. */
export function subscribeToMinutes(onChange) {
  if (listeners.size === 0) scheduleTick();
  listeners.add(onChange);
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    listeners.delete(onChange);
    if (listeners.size === 0) clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the start of the current minute, and re-renders the caller when it changes. */
export function useCurrentMinute() {
  const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
