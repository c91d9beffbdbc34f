import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, EmptyState, QueryState, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useEditorForm } from '../../hooks/forms/useEditorForm';
import { useSchedules } from '../../hooks/schedules/useSchedules';
import { useScheduleWarning } from '../../hooks/schedules/useScheduleWarning';
import { useStories } from '../../hooks/stories/useStories';
import { DAYS_FROM_MONDAY } from '../../utils/schedules/scheduleText';
import EditorFrame from '../editors/EditorFrame';
import ScheduleTimeFields from './ScheduleTimeFields';
import StoryField from './StoryField';

const DEFAULT_TIME_OF_DAY = '15:00';

function NoStoriesState() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <EmptyState
      icon="images"
      title={translate('schedules.noStories.title')}
      message={translate('schedules.noStories.message')}
      action={{
        icon: 'add',
        label: translate('schedules.noStories.action'),
        onPress: () => openRoute('StoryEditor'),
      }}
    />
  );
}

function WarningBanner({ control, id, enabled }) {
  const findWarning = useScheduleWarning();
  const warning = findWarning({ ...useWatch({ control }), id, enabled });
  return warning && <Banner message={warning.message} />;
}

/** Edits the schedule with params.scheduleId, or adds one for params.storyId, which can be null. */
export default function ScheduleEditorScreen({ route }) {
  const { scheduleId, storyId = null } = route.params ?? {};
  const { translate } = useLocale();
  const { stories, ...storyQuery } = useStories();
  const { schedules, saveSchedule, deleteSchedule } = useSchedules();
  const { generateUuid } = useServices();
  // The id is the tie-breaker between schedules of one minute, so WarningBanner needs it before
  // saving.
  const [newId] = useState(() => generateUuid());
  const hasStory = (schedule) =>
    schedule?.storyId === null || stories.some(({ id }) => id === schedule?.storyId);

  function saveValues(values, schedule) {
    // The server sorts days, and its order must not look like another device's edit.
    const changes = { ...values, id: schedule?.id ?? newId, days: [...values.days].sort() };
    if (hasStory(schedule)) return saveSchedule(changes, schedule);
    // A schedule that its story's deletion disabled resumes once it has another story.
    return saveSchedule({ ...changes, enabled: true }, schedule && { ...schedule, enabled: false });
  }

  const form = useEditorForm({
    draftKey: `schedule:${scheduleId ?? storyId ?? 'new'}`,
    row: schedules.find(({ id }) => id === scheduleId),
    buildValues: (schedule) => ({
      storyId: schedule ? schedule.storyId : storyId,
      timeOfDay: schedule?.timeOfDay ?? DEFAULT_TIME_OF_DAY,
      days: schedule?.days ?? DAYS_FROM_MONDAY,
    }),
    onSubmit: saveValues,
  });
  const schedule = form.baseRow;
  const title = translate(schedule ? 'schedules.editor.editTitle' : 'schedules.editor.newTitle');
  const deletion = schedule && {
    label: translate('schedules.editor.delete'),
    question: translate('schedules.editor.deleteQuestion'),
    message: translate('schedules.editor.deleteMessage'),
    onDelete: () => deleteSchedule(schedule.id, schedule),
  };

  if (!schedule && stories.length === 0) {
    return (
      <ScreenFrame title={title} body="fixed">
        <QueryState isEmpty query={storyQuery} emptyState={<NoStoriesState />} />
      </ScreenFrame>
    );
  }

  return (
    <EditorFrame
      title={title}
      form={form}
      saveLabel={translate('schedules.editor.save')}
      savedMessage={translate('schedules.editor.saved')}
      deletion={deletion}
    >
      <StoryField control={form.control} stories={stories} />
      <ScheduleTimeFields control={form.control} />
      <WarningBanner
        control={form.control}
        id={schedule?.id ?? newId}
        enabled={!hasStory(schedule) || schedule.enabled}
      />
    </EditorFrame>
  );
}
