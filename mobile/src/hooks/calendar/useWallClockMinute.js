import { convertToWallClock } from '../../utils/calendar/wallClock';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useGroupTimeZone } from './useGroupTimeZone';

/** Returns the current minute as a wall-clock time, and re-renders the caller when it changes. */
export function useWallClockMinute() {
  return convertToWallClock(useCurrentMinute(), useGroupTimeZone());
}
