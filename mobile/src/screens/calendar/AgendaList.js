import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScreenList } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import ListNotices from '../editors/ListNotices';
import AgendaDay from './AgendaDay';
import SeriesActionSheet from './SeriesActionSheet';
import TimeZoneNote from './TimeZoneNote';

/**
 * The result of listDaysFrom or listPastDays, under header. Each row opens its editor. firstDayRow
 * ends the first day's card.
 */
export default function AgendaList({
  days,
  nowMs,
  nextOccurrence,
  header,
  firstDayRow,
  onEndReached,
  ...listProps
}) {
  const navigation = useNavigation();
  const { openRoute } = useAppNavigation();
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedOccurrence = days
    .flatMap(({ occurrences }) => occurrences)
    .find(({ key }) => key === selectedKey);

  const openOccurrence = useCallback(
    ({ key, event }) =>
      event.recurrence ? setSelectedKey(key) : openRoute('EventEditor', { eventId: event.id }),
    [openRoute],
  );

  return (
    <>
      {selectedOccurrence?.event.recurrence ? (
        <SeriesActionSheet occurrence={selectedOccurrence} onClose={() => setSelectedKey(null)} />
      ) : null}
      <ScreenList
        data={days}
        keyExtractor={({ dayMs }) => String(dayMs)}
        renderItem={({ item, index }) => (
          <AgendaDay
            day={item}
            nowMs={nowMs}
            nextOccurrence={nextOccurrence}
            onOpenOccurrence={openOccurrence}
          >
            {index === 0 && firstDayRow}
          </AgendaDay>
        )}
        // A hidden list can measure its rows as empty, and would page an endless series forever.
        onEndReached={() => navigation.isFocused() && onEndReached()}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <ListNotices resourceName="events">
            {header}
            <TimeZoneNote />
          </ListNotices>
        }
        {...listProps}
      />
    </>
  );
}
