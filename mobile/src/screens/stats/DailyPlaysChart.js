import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { countFamilyPlays } from '../../utils/stats/dailyPlayCounts';

const PHONE_PLOT_HEIGHT = 150;
const TABLET_PLOT_HEIGHT = 320;
const BAR_WIDTH_RATIO = 0.72;
const EMPTY_BAR_HEIGHT = 3;

function AxisLabel(textProps) {
  return <ScaledText variant="label" color="secondaryText" maxScale={1.3} {...textProps} />;
}

/** Covers the top of a bar, in proportion to the family's share of the day's plays. */
function FamilySegment({ day, barWidth }) {
  const palette = usePalette();
  const familyCount = countFamilyPlays(day);
  if (familyCount === 0) return null;
  const height = `${(100 * familyCount) / day.playCount}%`;
  return (
    <View style={[styles.bar, { borderRadius: barWidth / 2 }]}>
      <View style={{ height, backgroundColor: palette.progressTrack }} />
    </View>
  );
}

function LegendItem({ color, label }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AxisLabel style={styles.legendLabel}>{label}</AxisLabel>
    </View>
  );
}

function Bars({ days, maxPlayCount, hasFamilySegments, width, height }) {
  const { chartBarGradient, chartHighlightBar } = usePalette();
  // The last bar has no gap after it.
  const dayWidth = width / (days.length - 1 + BAR_WIDTH_RATIO);
  const barWidth = dayWidth * BAR_WIDTH_RATIO;
  const bars = days.map(({ playCount }, index) => {
    const isToday = index === days.length - 1;
    const [gradientColor, frontColor] = isToday
      ? [chartHighlightBar, chartHighlightBar]
      : chartBarGradient;
    return { value: playCount, gradientColor, frontColor };
  });

  return (
    <BarChart
      data={bars}
      maxValue={maxPlayCount}
      width={width}
      height={height}
      minHeight={EMPTY_BAR_HEIGHT}
      barWidth={barWidth}
      barBorderRadius={barWidth / 2}
      spacing={dayWidth - barWidth}
      initialSpacing={0}
      endSpacing={0}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      barInnerComponent={
        hasFamilySegments
          ? (_bar, index) => <FamilySegment day={days[index]} barWidth={barWidth} />
          : undefined
      }
      showGradient
      hideAxesAndRules
      disablePress
      disableScroll
    />
  );
}

/**
 * One bar for each of days. With seniorName, the family's plays are its pale part.
 * The axes are ScaledText, because the library's labels do not reflow.
 */
export default function DailyPlaysChart({ days, maxPlayCount, seniorName }) {
  const { translate, formatDate } = useLocale();
  const { isTablet, shouldStack, sizeClass } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const palette = usePalette();
  const hasFamilySegments = Boolean(seniorName) && days.some((day) => countFamilyPlays(day) > 0);
  const height = isTablet ? TABLET_PLOT_HEIGHT : PHONE_PLOT_HEIGHT;
  const middleDay = days[Math.floor(days.length / 2)];
  const hasMiddleLabel = !shouldStack && sizeClass !== 'compact';

  return (
    <View style={styles.chart}>
      <View style={[styles.plotRow, { height }]}>
        <View style={styles.countAxis}>
          <AxisLabel>{maxPlayCount}</AxisLabel>
          <AxisLabel>{0}</AxisLabel>
        </View>
        <View aria-hidden testID="daily-play-bars" onLayout={handleLayout} style={styles.plot}>
          {width > 0 && (
            <Bars
              days={days}
              hasFamilySegments={hasFamilySegments}
              maxPlayCount={maxPlayCount}
              width={width}
              height={height}
            />
          )}
        </View>
      </View>
      <View style={styles.dateAxis}>
        <AxisLabel style={styles.outerLabel}>{formatDate(days[0].date, 'short')}</AxisLabel>
        {hasMiddleLabel && <AxisLabel>{formatDate(middleDay.date, 'short')}</AxisLabel>}
        <AxisLabel
          weight="semibold"
          color="chartHighlightText"
          align="right"
          style={hasMiddleLabel && styles.outerLabel}
        >
          {translate('common.time.today')}
        </AxisLabel>
      </View>
      {hasFamilySegments && (
        <View style={styles.legend}>
          <LegendItem color={palette.chartBarGradient[0]} label={seniorName} />
          <LegendItem color={palette.progressTrack} label={translate('stats.family.legend')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md, pointerEvents: 'none' },
  plotRow: { flexDirection: 'row', gap: spacing.sm },
  countAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  dateAxis: { flexDirection: 'row' },
  outerLabel: { flex: 1 },
  bar: { flex: 1, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: radius.round },
});
