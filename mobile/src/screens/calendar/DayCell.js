import { millisecondsInDay } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonSurface, ScaledText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import { isAnniversary } from '../../utils/calendar/agenda';
import { listOccurrences } from '../../utils/calendar/occurrences';
import { convertToDisplayDate, getWeekday } from '../../utils/calendar/wallClock';

export const MAX_DAY_TEXT_SCALE = 1.5;

function selectDotColor(occurrences, isSelected) {
  if (occurrences.length === 0) return 'transparent';
  if (isSelected) return 'actionText';
  return occurrences.some(isAnniversary) ? 'dangerText' : 'accentText';
}

/** One day of the strip, with a dot when it has an event. */
function DayCell({ events, dayMs, isToday, isSelected, width, onPress }) {
  const { translate, formatDate, formatWeekday } = useLocale();
  const palette = usePalette();
  const date = convertToDisplayDate(dayMs);
  const occurrences = listOccurrences(events, {
    afterMs: dayMs,
    beforeMs: dayMs + millisecondsInDay,
  });
  const label = [
    isToday && translate('common.time.today'),
    formatDate(date, 'weekdayMonthDay'),
    translate('calendar.strip.eventCount', { count: occurrences.length }),
    isSelected && translate('calendar.strip.selected'),
  ];
  const textProps = {
    color: isSelected ? 'actionText' : 'primaryText',
    maxScale: MAX_DAY_TEXT_SCALE,
  };

  return (
    <ButtonSurface
      variant={isSelected ? 'primary' : 'text'}
      borderRadius={radius.card - spacing.xs}
      label={label.filter(Boolean).join(', ')}
      isRepeatable
      style={[styles.cell, { width }]}
      onPress={() => onPress(dayMs)}
    >
      <ScaledText variant="label" {...textProps}>
        {isToday
          ? translate('calendar.strip.today')
          : formatWeekday(getWeekday(dayMs), 'abbreviated')}
      </ScaledText>
      <ScaledText variant="subheading" weight="bold" {...textProps}>
        {String(date.getDate())}
      </ScaledText>
      <View
        style={[styles.dot, { backgroundColor: palette[selectDotColor(occurrences, isSelected)] }]}
      />
    </ButtonSurface>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  // DayStrip's FlatList would clip a shadow.
  cell: { paddingVertical: spacing.sm, boxShadow: 'none' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round },
});
