import { TZDate } from '@date-fns/tz';
import { useState } from 'react';
import { ActionSheet, Banner, Icon, Row, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSentInvites } from '../../../hooks/plans/useSentInvites';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';

const STATUS_ICONS = { pending: 'mail', expired: 'hourglass', senior: 'warning' };

function getInviteStatus({ isInviteeSenior, isExpired }) {
  if (isInviteeSenior) return 'senior';
  return isExpired ? 'expired' : 'pending';
}

function SentInviteRow({ invite, onRevoke }) {
  const { translate, formatDate } = useLocale();
  const { timeZone } = useDeviceMinute();
  const { openRoute } = useAppNavigation();
  const { requirePlan } = usePlanGate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const date = formatDate(new TZDate(invite.expiresAt, timeZone), 'short');
  const status = getInviteStatus(invite);
  const pairAction = {
    icon: 'link',
    label: translate('account.pairing.title'),
    onPress: () => openRoute('Pairing'),
  };
  const resendAction = {
    icon: 'refresh',
    label: translate('plans.sentInvites.resend'),
    onPress: () => requirePlan() && openRoute('Invite', { email: invite.email }),
  };
  const actions = [
    status === 'senior' ? pairAction : resendAction,
    {
      icon: 'close-circle',
      label: translate('plans.sentInvites.revoke'),
      isDestructive: true,
      onPress: () => onRevoke(invite.id),
    },
  ];

  return (
    <>
      <Row
        icon={STATUS_ICONS[status]}
        title={invite.email}
        subtitle={translate(`plans.sentInvites.${status}`, { date })}
        trailing={<Icon name="ellipsis-horizontal" color="accentText" />}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={invite.email}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

export default function SentInviteRows() {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { invites, error, refetch, revokeInvite } = useSentInvites();
  const [revokeAndNotify] = useAsyncAction(async (inviteId) => {
    await revokeInvite(inviteId);
    showSnackbar({ message: translate('plans.sentInvites.revoked') });
  });

  if (error) {
    const action = { label: translate('common.retry'), onPress: () => refetch() };
    return <Banner message={translate('plans.sentInvites.loadFailed')} action={action} />;
  }
  if (invites.length === 0) return null;
  return (
    <RowGroup title={translate('plans.sentInvites.title')}>
      {invites.map((invite) => (
        <SentInviteRow key={invite.id} invite={invite} onRevoke={revokeAndNotify} />
      ))}
    </RowGroup>
  );
}
