import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CuedScrollView,
  EmptyState,
  QueryState,
  ScaledText,
  ScreenFrame,
} from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useEvents } from '../../hooks/calendar/useEvents';
import { useWallClockMinute } from '../../hooks/calendar/useWallClockMinute';
import { useNarration } from '../../hooks/narration/useNarration';
import { spacing } from '../../theme';
import { buildSpokenDay, listWeekDays } from '../../utils/calendar/week';
import WeekDayCard from './WeekDayCard';

// On a tablet the days grow to fill the screen, each to at most one of this many rows.
const MIN_TABLET_ROW_COUNT = 3;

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
  const emptyRowCount = isTablet ? MIN_TABLET_ROW_COUNT - days.length : 0;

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
          {emptyRowCount > 0 && (
            <View style={[styles.emptyRows, { flexGrow: emptyRowCount }]}>
              <ScaledText
                variant="subheading"
                weight="regular"
                color="secondaryText"
                align="center"
              >
                {translate('home.week.nothingElse')}
              </ScaledText>
            </View>
          )}
        </CuedScrollView>
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  readButton: { paddingHorizontal: spacing.xl },
  days: { flexGrow: 1 },
  emptyRows: { justifyContent: 'center' },
});
