import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, SectionHeading } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import { convertToDisplayDate, getDayStart } from '../../utils/calendar/wallClock';
import OccurrenceRow from './OccurrenceRow';

/** A day's heading and its rows, which end with children. nextOccurrence is highlighted once. */
export default function AgendaDay({ day, nowMs, nextOccurrence, onOpenOccurrence, children }) {
  const { translate, formatDayHeading } = useLocale();
  const { dayMs, occurrences } = day;

  function getHighlightLabel({ key, startMs, allDay }) {
    if (key !== nextOccurrence?.key || dayMs !== getDayStart(Math.max(startMs, nowMs))) return null;
    if (startMs > nowMs) return translate('calendar.next');
    return translate(allDay ? 'common.time.today' : 'calendar.now');
  }

  return (
    <View style={styles.day}>
      <SectionHeading color={dayMs === getDayStart(nowMs) ? 'accentText' : 'secondaryText'}>
        {formatDayHeading(convertToDisplayDate(dayMs), convertToDisplayDate(nowMs))}
      </SectionHeading>
      <RowGroup>
        {occurrences.length === 0 && (
          <Row icon="calendar-clear-outline" title={translate('calendar.noEvents')} />
        )}
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            dayMs={dayMs}
            highlightLabel={getHighlightLabel(occurrence)}
            onPress={onOpenOccurrence}
          />
        ))}
        {children}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
