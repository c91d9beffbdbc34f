import { useMemo, useState } from 'react';
import { EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useWallClockMinute } from '../../hooks/calendar/useWallClockMinute';
import { AGENDA_PAGE_SIZE, computeNextRowLimit, listPastDays } from '../../utils/calendar/agenda';
import AgendaList from './AgendaList';

export default function PastEventsScreen() {
  const { translate } = useLocale();
  const { events, isLoading, error, refetch } = useEvents();
  const query = { isLoading, error, refetch };
  const nowMs = useWallClockMinute();
  const [maxCount, setMaxCount] = useState(AGENDA_PAGE_SIZE);
  const days = useMemo(() => listPastDays(events, nowMs, maxCount), [events, nowMs, maxCount]);
  const emptyState = <EmptyState icon="time" message={translate('calendar.past.empty')} />;

  return (
    <ScreenFrame title={translate('calendar.past.title')} body="fixed">
      <AgendaList
        days={days}
        nowMs={nowMs}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        onEndReached={() => setMaxCount(computeNextRowLimit(days))}
      />
    </ScreenFrame>
  );
}
