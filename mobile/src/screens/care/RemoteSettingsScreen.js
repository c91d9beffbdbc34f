import { useState } from 'react';
import { Banner, BottomSheet, QueryState, ScaledText, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useRemoteSettings } from '../../hooks/care/useRemoteSettings';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import SettingsForm from '../settings/form/SettingsForm';
import OfflineBanner from '../shared/OfflineBanner';
import CitySearch from '../weather/CitySearch';
import AwaitingReportState from './AwaitingReportState';
import OverriddenSettingsCard from './OverriddenSettingsCard';

function AppliedBanner({ appliedAt }) {
  const { translate, formatRelativeTime } = useLocale();
  const time = formatRelativeTime(new Date(appliedAt), useCurrentMinute());
  useAnnouncement(translate('care.remote.upToDate'));
  return <Banner tone="success" message={translate('care.remote.applied', { time })} />;
}

/** Says whether the latest change has reached the senior's device. */
function DeliveryBanner({ hasFailed, isPending, isDeviceOnline, appliedAt }) {
  const { translate } = useLocale();
  if (hasFailed) return <Banner tone="danger" message={translate('care.remote.failed')} />;
  if (isPending) {
    return (
      <Banner
        icon="time"
        message={translate(isDeviceOnline ? 'care.remote.waiting' : 'care.remote.waitingOffline')}
      />
    );
  }
  if (appliedAt) return <AppliedBanner appliedAt={appliedAt} />;
  return (
    <Banner tone="accent" icon="checkmark-circle" message={translate('care.remote.upToDate')} />
  );
}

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
          isForSenior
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
