import { StyleSheet, View } from 'react-native';
import { Row, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useFailedWrites } from '../../hooks/sync/useFailedWrites';
import { spacing } from '../../theme';
import MediaTile from '../shared/MediaTile';
import WriteFailureNotice from '../sync/WriteFailureNotice';

const THUMBNAIL_SIZE = 80;

/** One card for each of an album's items whose removal the server refused. */
export default function FailedRemovals({ albumId, items }) {
  const { translate } = useLocale();
  const { failedWrites, retryWrite, discardWrite } = useFailedWrites('mediaItems');

  return failedWrites.map((entry) => {
    // entry.row is the fallback for an item on an unloaded page, or one that another member
    // removed.
    const mediaItem = items.find(({ id }) => id === entry.rowId) ?? entry.row;
    if (mediaItem.albumId !== albumId) return null;
    return (
      <SurfaceCard key={entry.id} isPadded={false}>
        <Row
          leading={<MediaTile mediaItem={mediaItem} size={THUMBNAIL_SIZE} />}
          title={translate('albums.statuses.removalFailed')}
        />
        <View style={styles.notice}>
          <WriteFailureNotice
            error={entry.error}
            retryAction={{ label: translate('common.retry'), onPress: () => retryWrite(entry) }}
            discardAction={{
              label: translate('albums.viewer.keep'),
              onPress: () => discardWrite(entry),
            }}
          />
        </View>
      </SurfaceCard>
    );
  });
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, paddingTop: 0 },
});
