import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, EmptyState, ScreenFrame, ScreenGrid } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useAlbums } from '../../../hooks/albums/useAlbums';
import { useUploadPicker } from '../../../hooks/albums/useUploadPicker';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useKeyedState } from '../../../hooks/ui/useKeyedState';
import { spacing } from '../../../theme';
import OfflineBanner from '../../shared/OfflineBanner';
import ShowAlbumCard from '../ShowAlbumCard';
import AlbumField from './AlbumField';
import OrphanedUploadsNotice from './OrphanedUploadsNotice';
import UploadCell from './UploadCell';
import UploadSheet from './UploadSheet';
import UploadSummary from './UploadSummary';

const MIN_TILE_SIZES = { phone: 88, tablet: 150 };

/** Calls pickFiles once, as soon as isReady. */
function useInitialPick(isReady, pickFiles) {
  const hasPickedRef = useRef(false);
  useEffect(() => {
    if (!isReady || hasPickedRef.current) return;
    hasPickedRef.current = true;
    pickFiles();
  });
}

/** Route params: `{albumId?, opensPicker?}`. opensPicker opens the picker once there is an album. */
export default function UploadScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { isTablet, isShort } = useLayout();
  const { isOnline } = useSyncStatus();
  const { albums, isLoading } = useAlbums();
  const album = albums.find(({ id }) => id === route.params?.albumId);
  const albumId = isLoading ? route.params?.albumId : album?.id;
  const { uploads, pickerStatus, pickFiles, retryUpload, discardUpload } = useUploadPicker(albumId);
  const [handleDiscard] = useAsyncAction(discardUpload);
  const [hasAlbumError, setHasAlbumError] = useKeyedState(albumId, false);
  const hasUploads = uploads.length > 0;
  const [openedId, setOpenedId] = useState(null);
  const openedIndex = uploads.findIndex(({ id }) => id === openedId);
  const getName = (index) =>
    translate(`stories.itemNames.${uploads[index].kind}`, { number: index + 1 });
  const retryUploads = (failedUploads) => failedUploads.forEach(({ id }) => retryUpload(id));
  useInitialPick(Boolean(route.params?.opensPicker && albumId), pickFiles);

  const pickButtonProps = {
    icon: 'images',
    isLoading: pickerStatus === 'pending',
    onPress: albumId ? pickFiles : () => setHasAlbumError(true),
  };
  const mainAction = hasUploads
    ? {
        label: translate('albums.upload.openAlbum'),
        onPress: () => navigation.popTo('Album', { albumId }),
      }
    : { label: translate('albums.upload.pick'), ...pickButtonProps };

  const header = (
    <View style={styles.header}>
      <AlbumField
        albums={albums}
        selectedAlbum={album}
        error={hasAlbumError ? translate('albums.upload.albumRequired') : undefined}
        onChange={(selectedId) => navigation.setParams({ albumId: selectedId })}
      />
      {hasUploads && (
        <Button
          variant="surface"
          shape="compact"
          label={translate('albums.upload.pickMore')}
          {...pickButtonProps}
        />
      )}
      {pickerStatus === 'failed' && (
        <Banner tone="danger" message={translate('albums.upload.pickFailed')} />
      )}
      <OfflineBanner message={translate('albums.upload.offline')} />
      <OrphanedUploadsNotice albumId={albumId} />
      {hasUploads && <UploadSummary uploads={uploads} onRetry={retryUploads} />}
      {hasUploads && <ShowAlbumCard albumId={albumId} />}
    </View>
  );

  return (
    <ScreenFrame
      body="fixed"
      maxWidth={isShort ? Infinity : undefined}
      title={translate('albums.addPhotos')}
      mainAction={mainAction}
    >
      {openedIndex >= 0 && (
        <UploadSheet
          upload={uploads[openedIndex]}
          name={getName(openedIndex)}
          isOnline={isOnline}
          onRetry={() => retryUpload(openedId)}
          onDiscard={() => handleDiscard(openedId)}
          onClose={() => setOpenedId(null)}
        />
      )}
      <ScreenGrid
        data={uploads}
        keyExtractor={({ id }) => id}
        minColumnWidth={MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone']}
        gap={spacing.sm}
        renderItem={({ item, index, columnWidth }) => (
          <UploadCell
            upload={item}
            name={getName(index)}
            size={columnWidth}
            isOnline={isOnline}
            onOpen={setOpenedId}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="cloud-upload" message={translate('albums.upload.emptyMessage')} />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  summary: { gap: spacing.sm, marginTop: spacing.xs },
});
