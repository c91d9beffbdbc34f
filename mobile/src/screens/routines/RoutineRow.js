import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { describeDays, describeTimeOfDay } from '../../utils/schedules/scheduleText';

/** A routine's time and days. It opens the editor. */
export default function RoutineRow({ routine }) {
  const locale = useLocale();
  const { openRoute } = useAppNavigation();
  const syncStatus = useRowSyncStatus(routine);
  const details = [
    !routine.enabled && locale.translate('routines.paused'),
    describeTimeOfDay(routine.timeOfDay, locale),
    describeDays(routine.days, locale),
    syncStatus && locale.translate(`common.${syncStatus}`),
  ];

  return (
    <LinkRow
      icon={routine.enabled ? 'repeat' : 'pause'}
      tone={routine.enabled ? 'accent' : 'warning'}
      title={routine.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openRoute('RoutineEditor', { routineId: routine.id })}
    />
  );
}
