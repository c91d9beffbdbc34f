import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useHomeTimeZone } from '../../hooks/home/useHomeTimeZone';
import { spacing } from '../../theme';
import WeatherTile from '../weather/WeatherTile';
import { ClockDate, ClockTime } from './Clock';
import { usePaneWidth } from './HomePane';

const WEATHER_TILE_WIDTH_EM = 5.2;
// The pane widths from which a phone's weather tile fits beside each element.
const MIN_WIDTH_EM = { date: 13.5, clock: 16.4 };
const TABLET_WEATHER_WIDTH = 116;

function selectWeatherPosition({ widthEm, isCentered }) {
  if (isCentered || widthEm < MIN_WIDTH_EM.date) return 'below';
  return widthEm < MIN_WIDTH_EM.clock ? 'besideDate' : 'besideClock';
}

/** The weather shares the clock's line, which leaves the whole width to the weekday. */
function TabletHeader({ timeZone, hasWeather }) {
  const reservedWidth = hasWeather ? TABLET_WEATHER_WIDTH + spacing.sm : 0;
  return (
    <View>
      <View style={styles.row}>
        <ClockTime timeZone={timeZone} isLarge reservedWidth={reservedWidth} />
        {hasWeather && (
          <WeatherTile isCompact isPlain timeZone={timeZone} width={TABLET_WEATHER_WIDTH} />
        )}
      </View>
      <ClockDate timeZone={timeZone} />
    </View>
  );
}

/** The clock and the weather. isCentered makes the clock large, for a Home with few sections. */
export default function HomeHeader({ isCentered, hasWeather }) {
  const { isTablet } = useLayout();
  const { em, gap } = useHomeMetrics();
  const timeZone = useHomeTimeZone();
  const widthEm = usePaneWidth() / em;
  if (isTablet && !isCentered) return <TabletHeader timeZone={timeZone} hasWeather={hasWeather} />;

  const weatherPosition = hasWeather && selectWeatherPosition({ widthEm, isCentered });
  const tileProps = { timeZone, width: WEATHER_TILE_WIDTH_EM * em };

  return (
    <View style={[isCentered && styles.centeredHeader, { gap }]}>
      <View style={styles.row}>
        <View style={[styles.clock, isCentered && styles.centered]}>
          <ClockTime timeZone={timeZone} isLarge={isCentered} />
          <View style={styles.row}>
            <ClockDate timeZone={timeZone} isCentered={isCentered} />
            {weatherPosition === 'besideDate' && <WeatherTile isCompact {...tileProps} />}
          </View>
        </View>
        {weatherPosition === 'besideClock' && <WeatherTile {...tileProps} />}
      </View>
      {weatherPosition === 'below' && <WeatherTile timeZone={timeZone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  clock: { flexGrow: 1, flexShrink: 1 },
  centered: { alignItems: 'center' },
  centeredHeader: { alignItems: 'center', paddingBottom: spacing.sm },
});
