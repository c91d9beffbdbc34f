import { useMemo, useState } from 'react';
import { AddButton, Button, EmptyState, QueryState, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useUpcomingEvents } from '../../hooks/calendar/useUpcomingEvents';
import {
  AGENDA_PAGE_SIZE,
  buildUpcomingItems,
  computeNextRowLimit,
} from '../../utils/calendar/agenda';
import AgendaList from './AgendaList';

export default function CalendarScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { events } = useEvents();
  const [maxCount, setMaxCount] = useState(AGENDA_PAGE_SIZE);
  const { occurrences, nowMs, ...query } = useUpcomingEvents(maxCount);
  const items = useMemo(
    () => buildUpcomingItems(occurrences, nowMs, maxCount),
    [occurrences, nowMs, maxCount],
  );
  const addAction = { icon: 'add', onPress: () => openRoute('EventEditor') };

  const pastEventsButton = (
    <Button
      variant="text"
      shape="compact"
      icon="time-outline"
      label={translate('calendar.past.shortTitle')}
      aria-label={translate('calendar.past.title')}
      onPress={() => openRoute('PastEvents')}
    />
  );
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={translate('calendar.empty.title')}
      message={translate('calendar.empty.message')}
      action={{ ...addAction, label: translate('calendar.empty.action') }}
    >
      {events.length > 0 && pastEventsButton}
    </EmptyState>
  );

  return (
    <ScreenFrame
      title={translate('common.tabs.calendar')}
      action={<AddButton label={translate('common.add')} {...addAction} />}
      body="fixed"
    >
      <AgendaList
        items={items}
        nowMs={nowMs}
        highlightsNext
        headingAction={pastEventsButton}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        onEndReached={() => setMaxCount(computeNextRowLimit(items))}
      />
    </ScreenFrame>
  );
}
