import { StyleSheet } from 'react-native';
import { Banner, Button, Row, RowGroup, ScaledText, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useDeviceLocation } from '../../hooks/weather/useDeviceLocation';
import { useWeather } from '../../hooks/weather/useWeather';
import CitySearch from './CitySearch';

export default function WeatherLocationScreen({ navigation }) {
  const { translate } = useLocale();
  const settingsAction = useSystemSettingsAction();
  const { settings, updateSettings } = useDeviceSettings();
  const { isUnsupported } = useWeather();

  function saveLocation(weatherLocation) {
    updateSettings({ weatherLocation });
    navigation.goBack();
  }

  const { locateDevice, isLocating, isDenied, hasFailed } = useDeviceLocation(saveLocation);

  return (
    <ScreenFrame title={translate('weather.title')}>
      {isUnsupported && <Banner message={translate('weather.unsupported')} />}
      <CitySearch onSelect={saveLocation} />
      <Button
        variant="tinted"
        icon="navigate"
        label={translate('weather.location.locate')}
        isLoading={isLocating}
        onPress={locateDevice}
      />
      {isDenied && (
        <Banner
          icon="lock-closed"
          message={translate('weather.location.denied')}
          action={settingsAction}
        />
      )}
      {hasFailed && <Banner message={translate('weather.location.failed')} />}
      {settings.weatherLocation && (
        <RowGroup title={translate('weather.location.current')}>
          <Row
            icon="partly-sunny"
            title={settings.weatherLocation.name ?? translate('weather.location.unnamed')}
          />
          <Row
            icon="eye-off"
            tone="danger"
            title={translate('weather.location.remove')}
            onPress={() => updateSettings({ weatherLocation: null })}
          />
        </RowGroup>
      )}
      <ScaledText variant="label" color="secondaryText" align="center" style={styles.credit}>
        {translate('weather.credit')}
      </ScaledText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  credit: { marginTop: 'auto' },
});
