import { Row, RowGroup } from '../../components';
import StoryThumbnail from '../../components/media/StoryThumbnail';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';

const PHONE_THUMBNAIL_SIZE = 64;
const TABLET_THUMBNAIL_SIZE = 88;

export default function TopStories({ stories }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const thumbnailSize = useLayout().isTablet ? TABLET_THUMBNAIL_SIZE : PHONE_THUMBNAIL_SIZE;
  return (
    <RowGroup title={translate('stats.topStories')}>
      {stories.map((story) => (
        <Row
          key={story.storyId}
          leading={<StoryThumbnail story={story} size={thumbnailSize} />}
          title={story.title}
          subtitle={translate('stats.playCount', { count: story.playCount })}
          onPress={() => openRoute('StoryPlayer', { storyId: story.storyId, trigger: 'manual' })}
        />
      ))}
    </RowGroup>
  );
}
