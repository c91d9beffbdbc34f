import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { omitKeys } from '../../utils/objectKeys';
import { selectRoutineLine } from '../../utils/routines/homeLine';
import { describeInstantTime } from '../../utils/routines/routineText';
import { describeTimeOfDay } from '../../utils/schedules/scheduleText';
import { useWallClockMinute } from '../calendar/useWallClockMinute';
import { useRoutineDeferrals } from './useRoutineDeferrals';
import { useRoutinePlan } from './useRoutines';

/**
 * Returns `{status, text, onOpen}` for RoutineLine, or null on a day without routines. While the
 * routine is due, onOpen clears the deferral of its prompt.
 */
export function useRoutineLine() {
  const locale = useLocale();
  const { plan } = useRoutinePlan();
  const [, setDeferrals] = useRoutineDeferrals();
  const nowMs = useWallClockMinute();
  const line = useMemo(() => selectRoutineLine(plan, nowMs), [plan, nowMs]);
  if (!line) return null;

  const { key, routine, completion } = line.occurrence;
  const time = completion
    ? describeInstantTime(completion.completedAt, plan.timeZone, locale)
    : describeTimeOfDay(routine.timeOfDay, locale);
  const openPrompt = () => setDeferrals((deferrals) => omitKeys(deferrals, [key]));
  return {
    status: line.status,
    text: locale.translate(`routines.line.${line.status}`, { title: routine.title, time }),
    onOpen: line.status === 'due' ? openPrompt : undefined,
  };
}
