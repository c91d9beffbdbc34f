import { Badge, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSeniorDevice } from '../../hooks/care/useSeniorDevice';
import CallButtons from '../calls/CallButtons';
import SeniorSummary from '../care/SeniorSummary';

export default function SeniorCard({ senior }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { status } = useSeniorDevice();
  const missingPermissionCount = status?.missingPermissions.length ?? 0;

  return (
    <SurfaceCard>
      <SeniorSummary
        senior={senior}
        status={status}

        onPress={() => openRoute('DeviceStatus')}
      />
      {missingPermissionCount > 0 && (
        <Badge
          tone="warning"
          icon="warning"
          label={translate('care.status.permissionWarning', { count: missingPermissionCount })}
        />
      )}
      {!isSenior && <CallButtons member={senior} />}
    </SurfaceCard>
  );
}
