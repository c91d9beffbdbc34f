import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useRoutinePlan } from '../../hooks/routines/useRoutines';
import { listRoutineOccurrences } from '../../utils/routines/occurrences';
import { describeRoutineDay } from '../../utils/routines/routineText';

/** The routines of dayMs, summarized in one row of the Calendar. It opens Routines on any day. */
export default function DayRoutinesRow({ dayMs, todayMs }) {
  const locale = useLocale();
  const { openRoute } = useAppNavigation();
  const { plan } = useRoutinePlan();
  const occurrences = listRoutineOccurrences(plan, dayMs).filter(
    ({ isActive, completion }) => isActive || completion || dayMs === todayMs,
  );

  return (
    <LinkRow
      icon="checkmark-done"
      tone="success"
      titleWeight="semibold"
      {...describeRoutineDay(occurrences, locale)}
      onPress={() => openRoute('Routines')}
    />
  );
}
