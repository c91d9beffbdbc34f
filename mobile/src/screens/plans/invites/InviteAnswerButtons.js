import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useUnsentChangesWarning } from '../../../hooks/plans/useUnsentChangesWarning';
import { useExitCheck } from '../../../hooks/settings/useExitCheck';
import OnlineActionButton from '../../shared/OnlineActionButton';

/** contentOutcome says what becomes of the user's content; without one, joining is not possible. */
export default function InviteAnswerButtons({ invite, contentOutcome, onAccept, onDecline }) {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  const showSnackbar = useSnackbar();
  const checkExit = useExitCheck();
  const unsentWarning = useUnsentChangesWarning();
  const values = { name: invite.ownerName };

  async function sendAnswer(sendRequest, messageKey) {
    await sendRequest(invite.id);
    returnHome();
    showSnackbar({ message: translate(messageKey) });
  }

  return (
    <>
      {contentOutcome && (
        <OnlineActionButton
          label={translate('plans.receivedInvite.accept')}
          confirmation={{
            title: translate('plans.receivedInvite.acceptQuestion', values),
            message: [contentOutcome, unsentWarning].filter(Boolean).join(' '),
            confirmLabel: translate('plans.receivedInvite.confirmAccept'),
            isDestructive: Boolean(unsentWarning),
          }}
          action={async () =>
            (await checkExit()) && sendAnswer(onAccept, 'plans.receivedInvite.accepted')
          }
        />
      )}
      <OnlineActionButton
        variant="text"
        shape="compact"
        label={translate('plans.receivedInvite.decline')}
        confirmation={{
          title: translate('plans.receivedInvite.declineQuestion'),
          message: translate('plans.receivedInvite.declineMessage', values),
          confirmLabel: translate('plans.receivedInvite.confirmDecline'),
          isDestructive: true,
        }}
        action={() => sendAnswer(onDecline, 'plans.receivedInvite.declined')}
      />
    </>
  );
}
