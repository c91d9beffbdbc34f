import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, IconTile, ProgressBar } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useUploadProgress } from '../../../hooks/albums/useAlbumUploads';
import { radius, spacing } from '../../../theme';
import { describeUpload, getUploadPhase } from '../../../utils/albums/uploadText';
import UploadTile from './UploadTile';

const MARKERS = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  sending: { icon: 'cloud-upload', tone: 'accent' },
  queued: { icon: 'time', tone: 'accent' },
  deferred: { icon: 'refresh', tone: 'warning' },
  serverFull: { icon: 'refresh', tone: 'warning' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
};

/** A sibling of UploadTile, so that a progress update does not re-render the image. */
function ProgressOverlay({ upload, name, isOnline, onPress }) {
  const locale = useLocale();
  const palette = usePalette();
  const progress = { fraction: useUploadProgress(upload.id), isOnline };
  const phase = getUploadPhase(upload, progress);
  const label = `${name}, ${describeUpload(upload, progress, locale)}`;

  return (
    <BasePressable
      label={label}
      style={[styles.overlay, phase !== 'done' && { backgroundColor: palette.scrim }]}
      onPress={onPress}
    >
      <View style={styles.marker}>
        <IconTile size={30} {...MARKERS[phase]} />
      </View>
      {phase === 'sending' && (
        <View aria-hidden style={[styles.bar, { backgroundColor: palette.cardBackground }]}>
          <ProgressBar label={label} fraction={progress.fraction} height={8} />
        </View>
      )}
    </BasePressable>
  );
}

/** An upload in the grid: dimmed until it has been sent, with a bar while it is being sent. */
function UploadCell({ upload, name, size, isOnline, onOpen }) {
  return (
    <View>
      <UploadTile upload={upload} hasFailed={upload.uploadState === 'failed'} size={size} />
      <ProgressOverlay
        upload={upload}
        name={name}
        isOnline={isOnline}
        onPress={() => onOpen(upload.id)}
      />
    </View>
  );
}

export default memo(UploadCell);

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  marker: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  bar: { marginHorizontal: spacing.sm, padding: 3, borderRadius: radius.round },
});
