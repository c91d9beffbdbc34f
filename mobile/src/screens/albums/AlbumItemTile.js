import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasePressable, IconTile } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import { getItemStatus } from '../../utils/albums/itemStatus';
import MediaTile from '../shared/MediaTile';

const FAILURE_MARKER = { icon: 'alert-circle', tone: 'danger' };
export const STATUS_MARKERS = {
  queued: { icon: 'cloud-upload', tone: 'accent' },
  converting: { icon: 'hourglass', tone: 'accent' },
  uploadFailed: FAILURE_MARKER,
  conversionFailed: FAILURE_MARKER,
  removalFailed: FAILURE_MARKER,
};

function AlbumItemTile({ mediaItem, index, size, onOpen }) {
  const { translate, formatDuration } = useLocale();
  const status = getItemStatus(mediaItem);
  const labelParts = [
    translate(`stories.itemNames.${mediaItem.kind}`, { number: index + 1 }),
    mediaItem.durationMs && formatDuration(mediaItem.durationMs / 1000),
    status && translate(`albums.statuses.${status}`),
  ];

  return (
    <BasePressable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(mediaItem.id)}
    >
      <MediaTile mediaItem={mediaItem} size={size}>
        {status && (
          <View style={styles.marker}>
            <IconTile size={36} {...STATUS_MARKERS[status]} />
          </View>
        )}
      </MediaTile>
    </BasePressable>
  );
}

export default memo(AlbumItemTile);

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
