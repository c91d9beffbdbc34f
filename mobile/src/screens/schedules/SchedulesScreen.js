import { EmptyState, QueryState, ScreenFrame, ScreenList } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSchedules } from '../../hooks/schedules/useSchedules';
import { useScheduleWarning } from '../../hooks/schedules/useScheduleWarning';
import { useStories } from '../../hooks/stories/useStories';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import TimeZoneNote from '../calendar/TimeZoneNote';
import ListNotices from '../editors/ListNotices';
import ScheduleRow from './ScheduleRow';

export default function SchedulesScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { schedules, saveSchedule, ...scheduleQuery } = useSchedules();
  const { stories, ...storyQuery } = useStories();
  const [updateSchedule] = useAsyncAction(saveSchedule);
  const findWarning = useScheduleWarning();
  // Until the stories have loaded, every schedule would look as if its story were deleted.
  const hasLoadedStories = !storyQuery.isLoading && !storyQuery.error;
  const query = hasLoadedStories ? scheduleQuery : storyQuery;
  const automaticStory = {
    title: translate('schedules.automaticStory.title'),
    slideCount: stories.find(({ slideCount }) => slideCount > 0)?.slideCount ?? 0,
  };
  const addAction = {
    icon: 'add',
    label: translate('schedules.add'),
    onPress: () => openRoute('ScheduleEditor'),
  };

  function renderSchedule({ item: schedule }) {
    const story = schedule.storyId
      ? stories.find(({ id }) => id === schedule.storyId)
      : automaticStory;
    return (
      <ScheduleRow
        schedule={schedule}
        story={story}
        warning={story?.slideCount > 0 ? findWarning(schedule) : null}
        onEdit={() => openRoute('ScheduleEditor', { scheduleId: schedule.id })}
        onToggle={(enabled) => updateSchedule({ id: schedule.id, enabled })}
      />
    );
  }

  const header = (
    <ListNotices resourceName="schedules">
      <TimeZoneNote />
    </ListNotices>
  );
  const emptyState = (
    <EmptyState
      icon="alarm"
      title={translate('schedules.empty.title')}
      message={translate('schedules.empty.message')}
      action={addAction}
    />
  );

  return (
    <ScreenFrame
      title={translate('schedules.title')}
      mainAction={schedules.length > 0 && addAction}
      body="fixed"
    >
      <ScreenList
        data={hasLoadedStories ? schedules : []}
        keyExtractor={({ id }) => id}
        renderItem={renderSchedule}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
      />
    </ScreenFrame>
  );
}
