import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useHomeTimeZone } from '../../hooks/home/useHomeTimeZone';
import { spacing } from '../../theme';
import WeatherTile from '../weather/WeatherTile';
import { ClockDate, ClockTime } from './Clock';
import { usePaneWidth } from './HomePane';

const WEATHER_TILE_WIDTH_EM = 5.2;
// The pane widths from which the weather tile fits beside each element.
const MIN_WIDTH_EM = { date: 13.5, regularClock: 16.4, largeClock: 22 };

function selectWeatherPosition({ widthEm, isTablet, isCentered }) {
  if (isCentered || widthEm < MIN_WIDTH_EM.date) return 'below';
  const minWidthEm = isTablet ? MIN_WIDTH_EM.largeClock : MIN_WIDTH_EM.regularClock;
  return widthEm < minWidthEm ? 'besideDate' : 'besideClock';
}

/** The clock and the weather. isCentered makes the clock large, for a Home with few sections. */
export default function HomeHeader({ isCentered, hasWeather }) {
  const { isTablet } = useLayout();
  const { em, gap } = useHomeMetrics();
  const timeZone = useHomeTimeZone();
  const widthEm = usePaneWidth() / em;
  const weatherPosition = hasWeather && selectWeatherPosition({ widthEm, isTablet, isCentered });
  const tileProps = { timeZone, width: WEATHER_TILE_WIDTH_EM * em };

  return (
    <View style={[isCentered && styles.centeredHeader, { gap }]}>
      <View style={styles.row}>
        <View style={[styles.clock, isCentered && styles.centered]}>
          <ClockTime timeZone={timeZone} isLarge={isCentered || isTablet} />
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
