import { StyleSheet, View } from 'react-native';
import { Icon, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useIsAcknowledged } from '../../hooks/calendar/useReminderClosures';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { getDayStart } from '../../utils/calendar/wallClock';
import { usePaneWidth } from './HomePane';

const MIN_COLUMNS_WIDTH_EM = 16;
const MIN_TIME_COLUMN_WIDTH_EM = 24;
const DAY_COLUMN_WIDTH_EM = 5.3;

/** Returns whether the pane fits an event's day beside its title. */
export function useHasEventColumns() {
  const { em } = useHomeMetrics();
  return usePaneWidth() >= MIN_COLUMNS_WIDTH_EM * em;
}

function LaterEventRow({ occurrence, nowMs, hasColumns, accessible }) {
  const { em } = useHomeMetrics();
  const locale = useLocale();
  const isAcknowledged = useIsAcknowledged(occurrence);
  const { day, time, dayAndTime, acknowledgedHeadline } = describeOccurrence(
    occurrence,
    nowMs,
    locale,
  );
  const longLabel = isAcknowledged ? acknowledgedHeadline : dayAndTime;
  const isToday = getDayStart(occurrence.startMs) === getDayStart(nowMs);
  const hasTimeColumn = usePaneWidth() >= MIN_TIME_COLUMN_WIDTH_EM * em;
  const shortLabel = isToday && time && !hasTimeColumn ? time : day;
  return (
    <View accessible={accessible} style={hasColumns && styles.columns}>
      <ScaledText
        variant="secondary"
        color="secondaryText"
        style={{ minWidth: DAY_COLUMN_WIDTH_EM * em }}
      >
        {hasColumns ? shortLabel : longLabel}
      </ScaledText>
      <ScaledText weight="semibold" style={hasColumns && styles.text}>
        {occurrence.title}
      </ScaledText>
      {isAcknowledged && hasColumns && (
        <View
          role="img"
          aria-label={locale.translate('calendar.reminder.acknowledged')}
          style={styles.mark}
        >
          <Icon name="checkmark-circle" size={22} color="successText" />
        </View>
      )}
      {hasTimeColumn && time && (
        <ScaledText variant="secondary" color="secondaryText">
          {time}
        </ScaledText>
      )}
    </View>
  );
}

/** The events after the next one, as the content of a card without padding. */
export default function LaterEvents({ occurrences, ...rowProps }) {
  const { isTablet } = useLayout();
  const { em } = useHomeMetrics();
  const hasColumns = useHasEventColumns();
  const padding = isTablet ? styles.largePadding : styles.padding;
  return (
    <View style={[padding, { gap: hasColumns ? em / 10 : spacing.sm }]}>
      {occurrences.map((occurrence) => (
        <LaterEventRow
          key={occurrence.key}
          occurrence={occurrence}
          hasColumns={hasColumns}
          {...rowProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  largePadding: { paddingHorizontal: 20, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
  mark: { alignSelf: 'center' },
});
