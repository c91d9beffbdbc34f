import { EmptyState, ErrorState, Skeleton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useIsStoryDeleted, useStory } from '../../hooks/stories/useStory';
import StoryPlayer from './StoryPlayer';

const SKELETON_HEIGHT_RATIO = 0.45;

function StoryFallback({ isDeleted, error, onRetry }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { height } = useLayout();

  if (isDeleted || error?.code === 'not_found') {
    return <EmptyState icon="images" {...translate('player.deleted')} />;
  }
  if (!error) return <Skeleton count={1} coverHeight={height * SKELETON_HEIGHT_RATIO} />;
  if (isSenior) return <EmptyState icon="time" {...translate('player.notDownloaded')} />;
  return <ErrorState error={error} onRetry={onRetry} />;
}

/**
 * Route params: `{storyId, trigger, autoplay?, nextStoryIds?}`. trigger is the PlayLog's. The
 * stories of nextStoryIds follow when this one has finished.
 */
export default function StoryPlayerScreen({ route, navigation }) {
  const { storyId, trigger = 'manual', autoplay = false, nextStoryIds = [] } = route.params;
  const { isSenior } = useSession();
  const { simpleMode } = useDeviceSettings().settings;
  const { story, error, refetch } = useStory(storyId);
  const isDeleted = useIsStoryDeleted(storyId);
  const [nextStoryId, ...laterStoryIds] = nextStoryIds;
  const openNextStory = () =>
    navigation.setParams({ storyId: nextStoryId, nextStoryIds: laterStoryIds });

  return (
    <StoryPlayer
      story={isDeleted ? null : story}
      fallback={<StoryFallback isDeleted={isDeleted} error={error} onRetry={refetch} />}
      exitsToHome={isSenior || trigger !== 'manual'}
      trigger={trigger}
      startsInAutoplay={autoplay || simpleMode}
      onFinish={nextStoryId && openNextStory}
    />
  );
}
