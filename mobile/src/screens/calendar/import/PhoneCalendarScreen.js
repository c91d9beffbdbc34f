import { EmptyState, ScreenFrame, Skeleton } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePermission } from '../../../hooks/permissions/usePermission';
import { useSystemSettingsAction } from '../../../hooks/permissions/useSystemSettingsAction';
import PhoneEntryPicker from './PhoneEntryPicker';

function AccessState({ status, requestPermission }) {
  const { translate } = useLocale();
  const settingsAction = useSystemSettingsAction();
  if (status === null) return <Skeleton />;
  return status === 'denied' ? (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      title={translate('phoneCalendar.deniedTitle')}
      message={translate('phoneCalendar.deniedMessage')}
      action={{ icon: 'settings', ...settingsAction }}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title={translate('phoneCalendar.permissionTitle')}
      message={translate('phoneCalendar.permissionMessage')}
      action={{ label: translate('common.continue'), onPress: requestPermission }}
    />
  );
}

export default function PhoneCalendarScreen() {
  const title = useLocale().translate('phoneCalendar.title');
  const permission = usePermission('calendar');
  if (permission.status === 'granted') return <PhoneEntryPicker title={title} />;
  return (
    <ScreenFrame title={title} body="fixed">
      <AccessState {...permission} />
    </ScreenFrame>
  );
}
