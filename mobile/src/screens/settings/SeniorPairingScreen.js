import { Banner, DeviceIllustration, ScaledText, ScreenFrame, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { usePairing } from '../../hooks/account/usePairing';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import PairingCodeForm from '../account/signIn/PairingCodeForm';

/**
 * Pairs a senior who signed in by e-mail, or a device whose token the server rejects.
 * isOwnGroupOnly is for a user who has not entered the PIN.
 */
export default function SeniorPairingScreen({ isOwnGroupOnly = false }) {
  const { translate } = useLocale();
  const { localization } = useServices();
  const { returnHome } = useAppNavigation();
  const { user, isAuthRejected, pairDevice } = useSession();
  const { previewPairingCode, joinGroup } = usePairing();
  const { unsentCount, failedCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  function confirmPairing(preview) {
    const count = unsentCount + failedCount;
    const paragraphs = [translate('settings.pairing.confirmMessage', preview)];
    if (!isAuthRejected) paragraphs.push(translate('settings.pairing.contentMessage'));
    if (count > 0) paragraphs.push(translate('settings.pairing.unsentWarning', { count }));
    return requestConfirmation({
      title: translate('settings.pairing.confirmTitle', preview),
      message: paragraphs.join('\n\n'),
      confirmLabel: translate('settings.pairing.confirm'),
      isDestructive: count > 0,
    });
  }

  async function submitCode(code) {
    const expectedGroupId = isOwnGroupOnly ? user.groupId : undefined;
    const preview = await previewPairingCode(code, expectedGroupId);
    if (!(await confirmPairing(preview))) return;
    const redeemCode = isAuthRejected ? pairDevice : joinGroup;
    const pairedUser = await redeemCode({ code, timeZone: localization.getLocaleInfo().timeZone });
    showSnackbar({ message: translate('settings.pairing.success') });
    // A different user gets a new navigator, which starts at Home.
    if (pairedUser.id === user.id) returnHome();
  }

  return (
    <ScreenFrame title={translate('account.pairingCode')}>
      <DeviceIllustration icon="link" tone="accent" />
      {isAuthRejected && <Banner message={translate('settings.pairing.rejected')} />}
      <SurfaceCard>
        <ScaledText variant="secondary" color="secondaryText">
          {translate('account.codeEntry.hint')}
        </ScaledText>
        <PairingCodeForm onSubmit={submitCode} />
      </SurfaceCard>
    </ScreenFrame>
  );
}
