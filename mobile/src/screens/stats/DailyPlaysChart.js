import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';

const PHONE_PLOT_HEIGHT = 150;
const TABLET_PLOT_HEIGHT = 320;
const BAR_WIDTH_RATIO = 0.72;
const EMPTY_BAR_HEIGHT = 3;

function AxisLabel(textProps) {
  return <ScaledText variant="label" color="secondaryText" maxScale={1.3} {...textProps} />;
}

function Bars({ days, maxPlayCount, width, height }) {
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
      showGradient
      hideAxesAndRules
      disablePress
      disableScroll
    />
  );
}

/** One bar for each of days. The axes are ScaledText, because the library's labels do not reflow. */
export default function DailyPlaysChart({ days, maxPlayCount }) {
  const { translate, formatDate } = useLocale();
  const { isTablet, shouldStack, sizeClass } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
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
            <Bars days={days} maxPlayCount={maxPlayCount} width={width} height={height} />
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
});
