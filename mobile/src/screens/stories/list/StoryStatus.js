import { Banner, IconText, ProgressBar, SyncBadge } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useStory } from '../../../hooks/stories/useStory';
import { useStoryActions } from '../../../hooks/stories/useStoryActions';
import { useStoryUploadProgress } from '../../../hooks/stories/useStoryUploadProgress';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import WriteFailureNotice from '../../sync/WriteFailureNotice';

function PendingStatus({ story: { id, pendingUploadCount } }) {
  const { translate } = useLocale();
  const { isOnline } = useSyncStatus();
  const fraction = useStoryUploadProgress(id);
  if (!isOnline || pendingUploadCount === 0) return <SyncBadge status="pending" />;

  const label = translate('stories.status.sending', { count: pendingUploadCount });
  return (
    <>
      <IconText icon="cloud-upload" color="accentText">
        {label}
      </IconText>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}

function FailedStatus({ story }) {
  const { translate, describeError } = useLocale();
  const { retryStory, omitRejectedMedia, discardStoryWrite } = useStoryActions();
  const { id, syncError, rejectedMediaIds, slides } = story;
  const count = rejectedMediaIds.length;
  const canOmitMedia =
    count > 0 && slides.some(({ mediaItemId }) => !rejectedMediaIds.includes(mediaItemId));

  const [omitMedia] = useAsyncAction(() => omitRejectedMedia(story));
  const [discardWrite] = useConfirmedAction(
    {
      title: translate('stories.status.discardTitle'),
      message: translate('stories.status.discardMessage'),
      confirmLabel: translate('stories.discard'),
      isDestructive: true,
    },
    () => discardStoryWrite(id),
  );

  const reason = describeError(syncError);
  return (
    <WriteFailureNotice
      error={syncError}
      message={translate('stories.status.rejected', { count, reason })}
      retryAction={{ label: translate('common.retry'), onPress: () => retryStory(id) }}
      discardAction={{ label: translate('stories.discard'), onPress: discardWrite }}
      remedyAction={
        canOmitMedia && {
          label: translate('stories.status.omitMedia', { count }),
          onPress: omitMedia,
        }
      }
    />
  );
}

function VideoStatus({ storyId }) {
  const { translate, describeError } = useLocale();
  const { openRoute } = useAppNavigation();
  const mediaItems = useStory(storyId).story?.slides.map(({ mediaItem }) => mediaItem) ?? [];
  const failedItem = mediaItems.find(({ uploadState }) => uploadState === 'failed');
  const count = mediaItems.filter(({ uploadState }) => uploadState === 'uploading').length;

  if (failedItem) {
    const reason = describeError({ code: failedItem.failureCode });
    return (
      <Banner
        message={translate('stories.status.videoFailed', { reason })}
        action={{
          icon: 'create',
          label: translate('common.edit'),
          onPress: () => openRoute('StoryEditor', { storyId }),
        }}
      />
    );
  }
  if (count === 0) return null;
  return (
    <IconText icon="film" color="accentText">
      {translate('stories.status.videoConverting', { count })}
    </IconText>
  );
}

/** What keeps a story, or a part of it, from the senior's device; nothing when all has arrived. */
export default function StoryStatus({ story }) {
  const { user } = useSession();
  if (story.isFailed) return <FailedStatus story={story} />;
  if (story.isPending) return <PendingStatus story={story} />;
  // The user's own stories are already cached in full, so this costs them no request.
  return story.authorId === user?.id || !story.cover ? <VideoStatus storyId={story.id} /> : null;
}
