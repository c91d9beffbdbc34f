import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientSurface, Icon, KeepTogetherView, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useIsAcknowledged, useReminderClosures } from '../../hooks/calendar/useReminderClosures';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { isOccurrenceAcknowledged } from '../../utils/calendar/reminderClosures';
import { isOngoing } from '../../utils/calendar/upcomingSelector';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { usePaneWidth } from './HomePane';
import LaterEvents, { OngoingEvent } from './LaterEvents';

// Above this scale, the day and the time take two lines on a phone and push the title off screen.
const MAX_PHONE_HEADLINE_SCALE = 1.55;
// The pane widths from which the headline starts with "Next", and has the icon beside it.
const MIN_LONG_HEADLINE_WIDTH_EM = 16;
const MIN_ICON_WIDTH_EM = 14;

function CalendarMark({ isAcknowledged }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  return (
    <View style={styles.mark}>
      <Icon name={isAcknowledged ? 'checkmark-circle' : 'calendar'} size={28} color="actionText" />
      {isSenior && (
        <ScaledText variant="label" weight="semibold" color="actionText" maxScale={1}>
          {translate('home.week.shortTitle')}
        </ScaledText>
      )}
    </View>
  );
}

function NextEvent({ occurrence, nowMs, isLarge }) {
  const locale = useLocale();
  const { isTablet, shouldStack } = useLayout();
  const widthEm = usePaneWidth() / useHomeMetrics().em;
  const [textSize, handleTextLayout] = useMeasuredSize();
  const isAcknowledged = useIsAcknowledged(occurrence);
  const { headline, acknowledgedHeadline, dayAndTime } = describeOccurrence(
    occurrence,
    nowMs,
    locale,
  );
  const isWide = widthEm >= MIN_LONG_HEADLINE_WIDTH_EM;
  const hasShortHeadline = (isLarge || !isWide) && occurrence.startMs > nowMs;
  const openHeadline = hasShortHeadline ? dayAndTime : headline;
  const titleVariant = isLarge || isTablet ? 'subtitle' : 'heading';

  return (
    <KeepTogetherView>
      <GradientSurface style={[styles.nextEvent, (isLarge || isTablet) && styles.largePadding]}>
        <View onLayout={handleTextLayout} style={styles.text}>
          <ScaledText
            variant={isLarge && isWide ? 'body' : 'secondary'}
            color="actionText"
            maxScale={isTablet ? undefined : MAX_PHONE_HEADLINE_SCALE}
            availableWidth={textSize.width}
          >
            {isAcknowledged ? acknowledgedHeadline : openHeadline}
          </ScaledText>
          <ScaledText
            variant={isLongTitle(occurrence.title) || shouldStack ? 'body' : titleVariant}
            weight="semibold"
            color="actionText"
            availableWidth={textSize.width}
          >
            {occurrence.title}
          </ScaledText>
        </View>
        {widthEm >= MIN_ICON_WIDTH_EM && !isLarge && (
          <CalendarMark isAcknowledged={isAcknowledged} />
        )}
      </GradientSurface>
    </KeepTogetherView>
  );
}

/** One button that shows useUpcomingEvents' occurrences, with the first of them highlighted. */
function EventsCard({ occurrences, nowMs, hasLaterEvents = true, isLarge, onPress }) {
  const locale = useLocale();
  const { isSenior } = useSession();
  const [nextOccurrence, ...otherOccurrences] = occurrences;
  const ongoingOccurrences = otherOccurrences.filter((occurrence) => isOngoing(occurrence, nowMs));
  const laterOccurrences = otherOccurrences.filter(
    (occurrence) => hasLaterEvents && !isOngoing(occurrence, nowMs),
  );
  const shownOccurrences = [nextOccurrence, ...ongoingOccurrences, ...laterOccurrences];
  const [closures] = useReminderClosures();

  function describeItem(occurrence) {
    const { dayAndTime, acknowledgedHeadline } = describeOccurrence(occurrence, nowMs, locale);
    const isAcknowledged = isOccurrenceAcknowledged(closures, occurrence);
    return `${occurrence.title}, ${isAcknowledged ? acknowledgedHeadline : dayAndTime}`;
  }

  return (
    <SurfaceCard
      isPadded={false}
      label={shownOccurrences.map(describeItem).join('; ')}
      accessibilityHint={locale.translate(isSenior ? 'home.week.openHint' : 'home.events.openHint')}
      onPress={onPress}
    >
      <NextEvent occurrence={nextOccurrence} nowMs={nowMs} isLarge={isLarge} />
      {ongoingOccurrences.map((occurrence) => (
        <OngoingEvent key={occurrence.key} occurrence={occurrence} nowMs={nowMs} />
      ))}
      {laterOccurrences.length > 0 && <LaterEvents occurrences={laterOccurrences} nowMs={nowMs} />}
    </SurfaceCard>
  );
}

export default memo(EventsCard);

const styles = StyleSheet.create({
  nextEvent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  largePadding: { paddingHorizontal: 20, paddingVertical: spacing.md },
  text: { flex: 1 },
  mark: { alignItems: 'center' },
});
