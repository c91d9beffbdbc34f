import { ScreenFrame } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useFeaturedStories } from '../../hooks/home/useFeaturedStories';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import Clock from './Clock';
import FeaturedArea from './featured/FeaturedArea';
import FeaturedEmptyState from './featured/FeaturedEmptyState';

export default function HomeScreen() {
  const { isSenior } = useSession();
  const { simpleMode } = useDeviceSettings().settings;
  const storiesQuery = useFeaturedStories();
  const hasStories = storiesQuery.stories.length > 0;
  return (
    <ScreenFrame body="cued" maxWidth={Infinity}>
      <Clock />
      {hasStories && <FeaturedArea stories={storiesQuery.stories} slotCount={simpleMode ? 1 : 3} />}
      {!hasStories && !isSenior && <FeaturedEmptyState query={storiesQuery} />}
    </ScreenFrame>
  );
}
