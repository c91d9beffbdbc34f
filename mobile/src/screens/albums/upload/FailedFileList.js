import { StyleSheet, View } from 'react-native';
import { IconTile, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import UploadTile from './UploadTile';

const MAX_LISTED_FILE_COUNT = 4;
const THUMBNAIL_SIZE = 80;

/** Shows the first of files, which are `{mediaItem, name}`, and counts the others. */
export default function FailedFileList({ files }) {
  const { translate } = useLocale();
  const unlistedCount = files.length - MAX_LISTED_FILE_COUNT;
  return (
    <View style={styles.list}>
      {files.slice(0, MAX_LISTED_FILE_COUNT).map(({ mediaItem, name }) => (
        <View key={mediaItem.id} style={styles.row}>
          {mediaItem.kind === 'audio' ? (
            <IconTile icon="mic" size={THUMBNAIL_SIZE} />
          ) : (
            <UploadTile upload={mediaItem} hasFailed size={THUMBNAIL_SIZE} />
          )}
          <ScaledText variant="secondary" maxScale={1.3} style={styles.name}>
            {name}
          </ScaledText>
        </View>
      ))}
      {unlistedCount > 0 && (
        <ScaledText variant="secondary" color="secondaryText">
          {translate('albums.upload.unlistedCount', { count: unlistedCount })}
        </ScaledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
