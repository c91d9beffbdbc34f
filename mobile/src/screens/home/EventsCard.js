import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientSurface, Icon, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { getDayStart } from '../../utils/calendar/wallClock';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { usePaneWidth } from './HomePane';

const MIN_COLUMNS_WIDTH_EM = 16;
const MIN_TIME_COLUMN_WIDTH_EM = 24;
const DAY_COLUMN_WIDTH_EM = 5.3;

function LaterEventRow({ occurrence, nowMs, hasColumns, accessible }) {
  const { em } = useHomeMetrics();
  const { day, time, dayAndTime } = describeOccurrence(occurrence, nowMs, useLocale());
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
        {hasColumns ? shortLabel : dayAndTime}
      </ScaledText>
      <ScaledText weight="semibold" style={hasColumns && styles.text}>
        {occurrence.title}
      </ScaledText>
      {hasTimeColumn && time && (
        <ScaledText variant="secondary" color="secondaryText">
          {time}
        </ScaledText>
      )}
    </View>
  );
}

/** The first of occurrences, highlighted, above the others. With onPress it is one button. */
function EventsCard({ occurrences, nowMs, isLarge, onPress }) {
  const locale = useLocale();
  const { isTablet } = useLayout();
  const { em } = useHomeMetrics();
  const hasColumns = usePaneWidth() >= MIN_COLUMNS_WIDTH_EM * em;
  const [nextOccurrence, ...laterOccurrences] = occurrences;
  const padding = isLarge || isTablet ? styles.largePadding : styles.padding;
  const { headline, dayAndTime } = describeOccurrence(nextOccurrence, nowMs, locale);
  const hasShortHeadline = (isLarge || !hasColumns) && nextOccurrence.startMs > nowMs;
  const hasLongTitle = isLongTitle(nextOccurrence.title);
  const titleVariant = isLarge || isTablet ? 'subtitle' : 'heading';
  const buttonProps = onPress && {
    label: occurrences
      .map((item) => `${item.title}, ${describeOccurrence(item, nowMs, locale).dayAndTime}`)
      .join('; '),
    accessibilityHint: locale.translate('home.events.openHint'),
    onPress,
  };

  return (
    <SurfaceCard isPadded={false} {...buttonProps}>
      <GradientSurface accessible={!onPress} style={[styles.nextEvent, padding]}>
        <View style={styles.text}>
          <ScaledText variant={isLarge && hasColumns ? 'body' : 'secondary'} color="actionText">
            {hasShortHeadline ? dayAndTime : headline}
          </ScaledText>
          <ScaledText
            variant={hasLongTitle ? 'body' : titleVariant}
            weight="semibold"
            color="actionText"
          >
            {nextOccurrence.title}
          </ScaledText>
        </View>
        {hasColumns && !isLarge && !hasLongTitle && (
          <Icon name="calendar" size={32} color="actionText" />
        )}
      </GradientSurface>
      {laterOccurrences.length > 0 && (
        <View style={[padding, { gap: hasColumns ? em / 10 : spacing.sm }]}>
          {laterOccurrences.map((occurrence) => (
            <LaterEventRow
              key={occurrence.key}
              occurrence={occurrence}
              nowMs={nowMs}
              hasColumns={hasColumns}
              accessible={!onPress}
            />
          ))}
        </View>
      )}
    </SurfaceCard>
  );
}

export default memo(EventsCard);

const styles = StyleSheet.create({
  nextEvent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  largePadding: { paddingHorizontal: 20, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
});
