import { StyleSheet, View } from 'react-native';
import { GradientSurface, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useUpcomingEvents } from '../../hooks/calendar/useUpcomingEvents';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { radius, spacing } from '../../theme';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { shortenText } from '../../utils/text';
import PhotoCredit, { useBandTextProps } from './PhotoCredit';

const MAX_EVENT_TITLE_LENGTH = 48;
const MAX_INLINE_CREDIT_SCALE = 1.2;
// The largest share of the band's width that the event takes, by what else is in its row.
const EVENT_WIDTH_RATIOS = { withCredit: 0.3, withClock: 0.48, alone: 1 };

function Clock() {
  const { formatClock, formatDate, formatDayPart } = useLocale();
  const { isShort } = useLayout();
  const textProps = useBandTextProps();
  const now = useDeviceMinute();
  return (
    <View accessible style={styles.clock}>
      <View style={styles.timeRow}>
        <ScaledText variant={isShort ? 'prompt' : 'clock'} maxScale={1}>
          {formatClock(now).time}
        </ScaledText>
        <ScaledText {...textProps.secondary}>{formatDate(now, 'monthDay')}</ScaledText>
      </View>
      <ScaledText {...textProps.primary}>{formatDayPart(now)}</ScaledText>
    </View>
  );
}

function NextEvent({ maxWidth }) {
  const locale = useLocale();
  const textProps = useBandTextProps();
  const { occurrences, nowMs } = useUpcomingEvents(1);
  const [occurrence] = occurrences;
  if (!occurrence) return null;

  const { dayAndTime, headline } = describeOccurrence(occurrence, nowMs, locale);
  const lineProps = { color: 'actionText', availableWidth: maxWidth - 2 * spacing.lg };
  return (
    <GradientSurface accessible style={[styles.event, { maxWidth }]}>
      <ScaledText {...textProps.secondary} {...lineProps}>
        {occurrence.startMs > nowMs ? dayAndTime : headline}
      </ScaledText>
      <ScaledText
        {...textProps[isLongTitle(occurrence.title) ? 'longPrimary' : 'primary']}
        {...lineProps}
      >
        {shortenText(occurrence.title, MAX_EVENT_TITLE_LENGTH)}
      </ScaledText>
    </GradientSurface>
  );
}

/** The time, the day, the next event, and the caption and sender of photos. */
export default function FrameBand({ photos }) {
  const palette = usePalette();
  const { isLandscape, isShort, isTablet, textScale } = useLayout();
  const { bottom, horizontal, contentWidth } = useScreenInsets();
  const hasInlineCredit = isLandscape && (isShort || textScale <= MAX_INLINE_CREDIT_SCALE);
  const isColumn = !isLandscape && !isTablet;
  const eventRow = (hasInlineCredit && 'withCredit') || (isColumn ? 'alone' : 'withClock');
  const credit = <PhotoCredit photos={photos} />;
  const gap = isTablet ? spacing.lg : spacing.sm;

  return (
    <View style={{ gap, paddingTop: gap, paddingBottom: bottom, paddingHorizontal: horizontal }}>
      {!hasInlineCredit && (
        <>
          <View style={styles.row}>{credit}</View>
          <View style={[styles.rule, { backgroundColor: palette.divider }]} />
        </>
      )}
      <View style={isColumn ? { gap } : styles.row}>
        <Clock />
        {hasInlineCredit && (
          <>
            <View style={[styles.divider, { backgroundColor: palette.divider }]} />
            {credit}
          </>
        )}
        <NextEvent maxWidth={contentWidth * EVENT_WIDTH_RATIOS[eventRow]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
  clock: { flexShrink: 1 },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  rule: { height: 1 },
  divider: { width: 2, height: '70%' },
  event: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
