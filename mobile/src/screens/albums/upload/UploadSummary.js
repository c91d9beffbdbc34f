import { StyleSheet, View } from 'react-native';
import { IconText, ProgressBar, SectionHeading } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { spacing } from '../../../theme';
import { countUploads } from '../../../utils/albums/itemStatus';

export default function UploadSummary({ uploads }) {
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

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: spacing.xs },
});
