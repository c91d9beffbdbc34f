import { Button, EmptyState } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSystemSettingsAction } from '../../../hooks/permissions/useSystemSettingsAction';

function GalleryAccessState({ permission, onShowGroupAlbums }) {
  const { translate } = useLocale();
  const settingsAction = useSystemSettingsAction();
  const groupAlbumsButton = (
    <Button
      variant="text"
      label={translate('stories.source.useGroupAlbum')}
      onPress={onShowGroupAlbums}
    />
  );

  if (permission.status === 'denied') {
    return (
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title={translate('stories.source.deniedTitle')}
        message={translate('stories.source.deniedMessage')}
        action={{ icon: 'settings', ...settingsAction }}
      >
        {groupAlbumsButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="images"
      title={translate('stories.source.permissionTitle')}
      message={translate('stories.source.permissionMessage')}
      action={{ label: translate('common.continue'), onPress: permission.requestPermission }}
    >
      {groupAlbumsButton}
    </EmptyState>
  );
}

/** Explains why a category of SourceStep lists no album, and offers a way on. */
export default function SourceEmptyState({ category, isAccessible, permission, onChangeCategory }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const showGroupAlbums = () => onChangeCategory('group');
  if (category === 'local' && !isAccessible) {
    return <GalleryAccessState permission={permission} onShowGroupAlbums={showGroupAlbums} />;
  }

  const actions = {
    local: { label: translate('stories.source.useGroupAlbum'), onPress: showGroupAlbums },
    group: {
      label: translate('stories.source.useGallery'),
      onPress: () => onChangeCategory('local'),
    },
    cloud: {
      label: translate('stories.source.linkService'),
      onPress: () => openRoute('PhotoServices'),
    },
  };
  return (
    <EmptyState
      icon={category === 'cloud' ? 'cloud' : 'albums'}
      message={translate(
        isAccessible ? `stories.source.empty.${category}` : 'stories.photoServices.introduction',
      )}
      action={actions[category]}
    />
  );
}
