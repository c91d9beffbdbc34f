import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { EmptyState, QueryState, RowGroup, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useWallClockMinute } from '../../hooks/calendar/useWallClockMinute';
import { useRoutinePlan } from '../../hooks/routines/useRoutines';
import { spacing } from '../../theme';
import { listRoutineOccurrences } from '../../utils/routines/occurrences';
import TimeZoneNote from '../calendar/TimeZoneNote';
import ListNotices from '../editors/ListNotices';
import RoutineOccurrenceRow from './RoutineOccurrenceRow';
import RoutineRow from './RoutineRow';

function DayGroup({ title, occurrences, ...rowProps }) {
  if (occurrences.length === 0) return null;
  return (
    <RowGroup title={title}>
      {occurrences.map((occurrence) => (
        <RoutineOccurrenceRow
          key={occurrence.key}
          occurrence={occurrence}
          dayLabel={title}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}

/** Today's and yesterday's occurrences with their status, and every routine. */
export default function RoutinesScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { plan, ...query } = useRoutinePlan();
  const nowMs = useWallClockMinute();
  const routines = plan.entries.map(({ routine }) => routine);
  const yesterdayOccurrences = listRoutineOccurrences(plan, nowMs - millisecondsInDay).filter(
    ({ isActive, completion }) => isActive || completion,
  );
  const dayProps = { nowMs, timeZone: plan.timeZone };
  const addAction = {
    icon: 'add',
    label: translate('routines.add'),
    onPress: () => openRoute('RoutineEditor'),
  };
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      title={translate('routines.empty.title')}
      message={translate('routines.empty.message')}
      action={addAction}
    />
  );

  return (
    <ScreenFrame
      title={translate('routines.title')}
      mainAction={routines.length > 0 && addAction}
      contentStyle={styles.content}
    >
      <ListNotices resourceName="routines">
        <TimeZoneNote />
      </ListNotices>
      {routines.length === 0 ? (
        <QueryState isEmpty query={query} emptyState={emptyState} />
      ) : (
        <>
          <DayGroup
            title={translate('common.time.today')}
            occurrences={listRoutineOccurrences(plan, nowMs)}
            {...dayProps}
          />
          <RowGroup title={translate('routines.all')} note={translate('routines.disclaimer')}>
            {routines.map((routine) => (
              <RoutineRow key={routine.id} routine={routine} />
            ))}
          </RowGroup>
          <DayGroup
            title={translate('common.time.yesterday')}
            occurrences={yesterdayOccurrences}
            {...dayProps}
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
