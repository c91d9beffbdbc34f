import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientSurface, Icon, ScaledText, SurfaceCard, SyncBadge } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { describeDayPosition, describeTimeSpan } from '../../utils/calendar/occurrenceText';
import { hasReminder } from '../../utils/calendar/reminders';

function selectIconName(occurrence) {
  if (hasReminder(occurrence)) return 'notifications';
  return occurrence.event.recurrence ? 'repeat' : 'chevron-forward';
}

/** An occurrence on the day dayMs. highlightLabel, such as "Next", puts it on the gradient. */
function OccurrenceRow({ occurrence, dayMs, highlightLabel, onPress }) {
  const locale = useLocale();
  const palette = usePalette();
  const syncStatus = useRowSyncStatus(occurrence.event);
  const [{ width }, handleTextLayout] = useMeasuredSize();
  const { translate } = locale;
  const { recurrence } = occurrence.event;
  const recurrenceText = recurrence && translate(`calendar.recurrences.${recurrence}`);
  const includesEndTime = Boolean(highlightLabel) || !recurrence;
  const details = [
    highlightLabel,
    describeTimeSpan(occurrence, dayMs, locale, { includesEndTime }),
    describeDayPosition(occurrence, dayMs, locale),
    !highlightLabel && recurrenceText,
  ];
  const detailText = details.filter(Boolean).join(' · ');
  const label = [
    occurrence.title,
    detailText,
    hasReminder(occurrence) && translate('calendar.reminder.label'),
    syncStatus && translate(`common.${syncStatus}`),
  ];
  const detailColor = highlightLabel ? 'actionText' : 'secondaryText';

  return (
    <SurfaceCard
      label={label.filter(Boolean).join(', ')}
      style={[styles.card, highlightLabel && { borderWidth: 0, boxShadow: palette.actionShadow }]}
      onPress={() => onPress(occurrence)}
    >
      {highlightLabel ? (
        <GradientSurface style={[StyleSheet.absoluteFill, styles.gradient]} />
      ) : (
        <View style={[styles.accentBar, { backgroundColor: palette.accentText }]} />
      )}
      <View onLayout={handleTextLayout} style={styles.text}>
        <View style={highlightLabel && styles.reversed}>
          <ScaledText
            variant={highlightLabel ? 'heading' : 'body'}
            weight="semibold"
            color={highlightLabel ? 'actionText' : 'primaryText'}
            availableWidth={width}
          >
            {occurrence.title}
          </ScaledText>
          <ScaledText variant="secondary" color={detailColor} availableWidth={width}>
            {detailText}
          </ScaledText>
        </View>
        <SyncBadge status={syncStatus} style={styles.badge} />
      </View>
      <Icon name={selectIconName(occurrence)} color={detailColor} />
    </SurfaceCard>
  );
}

export default memo(OccurrenceRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  gradient: { borderRadius: radius.card },
  accentBar: { alignSelf: 'stretch', width: 5, borderRadius: radius.round },
  text: { flex: 1 },
  reversed: { flexDirection: 'column-reverse' },
  badge: { marginTop: spacing.sm },
});
