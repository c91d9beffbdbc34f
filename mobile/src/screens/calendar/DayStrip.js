import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BasePressable, Button, Icon, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { sizes, spacing } from '../../theme';
import { describeMonth } from '../../utils/calendar/monthText';
import { getMonthIndex } from '../../utils/calendar/wallClock';
import DayCell, { MAX_DAY_TEXT_SCALE } from './DayCell';

const DAY_OFFSETS = Array.from({ length: 366 }, (_value, index) => index);
// The card's border, and the padding around the days.
const STRIP_INSET = 1 + spacing.xs;

/** Returns `{cellCount, cellWidth}` such that only whole days are in view. */
function useCellLayout() {
  const { textScale, isTablet } = useLayout();
  const stripWidth = useScreenInsets(sizes.readableWidth).contentWidth - 2 * STRIP_INSET;
  const minWidth =
    sizes.touchTarget * Math.min(textScale, MAX_DAY_TEXT_SCALE) * (isTablet ? 1.5 : 1);
  const cellCount = Math.floor(stripWidth / Math.max(sizes.touchTarget, minWidth));
  return { cellCount, cellWidth: stripWidth / cellCount };
}

/**
 * A year of days from firstDayMs that scrolls sideways, under the month of the first day in view.
 * onOpenMonths receives that month's index.
 */
export default function DayStrip({
  events,
  firstDayMs,
  selectedDayMs,
  todayMs,
  onSelectDay,
  onOpenMonths,
  onReturnToToday,
}) {
  const locale = useLocale();
  const { cellCount, cellWidth } = useCellLayout();
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(firstDayMs));
  const month = describeMonth(monthIndex, locale);
  const getDay = (dayOffset) => firstDayMs + dayOffset * millisecondsInDay;
  const isAwayFromToday = selectedDayMs !== todayMs || monthIndex !== getMonthIndex(todayMs);

  function handleScroll({ nativeEvent }) {
    const dayOffset = Math.max(0, Math.round(nativeEvent.contentOffset.x / cellWidth));
    setMonthIndex(getMonthIndex(getDay(dayOffset)));
  }

  return (
    <SurfaceCard isPadded={false}>
      <View style={styles.header}>
        <BasePressable
          label={`${month}, ${locale.translate('calendar.strip.chooseMonth')}`}
          style={styles.month}
          onPress={() => onOpenMonths(monthIndex)}
        >
          <ScaledText weight="semibold" maxScale={MAX_DAY_TEXT_SCALE} style={styles.monthText}>
            {month}
          </ScaledText>
          <Icon name="chevron-down" size={24} />
        </BasePressable>
        {isAwayFromToday && (
          <Button
            variant="text"
            shape="compact"
            label={locale.translate('common.time.today')}
            aria-label={locale.translate('calendar.strip.returnToToday')}
            onPress={onReturnToToday}
          />
        )}
      </View>
      <FlatList
        horizontal
        data={DAY_OFFSETS}
        keyExtractor={String}
        renderItem={({ item: dayOffset }) => (
          <DayCell
            events={events}
            dayMs={getDay(dayOffset)}
            isToday={getDay(dayOffset) === todayMs}
            isSelected={getDay(dayOffset) === selectedDayMs}
            width={cellWidth}
            onPress={onSelectDay}
          />
        )}
        getItemLayout={(_data, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialNumToRender={cellCount}
        windowSize={5}
        snapToInterval={cellWidth}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        style={styles.days}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  month: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  monthText: { flexShrink: 1 },
  days: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
});
