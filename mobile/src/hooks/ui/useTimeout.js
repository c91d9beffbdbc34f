import { useEffect, useEffectEvent } from 'react';

/** Calls onTimeout after delayMs, unless delayMs is null. A new restartKey restarts the timer. */
export function useTimeout(onTimeout, delayMs, restartKey) {
  const handleTimeout = useEffectEvent(() => onTimeout());

  useEffect(() => {
    if (delayMs === null) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, restartKey]);
}
