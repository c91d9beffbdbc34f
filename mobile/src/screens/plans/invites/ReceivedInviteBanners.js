import { Banner } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useReceivedInvites } from '../../../hooks/plans/useReceivedInvites';

export default function ReceivedInviteBanners() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { invites } = useReceivedInvites();

  if (isSenior) {
    return invites.map(({ id, ownerName: name }) => (
      <Banner
        key={id}
        tone="accent"
        icon="mail-unread"
        message={translate('plans.receivedInvite.seniorAccount', { name })}
      />
    ));
  }
  return invites.map(({ id, ownerName }) => (
    <Banner
      key={id}
      tone="success"
      icon="mail-unread"
      message={translate('plans.receivedInvite.headline', { name: ownerName })}
      action={{
        label: translate('plans.receivedInvite.open'),
        onPress: () => openRoute('ReceivedInvite', { inviteId: id }),
      }}
    />
  ));
}
