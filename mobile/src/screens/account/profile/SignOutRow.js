import { Row } from '../../../components';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useExitCheck } from '../../../hooks/settings/useExitCheck';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';

export default function SignOutRow() {
  const { translate } = useLocale();
  const { user, isSenior, signOut } = useSession();
  const { unsentCount, failedCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const checkExit = useExitCheck();

  async function confirmSignOut() {
    if (!(await checkExit())) return;
    const count = unsentCount + failedCount;
    const isConfirmed = await requestConfirmation({
      title: translate('account.signOut.title'),
      message: translate('account.signOut.message', { count }),
      confirmLabel: translate(count > 0 ? 'account.signOut.anyway' : 'account.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Row
      icon="log-out"
      tone="danger"
      title={translate('account.signOut.action')}
      label={translate('account.signOut.action')}
      subtitle={isSenior ? null : user.email}
      onPress={confirmSignOut}
    />
  );
}
