import {
  Button,
  DeviceIllustration,
  ScaledText,
  SectionHeading,
  SurfaceCard,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';

/** Shown in place of SeniorCard while no device is paired. Only the owner can pair one. */
export default function PairingInvitationCard() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { group, senior, isOwner, findMember } = useGroup();
  const title = senior
    ? translate('family.invitation.unpairedTitle', { name: senior.displayName })
    : translate('family.invitation.title');
  const message = isOwner
    ? translate('family.invitation.message')
    : translate('family.invitation.askOwner', { name: findMember(group.ownerId).displayName });

  return (
    <SurfaceCard>
      <DeviceIllustration icon="link" tone="accent" />
      <SectionHeading variant="heading" align="center">
        {title}
      </SectionHeading>
      <ScaledText variant="secondary" color="secondaryText" align="center">
        {message}
      </ScaledText>
      {isOwner && (
        <Button label={translate('account.pairing.title')} onPress={() => openRoute('Pairing')} />
      )}
    </SurfaceCard>
  );
}
