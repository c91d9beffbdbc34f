import { StyleSheet, View } from 'react-native';
import { Icon, KeepTogetherView, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useIsAcknowledged } from '../../hooks/calendar/useReminderClosures';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { estimateTextWidth, spacing } from '../../theme';
import { describeOngoing, describeStart } from '../../utils/calendar/occurrenceText';
import { usePaneWidth } from './HomePane';

// The size of a label's regular, secondary text relative to the bold body text that is estimated.
const LABEL_WIDTH_RATIO = 0.83;
// A wider label takes the width that it needs, and does not move the other rows' titles.
const MAX_LABEL_COLUMN_FRACTION = 0.5;

function useRowPadding() {
  return useLayout().isTablet ? 20 : spacing.lg;
}

/** A label and a title. A title that does not fit beside the label goes below it, whole. */
function EventRow({ occurrence, label, labelColor, labelWidth, ...viewProps }) {
  const { translate } = useLocale();
  const isAcknowledged = useIsAcknowledged(occurrence);
  const availableWidth = usePaneWidth() - 2 * useRowPadding() - (isAcknowledged ? 36 : 2);
  return (
    <KeepTogetherView {...viewProps}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <ScaledText
            variant="secondary"
            color={labelColor}
            availableWidth={availableWidth}
            style={[styles.text, { minWidth: labelWidth }]}
          >
            {label}
          </ScaledText>
          <ScaledText weight="semibold" availableWidth={availableWidth} style={styles.text}>
            {occurrence.title}
          </ScaledText>
        </View>
        {isAcknowledged && (
          <View role="img" aria-label={translate('calendar.reminder.acknowledged')}>
            <Icon name="checkmark-circle" size={22} color="successText" />
          </View>
        )}
      </View>
    </KeepTogetherView>
  );
}

/** The tinted line of an occurrence that isOngoing, in a card without padding. */
export function OngoingEvent({ occurrence, nowMs }) {
  const locale = useLocale();
  const backgroundColor = usePalette().accentBackground;
  return (
    <EventRow
      occurrence={occurrence}
      label={describeOngoing(occurrence, nowMs, locale)}
      labelColor="accentText"
      style={[styles.ongoing, { backgroundColor, paddingHorizontal: useRowPadding() }]}
    />
  );
}

/** The events after the next one, in a card without padding. */
export default function LaterEvents({ occurrences, nowMs, accessible }) {
  const locale = useLocale();
  const { em } = useHomeMetrics();
  const padding = useLayout().isTablet ? spacing.sm : 6;
  const maxColumnWidth = usePaneWidth() * MAX_LABEL_COLUMN_FRACTION;
  const labels = occurrences.map((occurrence) => describeStart(occurrence, nowMs, locale));
  const labelWidths = labels.map((label) => estimateTextWidth(label, LABEL_WIDTH_RATIO * em));
  const labelWidth = Math.max(0, ...labelWidths.filter((width) => width <= maxColumnWidth));

  return (
    <View style={{ gap: em / 10, paddingHorizontal: useRowPadding() }}>
      {occurrences.map((occurrence, index) => (
        <EventRow
          key={occurrence.key}
          occurrence={occurrence}
          label={labels[index]}
          labelColor="secondaryText"
          labelWidth={labelWidth}
          accessible={accessible}
          // The card's padding belongs to its rows, so that no page ends with that padding alone.
          style={{
            paddingTop: index === 0 ? padding : 0,
            paddingBottom: index === occurrences.length - 1 ? padding : 0,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ongoing: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
