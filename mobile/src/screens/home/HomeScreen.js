import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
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
import FeaturedArea from './featured/FeaturedArea';
import FeaturedEmptyState from './featured/FeaturedEmptyState';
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

const EMPTY_SECTIONS = {
  events: { icon: 'calendar', tone: 'accent', editorRouteName: 'EventEditor' },
  noticeboard: { icon: 'reader', tone: 'warning', editorRouteName: 'NoticeCardEditor' },
};

/** Like useStories, for the stories that belong in Home's rotation. */
function useFeaturedStories() {
  const { stories: allStories, ...loadState } = useStories();
  const stories = useMemo(() => selectFeaturedStories(allStories), [allStories]);
  return { stories, hasAnyStory: allStories.length > 0, ...loadState };
}

/** Invites a family member to add the first item of section, which is events or noticeboard. */
function EmptySectionCard({ section }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { icon, tone, editorRouteName } = EMPTY_SECTIONS[section];
  return (
    <SurfaceCard isPadded={false}>
      <Row
        icon={icon}
        tone={tone}
        title={translate(`home.${section}.add`)}
        subtitle={translate(`home.${section}.examples`)}
        trailing={<Icon name="add" color="accentText" />}
        onPress={() => openRoute(editorRouteName)}
      />
    </SurfaceCard>
  );
}

/** An empty, loading or failed section is left out on the senior's device. */
export default function HomeScreen() {
  const { isSenior } = useSession();
  const { openRoute } = useAppNavigation();
  const isSimple = useDeviceSettings().settings.simpleMode;
  const storiesQuery = useFeaturedStories();
  const eventsQuery = useUpcomingEvents(isSimple ? 1 : EVENT_COUNT);
  const cardsQuery = useNoticeCards();
  const openCalendar = useCallback(() => openRoute('Calendar'), [openRoute]);
  const openNoticeboard = useCallback(() => openRoute('Noticeboard'), [openRoute]);
  const timeZone = useHomeTimeZone();
  const { shouldStack, isShort, sizeClass, textScale } = useLayout();
  const hasLargeText = shouldStack || (isShort && textScale > MAX_SHORT_WINDOW_TEXT_SCALE);
  // With large text, only the clock and the senior's next event leave space for a photo below them.
  const hasDeferredDetails = hasLargeText && !isSimple && storiesQuery.stories.length > 0;
  const hasDeferredEvents = hasDeferredDetails && isSenior;
  // In these windows, a large clock would push the next event off screen.
  const hasLimitedHeight = hasLargeText && (isShort || sizeClass === 'compact');

  function renderFeatured() {
    const { stories } = storiesQuery;
    if (stories.length === 0) return isSenior ? null : <FeaturedEmptyState query={storiesQuery} />;
    const rowCount = eventsQuery.occurrences.length + Math.ceil(cardsQuery.cards.length / 2);
    return (
      <FeaturedArea
        stories={stories}
        isHomeSparse={isSenior && rowCount <= MAX_SPARSE_ROW_COUNT}
        slotCount={isSimple ? 1 : STORY_SLOT_COUNT}
      />
    );
  }

  function renderEvents() {
    const { occurrences, nowMs, isLoading, error } = eventsQuery;
    if (occurrences.length === 0) {
      return isSenior || isLoading || error ? null : <EmptySectionCard section="events" />;
    }
    const onPress = isSenior ? undefined : openCalendar;
    const shownOccurrences = hasDeferredEvents ? occurrences.slice(0, 1) : occurrences;
    return (
      <EventsCard
        occurrences={shownOccurrences}
        nowMs={nowMs}
        isLarge={isSimple && !hasLimitedHeight}
        onPress={onPress}
      />
    );
  }

  function renderDeferredDetails() {
    const laterOccurrences = hasDeferredEvents ? eventsQuery.occurrences.slice(1) : [];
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

  function renderNoticeboard() {
    const { cards, isLoading, error } = cardsQuery;
    if (cards.length === 0) {
      return isSenior || isLoading || error ? null : <EmptySectionCard section="noticeboard" />;
    }
    const onPress = isSenior ? undefined : openNoticeboard;
    return <NoticeCardGrid cards={cards} onPress={onPress} />;
  }

  const featured = renderFeatured();
  return (
    <View style={styles.screen}>
      <HomeLayout
        hasEventsFirst={isSimple || hasDeferredEvents}
        header={
          <HomeHeader
            isCentered={(isSimple && !hasLimitedHeight) || !featured}
            hasWeather={!isSimple && !hasDeferredDetails}
          />
        }
        featured={featured}
        events={renderEvents()}
        deferredDetails={hasDeferredDetails ? renderDeferredDetails() : null}
        noticeboard={isSimple ? null : renderNoticeboard()}
        actions={isSenior && !isSimple ? <HomeActions /> : null}
      />
      <SettingsCorner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
