import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 600;

/** Returns acceptPress(), which is false within REPEAT_INTERVAL_MS of the last accepted press. */
export function useRepeatGuard() {
  const lastPressTimeRef = useRef(-Infinity);

  return function acceptPress() {
    // The absolute difference keeps the control usable after the system clock is set back.
    if (Math.abs(Date.now() - lastPressTimeRef.current) < REPEAT_INTERVAL_MS) return false;
    lastPressTimeRef.current = Date.now();
    return true;
  };
}
