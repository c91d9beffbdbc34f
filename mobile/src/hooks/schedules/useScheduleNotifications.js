import { startOfDay } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { listFirings } from '../../utils/schedules/scheduleFiring';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { usePlayableSchedules } from './usePlayableSchedules';

const HORIZON_MS = 28 * millisecondsInDay;

/**
 * Returns a local notification for each firing within HORIZON_MS of the start of today. They have
 * date triggers, because a weekly trigger would follow the device's zone and not the group's.
 */
export function useScheduleNotifications() {
  const { translate } = useLocale();
  const schedules = usePlayableSchedules(useDeviceSettings().settings.quietHours);
  const timeZone = useGroupTimeZone();
  const startMs = startOfDay(useCurrentMinute()).getTime();

  return useMemo(
    () =>
      listFirings({ schedules, timeZone, startMs, endMs: startMs + HORIZON_MS }).map(
        ({ key, schedule: { story, storyId }, dueAtMs }) => ({
          title: translate('prompts.story.question'),
          // Without a storyId, the story is selected when the notification is tapped.
          body: storyId
            ? translate('prompts.story.summary', { title: story.title, name: story.authorName })
            : translate('schedules.automaticStory.title'),
          data: { firingKey: key, scheduledStoryId: storyId },
          trigger: { type: 'date', timestampMs: dueAtMs },
        }),
      ),
    [schedules, timeZone, startMs, translate],
  );
}
