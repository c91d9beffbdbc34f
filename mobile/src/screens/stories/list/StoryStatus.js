import { Banner, IconText, ProgressBar, ScaledText, SyncBadge } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useFollowsAlbum } from '../../../hooks/stories/useFollowsAlbum';
import { useStory } from '../../../hooks/stories/useStory';
import { useStoryUploadProgress } from '../../../hooks/stories/useStoryUploadProgress';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import RetryConversionButton from '../../albums/RetryConversionButton';
import FailedStatus from './FailedStatus';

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
      <ScaledText variant="secondary" color="secondaryText">
        {translate('stories.status.keepOpen')}
      </ScaledText>
    </>
  );
}

function EmptyStatus({ story }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const followsAlbum = useFollowsAlbum(story);
  const openPhotoPicker = () =>
    followsAlbum
      ? openRoute('Upload', { albumId: story.albumId })
      : openRoute('StoryEditor', { storyId: story.id });
  return (
    <Banner
      message={translate('stories.status.empty')}
      action={{
        icon: 'add',
        label: translate('stories.details.addPhotos'),
        onPress: openPhotoPicker,
      }}
    />
  );
}

function FailedVideoStatus({ story, video }) {
  const { translate, describeError } = useLocale();
  const { openRoute } = useAppNavigation();
  const isAlbumItem = useFollowsAlbum(story) && video.albumId === story.albumId;
  const reason = describeError({ code: video.failureCode });
  const albumAction = {
    icon: 'videocam',
    label: translate('stories.status.openVideo'),
    onPress: () => openRoute('AlbumItem', { albumId: video.albumId, mediaItemId: video.id }),
  };
  const editAction = {
    icon: 'create',
    label: translate('common.edit'),
    onPress: () => openRoute('StoryEditor', { storyId: story.id }),
  };
  return (
    <Banner
      message={translate('stories.status.videoFailed', { reason })}
      action={isAlbumItem ? albumAction : editAction}
    >
      <RetryConversionButton mediaItemId={video.id} />
    </Banner>
  );
}

function VideoStatus({ story }) {
  const { translate } = useLocale();
  const mediaItems = useStory(story.id).story?.slides.map(({ mediaItem }) => mediaItem) ?? [];
  const failedItem = mediaItems.find(({ uploadState }) => uploadState === 'failed');
  const count = mediaItems.filter(({ uploadState }) => uploadState === 'uploading').length;

  if (failedItem) return <FailedVideoStatus story={story} video={failedItem} />;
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
  if (story.slideCount === 0) return <EmptyStatus story={story} />;
  // The user's own stories are already cached in full, so this costs them no request.
  return story.authorId === user?.id || !story.cover ? <VideoStatus story={story} /> : null;
}
