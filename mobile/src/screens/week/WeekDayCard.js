import { StyleSheet, View } from 'react-native';
import { GradientSurface, KeepTogetherView, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { spacing } from '../../theme';
import { convertToDisplayDate, getDayStart } from '../../utils/calendar/wallClock';
import { describeWeekTime } from '../../utils/calendar/week';

const BORDER_WIDTH = 2;
const DAY_COLUMN_WIDTH_EM = 9;
const TIME_COLUMN_WIDTH_EM = 6.6;
// The widths from which the day is beside its events, and an event's time beside its title.
const MIN_DAY_COLUMN_WIDTH_EM = 28;
const MIN_TIME_COLUMN_WIDTH_EM = 19;

function DayHeading({ dayMs, nowMs, columnWidth }) {
  const { formatDate, formatRelativeDay } = useLocale();
  const { isTablet } = useLayout();
  const backgroundColor = usePalette().accentBackground;
  const date = convertToDisplayDate(dayMs);
  const isToday = dayMs === getDayStart(nowMs);
  const Surface = isToday ? GradientSurface : View;
  const textProps = {
    color: isToday ? 'actionText' : 'accentText',
    availableWidth: columnWidth && columnWidth - 2 * spacing.lg,
  };
  return (
    <Surface
      accessible
      role="heading"
      style={[
        columnWidth ? styles.dayColumn : styles.dayBand,
        { backgroundColor, width: columnWidth },
      ]}
    >
      <ScaledText variant={isTablet ? 'subtitle' : 'heading'} weight="semibold" {...textProps}>
        {formatRelativeDay(date, convertToDisplayDate(nowMs))}
      </ScaledText>
      <ScaledText variant="secondary" {...textProps}>
        {formatDate(date, 'monthDay')}
      </ScaledText>
    </Surface>
  );
}

function WeekEvent({ occurrence, dayMs, width }) {
  const locale = useLocale();
  const { isTablet } = useLayout();
  const { em } = useHomeMetrics();
  const timeWidth = width >= MIN_TIME_COLUMN_WIDTH_EM * em ? TIME_COLUMN_WIDTH_EM * em : undefined;
  const textWidth = timeWidth ? width - timeWidth - spacing.md : width;
  return (
    <KeepTogetherView accessible style={timeWidth && styles.eventColumns}>
      <ScaledText
        variant="subheading"
        weight="regular"
        color="secondaryText"
        availableWidth={timeWidth ?? width}
        style={{ width: timeWidth }}
      >
        {describeWeekTime(occurrence, dayMs, locale)}
      </ScaledText>
      <View style={{ width: textWidth }}>
        <ScaledText
          variant={isTablet ? 'subtitle' : 'heading'}
          weight="semibold"
          availableWidth={textWidth}
        >
          {occurrence.title}
        </ScaledText>
        {occurrence.note ? (
          <ScaledText color="secondaryText" availableWidth={textWidth}>
            {occurrence.note}
          </ScaledText>
        ) : null}
      </View>
    </KeepTogetherView>
  );
}

/** A day of listWeekDays. isSpoken outlines it while it is read aloud. */
export default function WeekDayCard({ day: { dayMs, occurrences }, nowMs, isSpoken, onLayout }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const palette = usePalette();
  const { em } = useHomeMetrics();
  const { contentWidth } = useScreenInsets();
  const hasDayColumn = contentWidth >= MIN_DAY_COLUMN_WIDTH_EM * em;
  const columnWidth = hasDayColumn ? DAY_COLUMN_WIDTH_EM * em : undefined;
  const paddingHorizontal = isTablet ? spacing.xl : spacing.lg;
  const eventWidth = contentWidth - (columnWidth ?? 0) - 2 * (paddingHorizontal + BORDER_WIDTH);
  const borderColor = isSpoken ? palette.accentText : palette.cardBorder;

  return (
    <KeepTogetherView onLayout={onLayout} style={isTablet && styles.growing}>
      <SurfaceCard
        isPadded={false}
        style={[styles.card, hasDayColumn && styles.cardColumns, { borderColor }]}
      >
        <DayHeading dayMs={dayMs} nowMs={nowMs} columnWidth={columnWidth} />
        <View style={[styles.events, { paddingHorizontal }]}>
          {occurrences.map((occurrence) => (
            <WeekEvent
              key={occurrence.key}
              occurrence={occurrence}
              dayMs={dayMs}
              width={eventWidth}
            />
          ))}
          {occurrences.length === 0 && (
            <ScaledText color="secondaryText" style={{ width: eventWidth }}>
              {translate('home.week.emptyToday')}
            </ScaledText>
          )}
        </View>
      </SurfaceCard>
    </KeepTogetherView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { flexGrow: 1, borderWidth: BORDER_WIDTH },
  cardColumns: { flexDirection: 'row' },
  dayColumn: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  dayBand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  events: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  eventColumns: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
});
