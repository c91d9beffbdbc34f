import { deferPrompt, findDuePrompt } from '../../utils/routines/routinePrompts';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useIsCompletionChecked } from './useIsCompletionChecked';
import { useRoutineDeferrals } from './useRoutineDeferrals';
import { useCompletionWrites, useRoutinePlan } from './useRoutines';

/**
 * Offers the routine that has been due for longest, in quiet hours too. None opens in the
 * background, and an open one stays mounted there, so that it is not spoken again.
 */
export function useDueRoutine({ isActive }) {
  const { plan } = useRoutinePlan();
  const { markDone } = useCompletionWrites();
  const [deferrals, setDeferrals] = useRoutineDeferrals();
  const nowAtMs = useCurrentMinute().getTime();
  const prompt = findDuePrompt(plan, deferrals, nowAtMs);
  const canOpen = useIsCompletionChecked(prompt?.occurrence);
  if (!prompt || !(canOpen || isActive)) return null;

  const { occurrence } = prompt;
  return {
    key: occurrence.key,
    occurrence,
    onDone: () => markDone(occurrence),
    onLater: () => setDeferrals((stored) => deferPrompt(stored, prompt, nowAtMs)),
  };
}
