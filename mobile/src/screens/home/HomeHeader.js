import { StyleSheet, View } from 'react-native';
import { Badge, OfflineBanner } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useClockZone } from '../../hooks/home/useClockZone';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { spacing } from '../../theme';
import WeatherTile from '../weather/WeatherTile';
import { ClockDate, ClockTime } from './Clock';
import { usePaneWidth } from './HomePane';

const WEATHER_TILE_WIDTH_EM = 5.2;
// The pane widths from which the weather tile fits beside the regular and the large clock.
const MIN_WIDTH_EM = { regularClock: 16.4, largeClock: 22 };

/** The clock and the weather. isCentered makes the clock large, for a Home with few sections. */
export default function HomeHeader({ isCentered, hasWeather }) {
  const { isTablet } = useLayout();
  const { em, gap } = useHomeMetrics();
  const { timeZone, zoneNote } = useClockZone();
  const widthEm = usePaneWidth() / em;
  const isWeatherBelow = isCentered || widthEm < MIN_WIDTH_EM.regularClock;
  const isWeatherBesideDate = isTablet && widthEm < MIN_WIDTH_EM.largeClock;
  const weatherTile = hasWeather && !isWeatherBelow && (
    <WeatherTile timeZone={timeZone} width={WEATHER_TILE_WIDTH_EM * em} />
  );

  return (
    <>
      <View style={[isCentered && styles.centeredHeader, { gap }]}>
        <View style={styles.row}>
          <View style={[styles.clock, isCentered && styles.centered]}>
            <ClockTime timeZone={timeZone} isLarge={isCentered || isTablet} />
            <View style={styles.row}>
              <ClockDate timeZone={timeZone} isCentered={isCentered} />
              {isWeatherBesideDate && weatherTile}
            </View>
          </View>
          {!isWeatherBesideDate && weatherTile}
        </View>
        {zoneNote && <Badge icon="earth" label={zoneNote} style={isCentered && styles.zoneNote} />}
        {hasWeather && isWeatherBelow && <WeatherTile timeZone={timeZone} />}
      </View>
      <OfflineBanner />
    </>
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
  zoneNote: { alignSelf: 'center' },
});
