import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  IconText,
  ProgressBar,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useUploadProgress } from '../../../hooks/albums/useAlbumUploads';
import { spacing } from '../../../theme';
import { canRetryUpload, getUploadError } from '../../../utils/albums/itemStatus';
import UploadTile from './UploadTile';

const THUMBNAIL_SIZE = 88;

function UploadStatus({ upload, name, isOnline }) {
  const { id, uploadState, failureCode, attemptCount } = upload;
  const { translate, describeError } = useLocale();
  const fraction = useUploadProgress(id);

  if (uploadState === 'failed') {
    return (
      <ScaledText variant="secondary" color="dangerText">
        {describeError(getUploadError(upload))}
      </ScaledText>
    );
  }
  if (uploadState === 'done') {
    return (
      <IconText icon="checkmark-circle" color="successText">
        {translate('albums.upload.states.done')}
      </IconText>
    );
  }
  if (!isOnline) {
    return (
      <ScaledText variant="secondary" color="warningText">
        {translate('albums.upload.states.offline')}
      </ScaledText>
    );
  }
  if (fraction === null) {
    const retryKey = failureCode === 'storage_unavailable' ? 'serverFull' : 'deferred';
    return (
      <ScaledText variant="secondary" color="secondaryText">
        {translate(`albums.upload.states.${attemptCount > 0 ? retryKey : 'queued'}`)}
      </ScaledText>
    );
  }
  return (
    <>
      <ScaledText variant="secondary" color="secondaryText">
        {translate('albums.upload.percentage', { percentage: Math.round(fraction * 100) })}
      </ScaledText>
      <ProgressBar
        label={translate('albums.upload.progressLabel', { name })}
        fraction={fraction}
        height={8}
      />
    </>
  );
}

function UploadRow({ upload, index, isOnline, onRetry, onDiscard }) {
  const { translate } = useLocale();
  const { shouldStack, sizeClass } = useLayout();
  const isNarrow = shouldStack || sizeClass === 'compact';
  const name = translate(`stories.itemNames.${upload.kind}`, { number: index + 1 });
  const details = (
    <>
      {upload.fileName ? (
        <ScaledText variant="label" color="secondaryText" maxScale={1.3}>
          {upload.fileName}
        </ScaledText>
      ) : null}
      <UploadStatus upload={upload} name={name} isOnline={isOnline} />
    </>
  );

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.row}>
        <UploadTile
          upload={upload}
          hasFailed={upload.uploadState === 'failed'}
          size={THUMBNAIL_SIZE}
        />
        <View style={styles.text}>
          <ScaledText weight="semibold" maxScale={1.3}>
            {name}
          </ScaledText>
          {!isNarrow && details}
        </View>
        {upload.uploadState !== 'done' && (
          <IconButton
            variant="text"
            icon="close"
            label={translate('albums.upload.discardLabel', { name })}
            onPress={() => onDiscard(upload.id)}
          />
        )}
      </View>
      {isNarrow && details}
      {canRetryUpload(upload) && (
        <Button
          variant="tinted"
          shape="compact"
          icon="refresh"
          label={translate('common.retry')}
          aria-label={translate('albums.upload.retryLabel', { name })}
          onPress={() => onRetry(upload.id)}
        />
      )}
    </SurfaceCard>
  );
}

export default memo(UploadRow);

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
});
