import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList, SectionHeading } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import { convertToDisplayDate, getDayStart } from '../../utils/calendar/wallClock';
import ListNotices from '../editors/ListNotices';
import OccurrenceRow from './OccurrenceRow';
import SeriesActionSheet from './SeriesActionSheet';
import TimeZoneNote from './TimeZoneNote';

function DayHeading({ dayMs, nowMs, action }) {
  const { formatDayHeading } = useLocale();
  return (
    <View style={styles.heading}>
      <SectionHeading
        color={dayMs === getDayStart(nowMs) ? 'accentText' : 'secondaryText'}
        style={styles.headingText}
      >
        {formatDayHeading(convertToDisplayDate(dayMs), convertToDisplayDate(nowMs))}
      </SectionHeading>
      <View style={styles.headingAction}>{action}</View>
    </View>
  );
}

/**
 * The items of buildUpcomingItems or buildPastItems, each opening its editor. With highlightsNext
 * the first row is highlighted. headingAction is shown beside the first day's heading.
 */
export default function AgendaList({
  items,
  nowMs,
  highlightsNext = false,
  headingAction,
  onEndReached,
  ...listProps
}) {
  const { translate } = useLocale();
  const navigation = useNavigation();
  const { openRoute } = useAppNavigation();
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedOccurrence = items.find(
    ({ occurrence }) => occurrence?.key === selectedKey,
  )?.occurrence;
  const highlightedItem = highlightsNext && items.find(({ occurrence }) => occurrence);

  const openOccurrence = useCallback(
    ({ key, event }) =>
      event.recurrence ? setSelectedKey(key) : openRoute('EventEditor', { eventId: event.id }),
    [openRoute],
  );

  function getHighlightLabel(occurrence) {
    if (occurrence.startMs > nowMs) return translate('calendar.next');
    return translate(occurrence.allDay ? 'common.time.today' : 'calendar.now');
  }

  function renderItem({ item, index }) {
    const { dayMs, occurrence } = item;
    return occurrence ? (
      <OccurrenceRow
        occurrence={occurrence}
        dayMs={dayMs}
        highlightLabel={item === highlightedItem ? getHighlightLabel(occurrence) : null}
        onPress={openOccurrence}
      />
    ) : (
      <DayHeading dayMs={dayMs} nowMs={nowMs} action={index === 0 ? headingAction : null} />
    );
  }

  return (
    <>
      {selectedOccurrence?.event.recurrence ? (
        <SeriesActionSheet occurrence={selectedOccurrence} onClose={() => setSelectedKey(null)} />
      ) : null}
      <ScreenList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        // A hidden list can measure its rows as empty, and would page an endless series forever.
        onEndReached={() => navigation.isFocused() && onEndReached()}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <ListNotices resourceName="events">
            <TimeZoneNote />
          </ListNotices>
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    marginBottom: -spacing.md,
  },
  // On a line of its own, a left-aligned action would read as a heading.
  headingAction: { marginLeft: 'auto' },
  headingText: { flexShrink: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
