import { Row } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import ChecklistMark from './ChecklistMark';

const ICONS = { microphone: 'mic', camera: 'videocam', notifications: 'notifications' };

function getSubtitleKey({ name, isGranted, isDenied }) {
  if (isGranted) return 'settings.permissions.granted';
  return isDenied ? 'settings.permissions.denied' : `settings.permissions.${name}.purpose`;
}

/** permission is an element of useDevicePermissions(). */
export default function PermissionRow({ permission }) {
  const { translate } = useLocale();
  const [requestAccess] = useAsyncAction(permission.requestAccess);
  const { name, isGranted, isDenied } = permission;
  return (
    <Row
      icon={ICONS[name]}
      tone={isDenied ? 'warning' : 'accent'}
      title={translate(`settings.permissions.${name}.title`)}
      subtitle={translate(getSubtitleKey(permission))}
      trailing={<ChecklistMark isDone={isGranted} />}
      onPress={isGranted ? undefined : requestAccess}
    />
  );
}
