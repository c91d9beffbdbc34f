import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useSession } from '../../context/SessionContext';
import { useUpcomingEvents } from '../../hooks/calendar/useUpcomingEvents';
import { useHomeTimeZone } from '../../hooks/home/useHomeTimeZone';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useStories } from '../../hooks/stories/useStories';
import { selectFeaturedStories } from '../../utils/home/rotation';
import SettingsCorner from '../settings/SettingsCorner';
import WeatherTile from '../weather/WeatherTile';
import EventsCard from './EventsCard';
import FamilyHome from './family/FamilyHome';
import FeaturedArea from './featured/FeaturedArea';
import HomeActions from './HomeActions';
import HomeHeader from './HomeHeader';
import HomeLayout from './HomeLayout';
import LaterEvents from './LaterEvents';
import NoticeCardGrid from './NoticeCardGrid';

const STORY_SLOT_COUNT = 3;
const EVENT_COUNT = 4;
// Each event is one row, and so is each pair of cards.
const MAX_SPARSE_ROW_COUNT = 2;
// Above this scale, the weather no longer fits beside the date in phone landscape.
const MAX_SHORT_WINDOW_TEXT_SCALE = 1.3;

/** An empty, loading or failed section is left out. */
function SeniorHome() {
  const isSimple = useDeviceSettings().settings.simpleMode;
  const { stories: allStories } = useStories();
  const stories = useMemo(() => selectFeaturedStories(allStories), [allStories]);
  const eventsQuery = useUpcomingEvents(isSimple ? 1 : EVENT_COUNT);
  const { cards } = useNoticeCards();
  const timeZone = useHomeTimeZone();
  const { shouldStack, isShort, sizeClass, textScale } = useLayout();
  const hasLargeText = shouldStack || (isShort && textScale > MAX_SHORT_WINDOW_TEXT_SCALE);
  // With large text, only the clock and the senior's next event leave space for a photo below them.
  const hasDeferredDetails = hasLargeText && !isSimple && stories.length > 0;
  // In these windows, a large clock would push the next event off screen.
  const hasLimitedHeight = hasLargeText && (isShort || sizeClass === 'compact');

  function renderFeatured() {
    if (stories.length === 0) return null;
    const rowCount = eventsQuery.occurrences.length + Math.ceil(cards.length / 2);
    return (
      <FeaturedArea
        stories={stories}
        isHomeSparse={rowCount <= MAX_SPARSE_ROW_COUNT}
        slotCount={isSimple ? 1 : STORY_SLOT_COUNT}
      />
    );
  }

  function renderEvents() {
    const { occurrences, nowMs } = eventsQuery;
    if (occurrences.length === 0) return null;
    const shownOccurrences = hasDeferredDetails ? occurrences.slice(0, 1) : occurrences;
    return (
      <EventsCard
        occurrences={shownOccurrences}
        nowMs={nowMs}
        isLarge={isSimple && !hasLimitedHeight}
      />
    );
  }

  function renderDeferredDetails() {
    const laterOccurrences = eventsQuery.occurrences.slice(1);
    return (
      <>
        <WeatherTile timeZone={timeZone} />
        {laterOccurrences.length > 0 && (
          <SurfaceCard isPadded={false}>
            <LaterEvents accessible occurrences={laterOccurrences} nowMs={eventsQuery.nowMs} />
          </SurfaceCard>
        )}
      </>
    );
  }

  const featured = renderFeatured();
  return (
    <View style={styles.screen}>
      <HomeLayout
        hasEventsFirst={isSimple || hasDeferredDetails}
        header={
          <HomeHeader
            isCentered={(isSimple && !hasLimitedHeight) || !featured}
            hasWeather={!isSimple && !hasDeferredDetails}
          />
        }
        featured={featured}
        events={renderEvents()}
        deferredDetails={hasDeferredDetails ? renderDeferredDetails() : null}
        noticeboard={isSimple || cards.length === 0 ? null : <NoticeCardGrid cards={cards} />}
        actions={isSimple ? null : <HomeActions />}
      />
      <SettingsCorner />
    </View>
  );
}

export default function HomeScreen() {
  return useSession().isSenior ? <SeniorHome /> : <FamilyHome />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
