import { useState } from 'react';
import { ActionSheet, IconButton } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useIsAuthorOrOwner } from '../../hooks/account/useIsAuthorOrOwner';
import { useAlbums } from '../../hooks/albums/useAlbums';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import AlbumTitleSheet from './AlbumTitleSheet';

/** The header button that offers extraActions, and renames or deletes album. */
export default function AlbumMenu({ album, extraActions, onDeleted }) {
  const { translate } = useLocale();
  const { deleteAlbum } = useAlbums();
  const canDelete = useIsAuthorOrOwner(album.creatorId);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const [confirmDeletion] = useConfirmedAction(
    {
      title: translate('albums.album.deleteTitle'),
      message: translate('albums.album.deleteMessage', { title: album.title }),
      confirmLabel: translate('albums.album.delete'),
      icon: 'trash',
      isDestructive: true,
    },
    async () => {
      await deleteAlbum(album.id);
      onDeleted();
    },
  );

  const actions = [
    ...extraActions,
    {
      icon: 'create',
      label: translate('albums.form.renameTitle'),
      onPress: () => setSheetName('title'),
    },
    canDelete && {
      icon: 'trash',
      label: translate('albums.album.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <IconButton
        variant="surface"
        icon="ellipsis-horizontal"
        label={translate('albums.album.menu')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <ActionSheet
          title={translate('albums.album.menu')}
          actions={actions.filter(Boolean)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'title' && <AlbumTitleSheet album={album} onClose={closeSheet} />}
    </>
  );
}
