import { useState } from 'react';
import { BottomSheet, OfflineBanner, QueryState, ScaledText, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useRemoteSettings } from '../../hooks/care/useRemoteSettings';
import SettingsForm from '../settings/form/SettingsForm';
import CitySearch from '../weather/CitySearch';
import AwaitingReportState from './AwaitingReportState';
import DeliveryBanner from './DeliveryBanner';
import OverriddenSettingsCard from './OverriddenSettingsCard';

export default function RemoteSettingsScreen() {
  const { translate } = useLocale();
  const { values, overriddenValues, delivery, changeSettings, ...settingsQuery } =
    useRemoteSettings();
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  function selectCity(weatherLocation) {
    setIsChoosingCity(false);
    changeSettings({ weatherLocation });
  }

  return (
    <ScreenFrame
      title={translate('care.remote.title')}
      footer={values && <DeliveryBanner {...delivery} />}
    >
      <OfflineBanner message={translate('care.remote.viewerOffline')} />
      <QueryState query={settingsQuery} isEmpty={!values} emptyState={<AwaitingReportState />}>
        <OverriddenSettingsCard
          values={values}
          overriddenValues={overriddenValues}
          onChange={changeSettings}
        />
        <SettingsForm
          values={values}
          hasQuietHours
          onChange={changeSettings}
          onEditWeatherLocation={() => setIsChoosingCity(true)}
        />
        <ScaledText variant="secondary" color="secondaryText">
          {translate('care.remote.deviceOnlyNote')}
        </ScaledText>
      </QueryState>
      <BottomSheet
        isVisible={isChoosingCity}
        title={translate('settings.weather.title')}
        onClose={() => setIsChoosingCity(false)}
      >
        <CitySearch onSelect={selectCity} />
      </BottomSheet>
    </ScreenFrame>
  );
}
