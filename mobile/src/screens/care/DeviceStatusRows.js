import { Row, RowGroup } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { getBatteryState } from '../../utils/care/deviceStatus';

const BATTERY_APPEARANCES = {
  charging: { icon: 'battery-charging', tone: 'success' },
  discharging: { icon: 'battery-half', tone: 'accent' },
  low: { icon: 'battery-dead', tone: 'danger' },
};
const SPOKEN_ANSWERS_TONES = { working: 'success', not_working: 'warning' };

export default function DeviceStatusRows({ status }) {
  const { translate } = useLocale();
  const { batteryPercent, isPinned, missingPermissions, isNewestStoryDownloaded } = status;
  const { isHomeApp, spokenAnswers } = status;
  const batteryState = getBatteryState(status);
  const missingNames = missingPermissions.map((name) =>
    translate(`settings.permissions.${name}.title`),
  );

  return (
    <RowGroup title={status.isOnline ? null : translate('care.status.whenLastSeen')}>
      {batteryPercent !== null && (
        <Row
          {...BATTERY_APPEARANCES[batteryState]}
          title={translate('care.status.battery.title', { percent: batteryPercent })}
          subtitle={translate(`care.status.battery.${batteryState}`)}
        />
      )}
      <Row
        icon={isPinned ? 'lock-closed' : 'lock-open'}
        tone={isPinned ? 'success' : 'warning'}
        title={translate('settings.pinnedMode.title')}
        subtitle={translate(isPinned ? 'care.status.pinned' : 'care.status.notPinned')}
      />
      {typeof isHomeApp === 'boolean' && (
        <Row
          icon="power"
          tone={isHomeApp ? 'success' : 'warning'}
          title={translate('care.status.afterRestart')}
          subtitle={translate(isHomeApp ? 'care.status.homeApp' : 'care.status.notHomeApp')}
        />
      )}
      {spokenAnswers && (
        <Row
          icon="ear"
          tone={SPOKEN_ANSWERS_TONES[spokenAnswers] ?? 'accent'}
          title={translate('prompts.setup.title')}
          subtitle={translate(`care.status.spokenAnswers.${spokenAnswers}`)}
        />
      )}
      <Row
        icon={missingNames.length > 0 ? 'warning' : 'shield-checkmark'}
        tone={missingNames.length > 0 ? 'warning' : 'success'}
        title={translate('care.status.permissions')}
        subtitle={
          missingNames.length > 0
            ? translate('care.status.missingPermissions', { names: missingNames.join(', ') })
            : translate('care.status.allPermissions')
        }
      />
      {isNewestStoryDownloaded !== null && (
        <Row
          icon={isNewestStoryDownloaded ? 'images' : 'cloud-download'}
          tone={isNewestStoryDownloaded ? 'success' : 'warning'}
          title={translate('care.status.newestStory')}
          subtitle={translate(
            isNewestStoryDownloaded ? 'care.status.downloaded' : 'care.status.notDownloaded',
          )}
        />
      )}
    </RowGroup>
  );
}
