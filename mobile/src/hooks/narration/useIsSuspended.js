import { useIsPreempted } from '../../context/ActivityContext';
import { useIsForeground } from '../ui/useIsForeground';

/** Returns whether an activity must be silent: it is preempted, or the app is in the background. */
export function useIsSuspended(activity) {
  const isPreempted = useIsPreempted(activity);
  const isForeground = useIsForeground();
  return isPreempted || !isForeground;
}
