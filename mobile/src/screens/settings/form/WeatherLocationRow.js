import { LinkRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';

export default function WeatherLocationRow({ weatherLocation, ...rowProps }) {
  const { translate } = useLocale();
  const fallbackKey = weatherLocation ? 'weather.location.unnamed' : 'settings.weather.none';
  return (
    <LinkRow
      icon="partly-sunny"
      title={translate('settings.weather.title')}
      subtitle={weatherLocation?.name ?? translate(fallbackKey)}
      {...rowProps}
    />
  );
}
