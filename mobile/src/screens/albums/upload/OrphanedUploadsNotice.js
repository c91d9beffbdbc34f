import { SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useOrphanedUploads } from '../../../hooks/albums/useOrphanedUploads';
import WriteFailureNotice from '../../sync/WriteFailureNotice';
import FailedFileList from './FailedFileList';

/** Offers to send the uploads of a deleted album to albumId instead. */
export default function OrphanedUploadsNotice({ albumId }) {
  const { translate } = useLocale();
  const { uploads, orphanedCount, moveUploads, discardUploads } = useOrphanedUploads();
  if (orphanedCount === 0) return null;
  const files = uploads.map((upload) => ({ mediaItem: upload, name: upload.fileName }));

  return (
    <SurfaceCard>
      <FailedFileList files={files} />
      <WriteFailureNotice
        error={{ code: 'not_found' }}
        message={translate('albums.upload.orphanedCount', { count: orphanedCount })}
        retryAction={{
          label: translate('albums.upload.sendHere'),
          isDisabled: !albumId,
          onPress: () => moveUploads(albumId),
        }}
        discardAction={{ label: translate('albums.upload.discard'), onPress: discardUploads }}
      />
    </SurfaceCard>
  );
}
