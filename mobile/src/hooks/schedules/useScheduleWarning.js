import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { isQuietTimeOfDay } from '../../utils/care/quietHours';
import { findOverlap } from '../../utils/schedules/scheduleFiring';
import { describeDays, describeTimeOfDay } from '../../utils/schedules/scheduleText';
import { useSeniorDevice } from '../care/useSeniorDevice';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePlayableSchedules } from './usePlayableSchedules';

/**
 * Returns findWarning(schedule), for a saved schedule or a form's values. Its result is null, or
 * `{message, isNeverOffered}` when schedule overlaps quiet hours or another schedule.
 */
export function useScheduleWarning() {
  const locale = useLocale();
  const { isSenior } = useSession();
  const { settings } = useDeviceSettings();
  const { remoteSettings } = useSeniorDevice();
  const quietHours = isSenior ? settings.quietHours : remoteSettings?.values.quietHours;
  const schedules = usePlayableSchedules(quietHours);

  return function findWarning(schedule) {
    if (!schedule.enabled) return null;
    if (isQuietTimeOfDay(quietHours, schedule.timeOfDay)) {
      const message = locale.translate('schedules.warnings.quietHours', {
        start: describeTimeOfDay(quietHours.start, locale),
        end: describeTimeOfDay(quietHours.end, locale),
      });
      return { message, isNeverOffered: true };
    }

    const overlap = findOverlap(schedule, schedules);
    if (!overlap) return null;
    const { other, isSkipped, days } = overlap;
    const message = locale.translate(`schedules.warnings.${isSkipped ? 'skipped' : 'preferred'}`, {
      days: describeDays(days, locale),
      title: other.storyId ? other.story.title : locale.translate('schedules.automaticStory.title'),
      time: describeTimeOfDay(other.timeOfDay, locale),
    });
    return { message, isNeverOffered: isSkipped && days.length === schedule.days.length };
  };
}
