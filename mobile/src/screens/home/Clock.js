import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { usePaneWidth } from './HomePane';

// The fraction of the pane's width that the digits can take when "a.m." or "p.m." follows them.
const DIGITS_WIDTH_FRACTION = 0.76;

export function ClockTime({ timeZone, isLarge }) {
  const { formatClock } = useLocale();
  const paneWidth = usePaneWidth();
  const { time, period } = formatClock(new TZDate(useCurrentMinute(), timeZone));
  return (
    <View accessible role="timer" style={styles.time}>
      <ScaledText
        variant={isLarge ? 'largeClock' : 'clock'}
        availableWidth={paneWidth * (period ? DIGITS_WIDTH_FRACTION : 1)}
      >
        {time}
      </ScaledText>
      {period && (
        <ScaledText variant={isLarge ? 'heading' : 'subheading'} maxScale={1.2}>
          {period}
        </ScaledText>
      )}
    </View>
  );
}

/** The weekday with the part of the day, above the date. */
export function ClockDate({ timeZone, isCentered }) {
  const { formatDate, formatDayPart } = useLocale();
  const now = new TZDate(useCurrentMinute(), timeZone);
  const regularVariant = useLayout().isTablet ? 'heading' : 'subheading';
  // At these scales the weekday and the part of the day still share one line on a phone.
  const maxScale = isCentered ? 1.25 : 1.55;
  const align = isCentered ? 'center' : 'left';
  return (
    <View accessible style={styles.date}>
      <ScaledText
        variant={isCentered ? 'subtitle' : regularVariant}
        weight="semibold"
        maxScale={maxScale}
        align={align}
      >
        {formatDayPart(now)}
      </ScaledText>
      <ScaledText
        variant={isCentered ? 'heading' : 'body'}
        weight="regular"
        maxScale={maxScale}
        color="secondaryText"
        align={align}
      >
        {formatDate(now)}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    // Digits have no descenders, so their line box has unused height.
    marginBottom: -6,
  },
  date: { flexShrink: 1 },
});
