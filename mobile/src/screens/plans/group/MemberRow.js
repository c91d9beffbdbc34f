import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionSheet, Icon, Row } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useConfirmation } from '../../../context/ConfirmationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useProfilePhoto } from '../../../hooks/account/useProfilePhoto';
import { useMembership } from '../../../hooks/plans/useMembership';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import MemberAvatar from '../../shared/MemberAvatar';

/** Returns the owner's ActionSheet actions for the photo of another member. */
function usePhotoActions({ id, displayName: name, photo }) {
  const { translate } = useLocale();
  const { chooseProfilePhoto, removeProfilePhoto } = useProfilePhoto(id);
  const [choosePhoto, isSaving] = useAsyncAction(chooseProfilePhoto);
  const [removePhoto] = useConfirmedAction(
    {
      title: translate('plans.removePhoto.title', { name }),
      message: translate('plans.removePhoto.message'),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    },
    removeProfilePhoto,
  );
  const chooseLabel = translate(photo ? 'account.profile.changePhoto' : 'account.profile.addPhoto');
  const photoActions = [
    { icon: 'camera', label: chooseLabel, onPress: choosePhoto },
    photo && {
      icon: 'trash',
      label: translate('account.profile.removePhoto'),
      onPress: removePhoto,
    },
  ];
  return { photoActions: photoActions.filter(Boolean), isSaving };
}

/** Returns the owner's ActionSheet actions for another member. */
function useMemberActions(member) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { transferOwnership, removeMember } = useMembership();
  const values = { name: member.displayName };

  const [confirmAndSend] = useAsyncAction(
    async ({ scope, messageName = 'message', sendRequest, isDestructive }) => {
      const isConfirmed = await requestConfirmation({
        title: translate(`${scope}.title`, values),
        message: translate(`${scope}.${messageName}`, values),
        confirmLabel: translate(`${scope}.action`),
        isDestructive,
      });
      if (!isConfirmed) return;
      await sendRequest(member.id);
      showSnackbar({ message: translate(`${scope}.done`, values) });
    },
  );

  function buildAction({ icon, ...request }) {
    const { scope, isDestructive } = request;
    const onPress = () => confirmAndSend(request);
    return { icon, isDestructive, label: translate(`${scope}.action`), onPress };
  }

  const removal = { icon: 'person-remove', sendRequest: removeMember, isDestructive: true };
  if (member.role === 'senior') {
    const label = translate(`account.pairing.${member.isPaired ? 'pairedTitle' : 'title'}`);
    const messageName = member.email ? 'messageWithEmail' : 'message';
    return [
      { icon: 'tablet-portrait', label, onPress: () => openRoute('Pairing') },
      buildAction({ ...removal, scope: 'plans.removeSenior', messageName }),
    ];
  }
  return [
    buildAction({ icon: 'key', scope: 'plans.transfer', sendRequest: transferOwnership }),
    buildAction({ ...removal, scope: 'plans.removeMember' }),
  ];
}

export default function MemberRow({ member, ownerId }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { user } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = useMemberActions(member);
  const { photoActions, isSaving } = usePhotoActions(member);
  const isSelf = member.id === user.id;
  const isManageable = user.id === ownerId && !isSelf;
  const role = member.id === ownerId ? 'owner' : member.role;
  const isRoleImplied = role === 'family' && member.relationship;
  const roleName = !isRoleImplied && translate(`plans.members.roles.${role}`);
  const relationship =
    member.relationship && translate(`family.relationships.${member.relationship}`);

  return (
    <>
      <Row
        leading={!shouldStack && <MemberAvatar member={member} />}
        title={
          isSelf
            ? translate('plans.members.self', { name: member.displayName })
            : member.displayName
        }
        subtitle={[roleName, relationship].filter(Boolean).join(' · ')}
        trailing={
          isSaving ? (
            <ActivityIndicator aria-label={translate('common.loading')} />
          ) : (
            isManageable && <Icon name="ellipsis-horizontal" color="accentText" />
          )
        }
        isDisabled={isSaving}
        onPress={isManageable ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={member.displayName}
        actions={[...photoActions, ...actions]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
