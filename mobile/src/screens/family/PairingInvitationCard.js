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

/**
 * Shown while no device is paired. Only the owner can pair one. The compact card, on Home, starts
 * the guided first run when the group has never had a senior.
 */
export default function PairingInvitationCard({ isCompact = false }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { group, senior, isOwner, findMember } = useGroup();
  const title = senior
    ? translate('family.invitation.unpairedTitle', { name: senior.displayName })
    : translate('family.invitation.title');
  const message = isOwner
    ? translate('family.invitation.message')
    : translate('family.invitation.askOwner', { name: findMember(group.ownerId).displayName });
  const isFirstRun = isCompact && !senior;
  const align = isCompact ? 'left' : 'center';

  return (
    <SurfaceCard>
      {!isCompact && <DeviceIllustration icon="link" tone="accent" />}
      <SectionHeading variant={isCompact ? 'body' : 'heading'} align={align}>
        {title}
      </SectionHeading>
      <ScaledText variant="secondary" color="secondaryText" align={align}>
        {message}
      </ScaledText>
      {isOwner && (
        <Button
          label={translate(isFirstRun ? 'account.firstRun.start' : 'account.pairing.title')}
          onPress={() => openRoute(isFirstRun ? 'FirstRun' : 'Pairing')}
        />
      )}
    </SurfaceCard>
  );
}
