import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  IconText,
  ProgressBar,
  ScreenFrame,
  ScreenList,
  SectionHeading,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAlbums } from '../../../hooks/albums/useAlbums';
import { useUploadPicker } from '../../../hooks/albums/useUploadPicker';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useKeyedState } from '../../../hooks/ui/useKeyedState';
import { spacing } from '../../../theme';
import { countUploads } from '../../../utils/albums/itemStatus';
import OfflineBanner from '../../shared/OfflineBanner';
import AlbumField from './AlbumField';
import OrphanedUploadsNotice from './OrphanedUploadsNotice';
import UploadRow from './UploadRow';

function UploadSummary({ uploads }) {
  const { translate } = useLocale();
  const sentCount = countUploads(uploads, 'done');
  const failedCount = countUploads(uploads, 'failed');
  const summary = translate('albums.upload.summary', { sentCount, totalCount: uploads.length });
  useAnnouncement(countUploads(uploads, 'queued') === 0 ? summary : null);

  return (
    <View style={styles.summary}>
      <SectionHeading>{summary}</SectionHeading>
      <ProgressBar label={summary} fraction={sentCount / uploads.length} />
      {failedCount > 0 && (
        <IconText icon="alert-circle" color="dangerText">
          {translate('albums.album.failedCount', { count: failedCount })}
        </IconText>
      )}
    </View>
  );
}

/** Route params: `{albumId?}`. */
export default function UploadScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { isOnline } = useSyncStatus();
  const { albums, isLoading } = useAlbums();
  const album = albums.find(({ id }) => id === route.params?.albumId);
  const albumId = isLoading ? route.params?.albumId : album?.id;
  const { uploads, pickerStatus, pickFiles, retryUpload, discardUpload } = useUploadPicker(albumId);
  const [handleDiscard] = useAsyncAction(discardUpload);
  const [hasAlbumError, setHasAlbumError] = useKeyedState(albumId, false);
  const hasUploads = uploads.length > 0;
  // A locked phone suspends the app, and its uploads with it.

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
      {hasUploads && <UploadSummary uploads={uploads} />}
    </View>
  );

  return (
    <ScreenFrame body="fixed" title={translate('albums.addPhotos')} mainAction={mainAction}>
      <ScreenList
        data={uploads}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <UploadRow
            upload={item}
            index={index}
            isOnline={isOnline}
            onRetry={retryUpload}
            onDiscard={handleDiscard}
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
