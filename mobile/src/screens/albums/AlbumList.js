import { Button, EmptyState, QueryState, ScreenGrid, Skeleton, SyncBadge } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useAlbums } from '../../hooks/albums/useAlbums';
import { useAlbumUploads } from '../../hooks/albums/useAlbumUploads';
import { useOrphanedUploads } from '../../hooks/albums/useOrphanedUploads';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { countUploads } from '../../utils/albums/itemStatus';
import ListNotices from '../editors/ListNotices';
import AlbumTile, { MIN_ALBUM_TILE_WIDTH } from '../stories/AlbumTile';
import AlbumTitleSheet from './AlbumTitleSheet';
import AttentionRows from './AttentionRows';

function AlbumListItem({ album, width, onOpen }) {
  const { uploads } = useAlbumUploads(album.id);
  const syncStatus = useRowSyncStatus({
    isPending: album.isPending || countUploads(uploads, 'queued') > 0,
    isFailed: album.isFailed || countUploads(uploads, 'failed') > 0,
  });
  return (
    <AlbumTile album={album} width={width} onPress={() => onOpen(album.id)}>
      <SyncBadge status={syncStatus} />
    </AlbumTile>
  );
}

/** The group albums. header scrolls with them; isCreating shows the sheet for a new album. */
export default function AlbumList({ header, isCreating, onCloseCreation }) {
  const { translate } = useLocale();
  const { textScale, isTablet } = useLayout();
  const { openRoute } = useAppNavigation();
  const { albums, ...query } = useAlbums();
  const { orphanedCount } = useOrphanedUploads();
  const openAlbum = (albumId) => openRoute('Album', { albumId });
  const uploadAction = {
    icon: 'cloud-upload',
    label: translate('albums.addPhotos'),
    onPress: () => openRoute('Upload', { opensPicker: true }),
  };

  return (
    <>
      <ScreenGrid
        data={albums}
        keyExtractor={({ id }) => id}
        minColumnWidth={MIN_ALBUM_TILE_WIDTH * Math.max(textScale, isTablet ? 1.5 : 1)}
        renderItem={({ item, columnWidth }) => (
          <AlbumListItem album={item} width={columnWidth} onOpen={openAlbum} />
        )}
        ListHeaderComponent={
          <ListNotices resourceName="albums">
            {header}
            <AttentionRows failedCount={orphanedCount} />
            {albums.length > 0 && <Button variant="surface" shape="compact" {...uploadAction} />}
          </ListNotices>
        }
        ListEmptyComponent={
          <QueryState
            query={query}
            isEmpty
            skeleton={<Skeleton count={2} coverHeight={130} />}
            emptyState={
              <EmptyState
                icon="albums"
                title={translate('albums.list.emptyTitle')}
                message={translate('albums.list.emptyMessage')}
                action={uploadAction}
              />
            }
          />
        }
      />
      {isCreating && <AlbumTitleSheet onCreated={openAlbum} onClose={onCloseCreation} />}
    </>
  );
}
