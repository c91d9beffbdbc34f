import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { usePaneWidth } from './HomePane';

// The fraction of the clock's width that the digits can take when "a.m." or "p.m." follows them.
const DIGITS_WIDTH_FRACTION = 0.76;
// The digits are fitted to this time, so that their size stays the same all day.
const WIDEST_TIME = new Date(2001, 0, 15, 22);

/** reservedWidth is the part of the pane's width that is taken beside the clock. */
export function ClockTime({ timeZone, isLarge, reservedWidth = 0 }) {
  const { formatClock } = useLocale();
  const width = usePaneWidth() - reservedWidth;
  const { time, period } = formatClock(new TZDate(useCurrentMinute(), timeZone));
  return (
    <View accessible role="timer" style={styles.time}>
      <ScaledText
        variant={isLarge ? 'largeClock' : 'clock'}
        fittedText={formatClock(WIDEST_TIME).time}
        availableWidth={width * (period ? DIGITS_WIDTH_FRACTION : 1)}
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
  const { isTablet } = useLayout();
  const paneWidth = usePaneWidth();
  const dayPart = formatDayPart(now);
  const phoneVariant = isCentered ? 'subtitle' : 'subheading';
  const regularDateVariant = isTablet ? 'subheading' : 'body';
  // At these scales the weekday and the part of the day still share one line on a phone.
  const maxScale = isCentered || isTablet ? 1.25 : 1.55;
  const align = isCentered ? 'center' : 'left';
  return (
    <View accessible style={styles.date}>
      <ScaledText
        variant={isTablet ? 'title' : phoneVariant}
        // No-break spaces fit all of it to one line.
        fittedText={isTablet ? dayPart.replace(/[ -]/g, '\u00A0') : undefined}
        availableWidth={paneWidth}
        weight="semibold"
        maxScale={maxScale}
        align={align}
      >
        {dayPart}
      </ScaledText>
      <ScaledText
        variant={isCentered ? 'heading' : regularDateVariant}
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
