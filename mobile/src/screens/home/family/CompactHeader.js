import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGroupTimeZone } from '../../../hooks/calendar/useGroupTimeZone';
import { useCurrentMinute } from '../../../hooks/ui/useCurrentMinute';
import { spacing } from '../../../theme';
import { capitalizeFirstLetter } from '../../../utils/text';
import TimeZoneNote from '../../calendar/TimeZoneNote';
import WeatherTile from '../../weather/WeatherTile';

// Keeps the first card below SettingsCorner, which would take its touches.
const MIN_HEIGHT = 66;

function CompactClock({ timeZone }) {
  const { formatClock, formatDate } = useLocale();
  const now = new TZDate(useCurrentMinute(), timeZone);
  const { time, period } = formatClock(now);
  return (
    <View style={styles.clock}>
      <View accessible role="timer" style={styles.time}>
        <ScaledText variant="title">{time}</ScaledText>
        {period && (
          <ScaledText weight="semibold" maxScale={1.4}>
            {period}
          </ScaledText>
        )}
      </View>
      <ScaledText variant="secondary" color="secondaryText" maxScale={1.55}>
        {capitalizeFirstLetter(formatDate(now, 'weekdayMonthDay'))}
      </ScaledText>
    </View>
  );
}

/** The group's time, which matches the events below it, and the weather. */
export default function CompactHeader({ hasWeather }) {
  const timeZone = useGroupTimeZone();
  return (
    <>
      <View style={styles.header}>
        <CompactClock timeZone={timeZone} />
        {hasWeather && <WeatherTile isCompact timeZone={timeZone} />}
      </View>
      <TimeZoneNote />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_HEIGHT,
  },
  clock: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'baseline', columnGap: spacing.xs },
});
