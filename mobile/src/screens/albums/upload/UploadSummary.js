import { StyleSheet, View } from 'react-native';
import { Banner, ProgressBar, ScaledText, SectionHeading } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { spacing } from '../../../theme';
import { canRetryUpload, countUploads, isOrphanedUpload } from '../../../utils/albums/itemStatus';
import { groupFailedUploads } from '../../../utils/albums/uploadText';

const MAX_LISTED_NAME_COUNT = 3;

/** One notice for all of uploads, which failed for the reason in message. */
function FailureNotice({ message, uploads, onRetry }) {
  const { translate } = useLocale();
  const names = uploads.flatMap(({ fileName }) => fileName || []).slice(0, MAX_LISTED_NAME_COUNT);
  const unlistedCount = uploads.length - names.length;
  const unlistedText =
    unlistedCount > 0 && translate('albums.upload.unlistedCount', { count: unlistedCount });
  const retryAction = uploads.some(canRetryUpload) && {
    icon: 'refresh',
    label: translate('common.retry'),
    onPress: () => onRetry(uploads.filter(canRetryUpload)),
  };

  return (
    <Banner tone="danger" message={message} action={retryAction}>
      <ScaledText variant="label" color="dangerText" maxScale={1.3}>
        {names.length > 0
          ? [names.join(', '), unlistedText].filter(Boolean).join(' ')
          : translate('albums.album.failedCount', { count: uploads.length })}
      </ScaledText>
    </Banner>
  );
}

/** How many of uploads have been sent, and each reason why others have not. */
export default function UploadSummary({ uploads, onRetry }) {
  const locale = useLocale();
  const { translate } = locale;
  const sentCount = countUploads(uploads, 'done');
  const summary = translate('albums.upload.summary', { sentCount, totalCount: uploads.length });
  useAnnouncement(countUploads(uploads, 'queued') === 0 ? summary : null);
  // OrphanedUploadsNotice explains the uploads of a deleted album.
  const failures = groupFailedUploads(
    uploads.filter((upload) => !isOrphanedUpload(upload)),
    locale,
  );
  const isServerFull = uploads.some(
    ({ uploadState, failureCode }) =>
      uploadState === 'queued' && failureCode === 'storage_unavailable',
  );

  return (
    <View style={styles.summary}>
      <SectionHeading>{summary}</SectionHeading>
      <ProgressBar label={summary} fraction={sentCount / uploads.length} />
      {isServerFull && <Banner message={translate('albums.upload.states.serverFull')} />}
      {failures.map((failure) => (
        <FailureNotice key={failure.message} {...failure} onRetry={onRetry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: spacing.xs },
});
