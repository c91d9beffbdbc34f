import { startOfMinute } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the start of the current minute, and re-renders the caller when it changes. */
export function useCurrentMinute() {
  const [currentMinute, setCurrentMinute] = useState(() => startOfMinute(new Date()));

  useEffect(() => {
    const updateMinute = () => setCurrentMinute(startOfMinute(new Date()));
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    const timeoutId = setTimeout(updateMinute, delayMs);
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateMinute);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [currentMinute]);

  return currentMinute;
}
