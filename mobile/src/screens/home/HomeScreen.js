import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useSession } from '../../context/SessionContext';
import { useUpcomingEvents } from '../../hooks/calendar/useUpcomingEvents';
import { useHasNotes } from '../../hooks/exchange/useNoteCards';
import { useUnseenStoryIds } from '../../hooks/exchange/useUnseenStoryIds';
import { useHomeTimeZone } from '../../hooks/home/useHomeTimeZone';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useStories } from '../../hooks/stories/useStories';
import { isOngoing } from '../../utils/calendar/upcomingSelector';
import { isCompactTitle } from '../../utils/home/featuredArrangement';
import { selectFeaturedStories } from '../../utils/home/rotation';
import RoutineLine from '../routines/RoutineLine';
import SettingsCorner from '../settings/SettingsCorner';
import WeatherTile from '../weather/WeatherTile';
import EventsCard from './EventsCard';
import FamilyHome from './family/FamilyHome';
import FeaturedArea from './featured/FeaturedArea';
import NewStoryButton from './featured/NewStoryButton';
import HomeActions from './HomeActions';
import HomeHeader from './HomeHeader';
import HomeLayout from './HomeLayout';
import LaterEvents from './LaterEvents';
import NoticeboardWithNotes from './NoticeboardWithNotes';
import NoticeCardGrid from './NoticeCardGrid';

const STORY_SLOT_COUNT = 3;
const EVENT_COUNT = 4;
// Each event is one row, and so is each pair of cards.
const MAX_SPARSE_ROW_COUNT = 2;
// In a shorter window, the stories would push the next event below "More".
const MIN_STORIES_FIRST_HEIGHT = 780;
const MIN_DEFERRED_EVENTS_TEXT_SCALE = 1.2;
// Above this scale, the weather no longer fits beside the date in phone landscape.
const MAX_SHORT_WINDOW_TEXT_SCALE = 1.3;

/** Returns the stories in the rotation, and all the unseen ones, newest first. */
function useHomeStories() {
  const { stories } = useStories();
  const unseenStoryIds = useUnseenStoryIds();
  return useMemo(() => {
    const featuredStories = selectFeaturedStories(stories);
    return {
      featuredStories,
      hasCompactTitles: featuredStories.every(({ title }) => isCompactTitle(title)),
      unseenStories: stories.filter(({ id }) => unseenStoryIds.has(id)),
    };
  }, [stories, unseenStoryIds]);
}

/** An empty, loading or failed section is left out. */
function SeniorHome() {
  const { openRoute } = useAppNavigation();
  const isSimple = useDeviceSettings().settings.simpleMode;
  const { featuredStories, hasCompactTitles, unseenStories } = useHomeStories();
  const { occurrences, nowMs } = useUpcomingEvents(isSimple ? 1 : EVENT_COUNT);
  const { cards } = useNoticeCards();
  const hasNotes = useHasNotes();
  const Noticeboard = hasNotes ? NoticeboardWithNotes : NoticeCardGrid;
  const timeZone = useHomeTimeZone();
  const openWeek = useCallback(() => openRoute('MyWeek'), [openRoute]);
  const { height, shouldStack, isShort, isTablet, isSmall, sizeClass, textScale } = useLayout();
  const hasFeatured = featuredStories.length > 0;
  const hasVeryLargeText = shouldStack || (isShort && textScale > MAX_SHORT_WINDOW_TEXT_SCALE);
  // Where event rows wrap, the next event comes first, and deferredDetails follow the stories.
  const hasWrappingRows = textScale >= MIN_DEFERRED_EVENTS_TEXT_SCALE || sizeClass === 'compact';
  const hasDeferredEvents = hasWrappingRows && hasFeatured && !isSimple;
  const hasDeferredWeather = hasVeryLargeText && hasDeferredEvents;
  // In these windows, a large clock would push the next event off screen.
  const hasLimitedHeight = hasVeryLargeText && isSmall;
  const deferredOccurrences = hasDeferredEvents
    ? occurrences.slice(1).filter((occurrence) => !isOngoing(occurrence, nowMs))
    : [];
  const fitsEventBelowStories = !isTablet && hasCompactTitles && height >= MIN_STORIES_FIRST_HEIGHT;
  const rowCount = occurrences.length + Math.ceil(cards.length / 2);

  const featured = hasFeatured && (
    <FeaturedArea
      stories={featuredStories}
      unseenStories={unseenStories}
      isHomeSparse={rowCount <= MAX_SPARSE_ROW_COUNT}
      slotCount={isSimple ? 1 : STORY_SLOT_COUNT}
    />
  );
  const events = occurrences.length > 0 && (
    <EventsCard
      occurrences={occurrences}
      nowMs={nowMs}
      hasLaterEvents={!hasDeferredEvents}
      isLarge={isSimple && !hasLimitedHeight}
      onPress={openWeek}
    />
  );
  const deferredDetails = (
    <>
      {hasDeferredWeather && <WeatherTile timeZone={timeZone} />}
      {deferredOccurrences.length > 0 && (
        <SurfaceCard isPadded={false}>
          <LaterEvents accessible occurrences={deferredOccurrences} nowMs={nowMs} />
        </SurfaceCard>
      )}
      {!hasFeatured && unseenStories.length > 0 && <NewStoryButton story={unseenStories[0]} />}
    </>
  );

  return (
    <View style={styles.screen}>
      <HomeLayout
        isEventBeforeRoutines={hasDeferredEvents}
        isEventBeforeStories={isSimple || hasDeferredEvents || !fitsEventBelowStories}
        header={
          <HomeHeader
            isCentered={(isSimple && !hasLimitedHeight) || !hasFeatured}
            hasWeather={!isSimple && !hasDeferredWeather}
          />
        }
        routines={!isSimple && <RoutineLine style={!isTablet && styles.phoneRoutineLine} />}
        featured={featured}
        events={events}
        deferredDetails={deferredDetails}
        noticeboard={!isSimple && (hasNotes || cards.length > 0) && <Noticeboard cards={cards} />}
        actions={!isSimple && <HomeActions />}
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
  phoneRoutineLine: { paddingVertical: 5 },
});
