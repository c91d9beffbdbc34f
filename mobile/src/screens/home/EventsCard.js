import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientSurface, Icon, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useIsAcknowledged } from '../../hooks/calendar/useReminderClosures';
import { spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { isLongTitle } from '../../utils/home/isLongTitle';
import LaterEvents, { useHasEventColumns } from './LaterEvents';

// Above this scale, the day and the time take two lines on a phone and push the title off screen.
const MAX_PHONE_HEADLINE_SCALE = 1.55;

/** The first of occurrences, highlighted, above the others. With onPress it is one button. */
function EventsCard({ occurrences, nowMs, isLarge, onPress }) {
  const locale = useLocale();
  const { isTablet, shouldStack } = useLayout();
  const hasColumns = useHasEventColumns();
  const [nextOccurrence, ...laterOccurrences] = occurrences;
  const padding = isLarge || isTablet ? styles.largePadding : styles.padding;
  const isAcknowledged = useIsAcknowledged(nextOccurrence);
  const { headline, acknowledgedHeadline, dayAndTime } = describeOccurrence(
    nextOccurrence,
    nowMs,
    locale,
  );
  const hasShortHeadline = (isLarge || !hasColumns) && nextOccurrence.startMs > nowMs;
  const openHeadline = hasShortHeadline ? dayAndTime : headline;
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
          <ScaledText
            variant={isLarge && hasColumns ? 'body' : 'secondary'}
            color="actionText"
            maxScale={isTablet ? undefined : MAX_PHONE_HEADLINE_SCALE}
          >
            {isAcknowledged ? acknowledgedHeadline : openHeadline}
          </ScaledText>
          <ScaledText
            variant={hasLongTitle || shouldStack ? 'body' : titleVariant}
            weight="semibold"
            color="actionText"
          >
            {nextOccurrence.title}
          </ScaledText>
        </View>
        {hasColumns && !isLarge && !hasLongTitle && (
          <Icon
            name={isAcknowledged ? 'checkmark-circle' : 'calendar'}
            size={32}
            color="actionText"
          />
        )}
      </GradientSurface>
      {laterOccurrences.length > 0 && (
        <LaterEvents occurrences={laterOccurrences} nowMs={nowMs} accessible={!onPress} />
      )}
    </SurfaceCard>
  );
}

export default memo(EventsCard);

const styles = StyleSheet.create({
  nextEvent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  largePadding: { paddingHorizontal: 20, paddingVertical: spacing.md },
  text: { flex: 1 },
});
