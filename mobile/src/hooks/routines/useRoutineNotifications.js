import { startOfHour } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { listOpenPrompts, listPromptTimes } from '../../utils/routines/routinePrompts';
import { describeTimeOfDay } from '../../utils/schedules/scheduleText';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useRoutineDeferrals } from './useRoutineDeferrals';
import { useRoutinePlan } from './useRoutines';

const LOOKAHEAD_DAY_COUNT = 14;
// The system keeps 64 notifications, so a later occurrence has one and no repetitions.
const REPETITION_LOOKAHEAD_MS = millisecondsInDay;

/** Returns a local notification for each upcoming prompt. The clock recomputes them once an hour. */
export function useRoutineNotifications() {
  const locale = useLocale();
  const { plan } = useRoutinePlan();
  const [deferrals] = useRoutineDeferrals();
  const fromAtMs = startOfHour(useCurrentMinute()).getTime();

  return useMemo(
    () =>
      listOpenPrompts(plan, deferrals, fromAtMs, LOOKAHEAD_DAY_COUNT).flatMap((prompt) => {
        const { title, timeOfDay } = prompt.occurrence.routine;
        const time = describeTimeOfDay(timeOfDay, locale);
        const body = locale.translate('routines.prompt.notification', { time });
        const includesRepetitions = prompt.dueAtMs - fromAtMs < REPETITION_LOOKAHEAD_MS;
        return (includesRepetitions ? listPromptTimes(prompt) : [prompt.dueAtMs]).map(
          (timestampMs) => ({
            title,
            body,
            trigger: { type: 'date', timestampMs },
          }),
        );
      }),
    [deferrals, fromAtMs, locale, plan],
  );
}
