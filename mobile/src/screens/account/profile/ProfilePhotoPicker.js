import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useProfilePhoto } from '../../../hooks/account/useProfilePhoto';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import { spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';

export default function ProfilePhotoPicker() {
  const { translate } = useLocale();
  const { user } = useSession();
  const { chooseProfilePhoto, removeProfilePhoto } = useProfilePhoto(user.id);
  const [choosePhoto, isSaving] = useAsyncAction(chooseProfilePhoto);

  const [removePhoto, isRemoving] = useConfirmedAction(
    {
      title: translate('account.profile.removePhotoTitle'),
      message: translate('account.profile.removePhotoMessage'),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    },
    removeProfilePhoto,
  );

  return (
    <SurfaceCard style={styles.card}>
      <MemberAvatar member={user} size={128} hasRing />
      <View style={styles.actions}>
        <Button
          variant="tinted"
          shape="pill"
          icon="camera"
          label={translate(user.photo ? 'account.profile.changePhoto' : 'account.profile.addPhoto')}
          isLoading={isSaving}
          onPress={choosePhoto}
          style={styles.chooseButton}
        />
        {user.photo && (
          <IconButton
            variant="dangerTinted"
            icon="trash-outline"
            label={translate('account.profile.removePhoto')}
            isDisabled={isSaving || isRemoving}
            onPress={removePhoto}
          />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  chooseButton: { flexShrink: 1 },
});
