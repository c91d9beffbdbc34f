import { useMemo, useState } from 'react';
import { AddButton, Button, EmptyState, QueryState, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useAgenda } from '../../hooks/calendar/useAgenda';
import { listOccurrences } from '../../utils/calendar/occurrences';
import { formatWallClockDate, getMonthStart } from '../../utils/calendar/wallClock';
import DayRoutinesRow from '../routines/DayRoutinesRow';
import AgendaList from './AgendaList';
import DayStrip from './DayStrip';
import PhoneCalendarButton from './import/PhoneCalendarButton';
import MonthSheet from './MonthSheet';

export default function CalendarScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const agenda = useAgenda();
  const { events, query, days, nowMs, todayMs, selectedDayMs } = agenda;
  const [sheetMonthIndex, setSheetMonthIndex] = useState(null);
  const [nextOccurrence] = useMemo(
    () => listOccurrences(events, { afterMs: nowMs, maxCount: 1 }),
    [events, nowMs],
  );
  const editorParams =
    selectedDayMs === todayMs ? undefined : { startDate: formatWallClockDate(selectedDayMs) };
  const addAction = { icon: 'add', onPress: () => openRoute('EventEditor', editorParams) };

  function selectMonth(monthIndex) {
    setSheetMonthIndex(null);
    agenda.jumpToDay(getMonthStart(monthIndex));
  }

  const strip = (
    <DayStrip
      key={agenda.jumpCount}
      events={events}
      firstDayMs={agenda.firstDayMs}
      selectedDayMs={selectedDayMs}
      todayMs={todayMs}
      onSelectDay={agenda.selectDay}
      onOpenMonths={setSheetMonthIndex}
      onReturnToToday={() => agenda.jumpToDay(null)}
    />
  );
  const emptyState = (
    <EmptyState
      icon="calendar"
      title={translate('calendar.empty.title')}
      message={translate('calendar.empty.message')}
      action={{ ...addAction, label: translate('calendar.empty.action') }}
    >
      <PhoneCalendarButton onPress={() => openRoute('PhoneCalendar')} />
      <Button
        variant="surface"
        shape="compact"
        icon="checkmark-done"
        label={translate('routines.title')}
        onPress={() => openRoute('Routines')}
      />
    </EmptyState>
  );

  return (
    <ScreenFrame
      title={translate('common.tabs.calendar')}
      action={<AddButton label={translate('common.add')} {...addAction} />}
      body="fixed"
    >
      {sheetMonthIndex !== null && (
        <MonthSheet
          monthIndex={sheetMonthIndex}
          onSelect={selectMonth}
          onClose={() => setSheetMonthIndex(null)}
        >
          <Button
            variant="text"
            shape="compact"
            icon="time-outline"
            label={translate('calendar.past.title')}
            onPress={() => openRoute('PastEvents')}
          />
        </MonthSheet>
      )}
      <AgendaList
        days={days}
        nowMs={nowMs}
        nextOccurrence={nextOccurrence}
        header={days.length > 0 && strip}
        firstDayRow={<DayRoutinesRow dayMs={selectedDayMs} todayMs={todayMs} />}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        onEndReached={agenda.loadMoreDays}
      />
    </ScreenFrame>
  );
}
