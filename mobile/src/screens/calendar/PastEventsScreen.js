import { useMemo, useState } from 'react';
import { EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useUpcomingEvents } from '../../hooks/calendar/useUpcomingEvents';
import {
  AGENDA_PAGE_SIZE,
  buildPastItems,
  computeNextRowLimit,
  listPastOccurrences,
} from '../../utils/calendar/agenda';
import AgendaList from './AgendaList';

export default function PastEventsScreen() {
  const { translate } = useLocale();
  const { events } = useEvents();
  // nowMs advances when an upcoming occurrence ends, which is when this list changes.
  const { nowMs, ...query } = useUpcomingEvents(AGENDA_PAGE_SIZE);
  const [maxCount, setMaxCount] = useState(AGENDA_PAGE_SIZE);
  const occurrences = useMemo(
    () => listPastOccurrences(events, nowMs, maxCount),
    [events, nowMs, maxCount],
  );
  const items = useMemo(() => buildPastItems(occurrences, maxCount), [occurrences, maxCount]);
  const emptyState = <EmptyState icon="time" message={translate('calendar.past.empty')} />;

  return (
    <ScreenFrame title={translate('calendar.past.title')} body="fixed">
      <AgendaList
        items={items}
        nowMs={nowMs}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        onEndReached={() => setMaxCount(computeNextRowLimit(items))}
      />
    </ScreenFrame>
  );
}
