import { useEffect } from 'react';
import { Banner, LinkRow, RowGroup, ScreenBackground, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { usePin } from '../../context/settings/PinContext';
import { useDevicePermissions } from '../../hooks/settings/useDevicePermissions';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import ReceivedInviteBanners from '../plans/invites/ReceivedInviteBanners';
import FeatureSettingRows from './FeatureSettingRows';
import SettingsForm from './form/SettingsForm';
import PinUnlock from './pin/PinUnlock';
import ProtectionRows from './ProtectionRows';
import PermissionRow from './setup/PermissionRow';

const ORGANIZER_LINKS = [
  { routeName: 'Stories', icon: 'images', titleKey: 'common.tabs.stories' },
  { routeName: 'Calendar', icon: 'calendar', titleKey: 'common.tabs.calendar' },
  { routeName: 'Family', icon: 'people', titleKey: 'common.tabs.family' },
];

function OrganizerRows() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <RowGroup title={translate('settings.sections.organizer')}>
      {ORGANIZER_LINKS.map(({ routeName, icon, titleKey }) => (
        <LinkRow
          key={routeName}
          icon={icon}
          title={translate(titleKey)}
          onPress={() => openRoute(routeName)}
        />
      ))}
    </RowGroup>
  );
}

function MissingPermissionRows() {
  const { translate } = useLocale();
  const missingPermissions = useDevicePermissions().filter(({ isGranted }) => !isGranted);
  if (missingPermissions.length === 0) return null;
  return (
    <RowGroup title={translate('settings.sections.permissions')}>
      {missingPermissions.map((permission) => (
        <PermissionRow key={permission.name} permission={permission} />
      ))}
    </RowGroup>
  );
}

function UnlockedSettings() {
  const { language, translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior, isAuthRejected } = useSession();
  const { settings, updateSettings } = useDeviceSettings();

  return (
    <ScreenFrame title={translate('settings.title')}>
      {isAuthRejected && (
        <Banner
          message={translate('settings.pairing.rejected')}
          action={{
            label: translate('settings.pairing.title'),
            onPress: () => openRoute('SeniorPairing'),
          }}
        />
      )}
      {isSenior && <ReceivedInviteBanners />}
      <SettingsForm
        values={{ ...settings, language }}
        isForSenior={isSenior}
        onChange={updateSettings}
        onEditWeatherLocation={() => openRoute('WeatherLocation')}
      />
      {isSenior && <OrganizerRows />}
      <ProtectionRows />
      <FeatureSettingRows />
      {isSenior && <MissingPermissionRows />}
    </ScreenFrame>
  );
}

export default function SettingsScreen() {
  const { translate } = useLocale();
  const { isLoading, isLocked, lockSettings } = usePin();
  useEffect(() => lockSettings, [lockSettings]);

  if (isLoading) return <ScreenBackground />;
  if (!isLocked) return <UnlockedSettings />;
  return (
    <PinUnlock
      lockoutTitle={translate('settings.title')}
      hint={translate('settings.pin.unlockHint')}
    />
  );
}
