import { EmptyState } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import PairingInvitationCard from '../family/PairingInvitationCard';

/** Says why there is no report: no device is paired, or the paired one has not sent any. */
export default function AwaitingReportState() {
  const { translate } = useLocale();
  const { group, senior } = useGroup();
  const hasSeniorDevice = senior && (senior.isPaired || senior.id === group.ownerId);
  if (group && !hasSeniorDevice) return <PairingInvitationCard />;
  return (
    <EmptyState
      icon="tablet-portrait"
      title={translate('care.status.noReportTitle')}
      message={translate('care.status.noReportMessage')}
    />
  );
}
