import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, IconTile, ScaledText, SyncBadge } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { isAnniversary } from '../../utils/calendar/agenda';
import {
  describeDayPosition,
  describeRule,
  describeTimeSpan,
} from '../../utils/calendar/occurrenceText';
import { hasReminder } from '../../utils/calendar/reminders';
import { shortenText } from '../../utils/text';

const MAX_NOTE_LENGTH = 60;

function selectTile(occurrence) {
  if (isAnniversary(occurrence)) return { icon: 'gift', tone: 'danger' };
  if (occurrence.event.recurrence) return { icon: 'repeat' };
  return { icon: occurrence.allDay ? 'calendar' : 'time' };
}

function describeSeries({ event, isChanged }, locale) {
  if (isChanged) return locale.translate('calendar.series.oneTimeChange');
  return event.recurrence && describeRule(event, locale, true);
}

/** An occurrence on the day dayMs, as a row of a RowGroup. highlightLabel, such as "Next", tints it. */
function OccurrenceRow({ occurrence, dayMs, highlightLabel, onPress }) {
  const locale = useLocale();
  const palette = usePalette();
  const { shouldStack } = useLayout();
  const syncStatus = useRowSyncStatus(occurrence.event);
  const [{ width }, handleTextLayout] = useMeasuredSize();
  const { translate } = locale;
  const details = [
    highlightLabel,
    describeTimeSpan(occurrence, dayMs, locale, { includesEndTime: !occurrence.event.recurrence }),
    describeDayPosition(occurrence, dayMs, locale),
    describeSeries(occurrence, locale),
  ];
  const detailText = details.filter(Boolean).join(' · ');
  const label = [
    occurrence.title,
    detailText,
    hasReminder(occurrence) && translate('calendar.reminder.label'),
    syncStatus && translate(`common.${syncStatus}`),
  ];
  const detailProps = {
    variant: 'secondary',
    color: highlightLabel ? 'accentText' : 'secondaryText',
    availableWidth: width,
  };

  return (
    <BasePressable
      label={label.filter(Boolean).join(', ')}
      accessibilityHint={occurrence.note ?? undefined}
      style={[styles.row, highlightLabel && { backgroundColor: palette.accentBackground }]}
      onPress={() => onPress(occurrence)}
    >
      {!shouldStack && <IconTile {...selectTile(occurrence)} />}
      <View onLayout={handleTextLayout} style={styles.text}>
        <ScaledText weight="semibold" availableWidth={width}>
          {occurrence.title}
        </ScaledText>
        <ScaledText {...detailProps}>{detailText}</ScaledText>
        {occurrence.note ? (
          <ScaledText {...detailProps}>{shortenText(occurrence.note, MAX_NOTE_LENGTH)}</ScaledText>
        ) : null}
        <SyncBadge status={syncStatus} style={styles.badge} />
      </View>
      {hasReminder(occurrence) && <Icon name="notifications" size={20} color={detailProps.color} />}
    </BasePressable>
  );
}

export default memo(OccurrenceRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  badge: { marginTop: spacing.sm },
});
