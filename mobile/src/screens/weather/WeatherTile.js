import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { Icon, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useWeather } from '../../hooks/weather/useWeather';
import { spacing } from '../../theme';
import { formatTemperature, getCondition } from '../../utils/weather/readings';

/**
 * The current weather, or nothing without a reading. With width it is a vertical tile, and
 * otherwise a row. An outdated reading shows its time, in timeZone. isCompact leaves the
 * condition to the icon. isPlain leaves out the card, and keeps the text within width.
 */
export default function WeatherTile({ timeZone, width, isCompact = false, isPlain = false }) {
  const { translate, formatTime } = useLocale();
  const { group } = useGroup();
  const { reading, isOutdated } = useWeather();
  if (!reading) return null;

  const { name, icon } = getCondition(reading);
  const temperature = formatTemperature(reading.tempC, group?.country);
  const condition = translate(`weather.conditions.${name}`);
  const updateNote = isOutdated
    ? translate('weather.updated', { time: formatTime(new TZDate(reading.fetchedAt, timeZone)) })
    : null;
  const labelParts = [translate('weather.title'), temperature, condition, updateNote];
  const Container = isPlain ? View : SurfaceCard;

  return (
    <Container
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={width ? [styles.tile, { width }] : styles.row}
    >
      <Icon name={icon} size={isOutdated ? 28 : 40} color="weatherIcon" />
      <ScaledText
        variant="heading"
        weight="bold"
        availableWidth={isPlain ? width - 2 * spacing.xs : undefined}
      >
        {temperature}
      </ScaledText>
      {(isOutdated || !isCompact) && (
        <ScaledText
          variant={isOutdated ? 'label' : 'secondary'}
          color="secondaryText"
          align="center"
          maxScale={isPlain ? 1 : 1.6}
          style={styles.note}
        >
          {updateNote ?? condition}
        </ScaledText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 0,
    paddingVertical: 6,
  },
  note: { maxWidth: '100%' },
});
