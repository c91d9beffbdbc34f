import { AdaptiveRow, Button, ScaledText, SectionHeading, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

/** Explains the permission before the system asks, once the group has another member. */
export default function PermissionOffer() {
  const { translate } = useLocale();
  const { group } = useGroup();
  const { shouldOffer, acceptOffer, dismissOffer } = useNotificationPermission();
  const hasOtherMembers = group?.members.length > 1;

  if (!shouldOffer || !hasOtherMembers) return null;
  return (
    <SurfaceCard>
      <SectionHeading>{translate('notifications.permission.title')}</SectionHeading>
      <ScaledText variant="secondary" color="secondaryText">
        {translate('notifications.permission.purpose')}
      </ScaledText>
      <AdaptiveRow>
        <Button
          variant="surface"
          shape="compact"
          label={translate('notifications.permission.dismiss')}
          onPress={dismissOffer}
        />
        <Button
          variant="tinted"
          shape="compact"
          icon="notifications"
          label={translate('notifications.permission.accept')}
          onPress={acceptOffer}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
