import { Row } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useExitCheck } from '../../../hooks/settings/useExitCheck';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';

export default function SignOutOthersRow() {
  const { translate } = useLocale();
  const { signOutOtherDevices } = useSession();
  const checkExit = useExitCheck();
  const showSnackbar = useSnackbar();

  const [confirmSignOut, isSigningOut] = useConfirmedAction(
    {
      title: translate('account.signOutOthers.title'),
      message: translate('account.signOutOthers.message'),
      confirmLabel: translate('account.signOutOthers.confirm'),
      isDestructive: true,
    },
    async () => {
      await signOutOtherDevices();
      showSnackbar({ message: translate('account.signOutOthers.done') });
    },
  );

  return (
    <Row
      icon="phone-portrait"
      tone="danger"
      title={translate('account.signOutOthers.action')}
      subtitle={translate('account.signOutOthers.hint')}
      isDisabled={isSigningOut}
      onPress={async () => (await checkExit()) && confirmSignOut()}
    />
  );
}
