import { parseISO } from 'date-fns';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useFailedWrites } from '../../../hooks/sync/useFailedWrites';
import { radius, spacing } from '../../../theme';
import { getItemStatus, getUploadError } from '../../../utils/albums/itemStatus';
import MemberAvatar from '../../shared/MemberAvatar';
import { STATUS_MARKERS } from '../AlbumItemTile';
import RetryConversionButton from '../RetryConversionButton';

function StatusBanner({ mediaItem, status }) {
  const { id, fileName, syncError } = mediaItem;
  const { translate, describeError } = useLocale();
  const { failedWrites, discardWrite } = useFailedWrites('mediaItems');
  const failedRemoval = failedWrites.find(({ rowId }) => rowId === id);
  const pendingMessages = {
    queued: translate('albums.statuses.queued'),
    converting: translate('albums.viewer.converting'),
  };
  const message = pendingMessages[status] ?? describeError(syncError ?? getUploadError(mediaItem));

  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false}>
      <Banner
        {...STATUS_MARKERS[status]}
        message={fileName ? `${fileName}\n${message}` : message}
        action={
          failedRemoval && {
            label: translate('albums.viewer.keep'),
            onPress: () => discardWrite(failedRemoval),
          }
        }
      >
        {status === 'conversionFailed' && <RetryConversionButton mediaItemId={id} />}
      </Banner>
    </ScrollView>
  );
}

/** Says why mediaItem is not ready, or else who added it and when it was taken. */
export default function ItemDetails({ mediaItem }) {
  const { translate, formatDate } = useLocale();
  const palette = usePalette();
  const uploader = useGroup().findMember(mediaItem.uploaderId);
  const status = getItemStatus(mediaItem);
  if (status) return <StatusBanner mediaItem={mediaItem} status={status} />;
  if (!uploader && !mediaItem.takenAt) return null;

  return (
    <View style={[styles.row, { backgroundColor: palette.screenBackground }]}>
      {uploader && <MemberAvatar member={uploader} size={44} />}
      <View style={styles.text}>
        {uploader && (
          <ScaledText maxScale={1.3}>
            {translate('albums.viewer.addedBy', { name: uploader.displayName })}
          </ScaledText>
        )}
        {mediaItem.takenAt && (
          <ScaledText variant="secondary" color="secondaryText" maxScale={1.3}>
            {formatDate(parseISO(mediaItem.takenAt))}
          </ScaledText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
