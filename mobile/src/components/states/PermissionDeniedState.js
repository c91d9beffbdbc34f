import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';
import EmptyState from './EmptyState';

/** An EmptyState that explains a denied permission and opens the system's settings. */
export default function PermissionDeniedState(stateProps) {
  const settingsAction = useSystemSettingsAction();
  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      action={{ icon: 'settings', ...settingsAction }}
      {...stateProps}
    />
  );
}
