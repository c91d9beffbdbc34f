import { StyleSheet, View } from 'react-native';
import { Button, Row, SyncBadge } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useCompletionWrites } from '../../hooks/routines/useRoutines';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { spacing } from '../../theme';
import { getOccurrenceStatus } from '../../utils/routines/homeLine';
import { describeInstantTime } from '../../utils/routines/routineText';
import { describeTimeOfDay } from '../../utils/schedules/scheduleText';
import { STATUS_STYLES } from './statusStyles';

const MAX_SIDE_BY_SIDE_TEXT_SCALE = 1.15;

function useStatusText({ routine, completion }, status, timeZone) {
  const locale = useLocale();
  const { group } = useGroup();
  if (!completion) {
    const time = describeTimeOfDay(routine.timeOfDay, locale);
    return locale.translate(`routines.status.${status}`, { time });
  }
  const name = group?.members.find(({ id }) => id === completion.memberId)?.displayName;
  const time = describeInstantTime(completion.completedAt, timeZone, locale);
  return locale.translate(name ? 'routines.status.doneBy' : 'routines.status.done', { name, time });
}

/** A routine on one date, with the button that marks it done or undoes that. */
export default function RoutineOccurrenceRow({ occurrence, nowMs, timeZone, dayLabel }) {
  const { translate } = useLocale();
  const { isTablet, shouldStack, textScale } = useLayout();
  const { markDone, undoCompletion } = useCompletionWrites();
  const { routine, completion } = occurrence;
  const status = getOccurrenceStatus(occurrence, nowMs);
  const statusText = useStatusText(occurrence, status, timeZone);
  const syncStatus = useRowSyncStatus(completion ?? {});
  const [runMarkDone] = useAsyncAction(markDone);
  const [confirmUndo] = useConfirmedAction(
    {
      title: translate('routines.undo.question', { title: routine.title }),
      message: translate('routines.undo.message'),
      confirmLabel: translate('routines.undo.confirm'),
      isDestructive: true,
    },
    undoCompletion,
  );

  const label = translate(completion ? 'routines.undo.action' : 'routines.markDone');
  const button = (
    <Button
      shape="compact"
      variant={completion ? 'text' : 'tinted'}
      icon={completion ? undefined : 'checkmark'}
      label={label}
      aria-label={`${label}, ${routine.title}, ${dayLabel}`}
      onPress={() => (completion ? confirmUndo(completion) : runMarkDone(occurrence))}
    />
  );
  const fitsButton = !shouldStack && textScale <= MAX_SIDE_BY_SIDE_TEXT_SCALE;
  const isButtonBeside = fitsButton && (isTablet || Boolean(completion));

  return (
    <View>
      <Row
        {...STATUS_STYLES[status]}
        title={routine.title}
        titleWeight="semibold"
        subtitle={statusText}
        trailing={isButtonBeside && button}
      />
      {(syncStatus || !isButtonBeside) && (
        <View style={styles.footer}>
          <SyncBadge status={syncStatus} />
          {!isButtonBeside && button}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
