import { useCallback, useMemo } from 'react';
import { Icon, Row, SurfaceCard } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useUpcomingEvents } from '../../../hooks/calendar/useUpcomingEvents';
import { useNoticeCards } from '../../../hooks/noticeboard/useNoticeCards';
import { useStories } from '../../../hooks/stories/useStories';
import { selectFeaturedStories } from '../../../utils/home/rotation';
import EventsCard from '../EventsCard';
import FeaturedArea from '../featured/FeaturedArea';
import FeaturedEmptyState from '../featured/FeaturedEmptyState';
import NoticeCardGrid from '../NoticeCardGrid';

const EMPTY_SECTIONS = {
  events: { icon: 'calendar', tone: 'accent', editorRouteName: 'EventEditor' },
  noticeboard: { icon: 'reader', tone: 'warning', editorRouteName: 'NoticeCardEditor' },
};

/** Invites the user to add the first item of section, once query has shown that there is none. */
function EmptySectionCard({ section, query }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { icon, tone, editorRouteName } = EMPTY_SECTIONS[section];
  if (query.isLoading || query.error) return null;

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

export function FeaturedSection({ slotCount }) {
  const { stories: allStories, ...query } = useStories();
  const stories = useMemo(() => selectFeaturedStories(allStories), [allStories]);
  if (stories.length === 0) {
    return <FeaturedEmptyState query={{ ...query, hasAnyStory: allStories.length > 0 }} />;
  }
  return <FeaturedArea stories={stories} slotCount={slotCount} />;
}

export function EventsSection({ eventCount }) {
  const { openRoute } = useAppNavigation();
  const { occurrences, nowMs, ...query } = useUpcomingEvents(eventCount);
  const openCalendar = useCallback(() => openRoute('Calendar'), [openRoute]);
  if (occurrences.length === 0) return <EmptySectionCard section="events" query={query} />;
  return <EventsCard occurrences={occurrences} nowMs={nowMs} onPress={openCalendar} />;
}

export function NoticeboardSection() {
  const { openRoute } = useAppNavigation();
  const { cards, ...query } = useNoticeCards();
  const openNoticeboard = useCallback(() => openRoute('Noticeboard'), [openRoute]);
  if (cards.length === 0) return <EmptySectionCard section="noticeboard" query={query} />;
  return <NoticeCardGrid cards={cards} onPress={openNoticeboard} />;
}
