import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useUploadProgress } from '../../../hooks/albums/useAlbumUploads';
import { spacing } from '../../../theme';
import { canRetryUpload } from '../../../utils/albums/itemStatus';
import { describeUpload } from '../../../utils/albums/uploadText';
import UploadTile from './UploadTile';

const TILE_SIZE = 160;

/** One upload's file name and status, with its retry and discard actions. */
export default function UploadSheet({ upload, name, isOnline, onRetry, onDiscard, onClose }) {
  const locale = useLocale();
  const { translate } = locale;
  const fraction = useUploadProgress(upload.id);
  const hasFailed = upload.uploadState === 'failed';

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <BottomSheet title={name} onClose={onClose}>
      <View style={styles.details}>
        <UploadTile upload={upload} hasFailed={hasFailed} size={TILE_SIZE} />
        {upload.fileName ? (
          <ScaledText variant="secondary" color="secondaryText" align="center" maxScale={1.3}>
            {upload.fileName}
          </ScaledText>
        ) : null}
        <ScaledText color={hasFailed ? 'dangerText' : 'primaryText'} align="center">
          {describeUpload(upload, { fraction, isOnline }, locale)}
        </ScaledText>
      </View>
      {canRetryUpload(upload) && (
        <Button
          variant="tinted"
          icon="refresh"
          label={translate('common.retry')}
          aria-label={translate('albums.upload.retryLabel', { name })}
          onPress={() => closeAndRun(onRetry)}
        />
      )}
      {upload.uploadState !== 'done' && (
        <Button
          variant="dangerTinted"
          icon="close"
          label={translate('albums.upload.discard')}
          aria-label={translate('albums.upload.discardLabel', { name })}
          onPress={() => closeAndRun(onDiscard)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: spacing.sm },
});
