import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CuedScrollView, EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useWallClockMinute } from '../../hooks/calendar/useWallClockMinute';
import { useNarration } from '../../hooks/narration/useNarration';
import { spacing } from '../../theme';
import { buildSpokenDay, listWeekDays } from '../../utils/calendar/week';
import WeekDayCard from './WeekDayCard';

/** The senior's next seven days. "Read to me" speaks one day at a time, and scrolls to it. */
export default function MyWeekScreen() {
  const locale = useLocale();
  const { translate } = locale;
  const { isTablet, sizeClass } = useLayout();
  const { events, ...query } = useEvents();
  const nowMs = useWallClockMinute();
  const days = useMemo(() => listWeekDays(events, nowMs), [events, nowMs]);
  const [spokenDayMs, setSpokenDayMs] = useState(null);
  const scrollViewRef = useRef(null);
  const dayOffsetsRef = useRef(new Map());
  const spokenDay = days.find(({ dayMs }) => dayMs === spokenDayMs);
  const isEmpty = days.every(({ occurrences }) => occurrences.length === 0);

  /** An undefined day stops the reading. */
  function readDay(day) {
    setSpokenDayMs(day?.dayMs ?? null);
    if (day) scrollViewRef.current?.scrollToOffset(dayOffsetsRef.current.get(day.dayMs) ?? 0);
  }

  useNarration({
    text: spokenDay ? buildSpokenDay(spokenDay, nowMs, locale) : null,
    onFinish: () => readDay(days.find(({ dayMs }) => dayMs > spokenDayMs)),
  });

  const readButton = !isEmpty && (
    <Button
      icon={spokenDay ? 'stop' : 'volume-high'}
      label={translate(spokenDay ? 'home.week.stopReading' : 'home.week.read')}
      onPress={() => readDay(spokenDay ? undefined : days[0])}
      style={styles.readButton}
    />
  );
  const hasHeaderButton = sizeClass === 'wide';

  return (
    <ScreenFrame
      title={translate('home.week.title')}
      action={hasHeaderButton && readButton}
      footer={!hasHeaderButton && readButton}
      body="fixed"
      maxWidth={Infinity}
    >
      <QueryState
        query={query}
        isEmpty={isEmpty}
        emptyState={<EmptyState icon="calendar" {...translate('home.week.empty')} />}
      >
        <CuedScrollView
          ref={scrollViewRef}
          contentContainerStyle={[styles.days, { gap: isTablet ? spacing.lg : spacing.md }]}
        >
          {days.map((day) => (
            <WeekDayCard
              key={day.dayMs}
              day={day}
              nowMs={nowMs}
              isSpoken={day === spokenDay}
              onLayout={({ nativeEvent }) =>
                dayOffsetsRef.current.set(day.dayMs, nativeEvent.layout.y)
              }
            />
          ))}
        </CuedScrollView>
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  readButton: { paddingHorizontal: spacing.xl },
  days: { flexGrow: 1 },
});
