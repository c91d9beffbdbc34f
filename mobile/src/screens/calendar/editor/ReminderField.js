import { minutesInDay } from 'date-fns/constants';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useWallClockMinute } from '../../../hooks/calendar/useWallClockMinute';
import { useSeniorDevice } from '../../../hooks/care/useSeniorDevice';
import { resolveReminderMin } from '../../../utils/calendar/eventForm';
import { describeMoment, describeReminder } from '../../../utils/calendar/occurrenceText';
import { findNextAnnouncement } from '../../../utils/calendar/reminders';
import { capitalizeFirstLetter } from '../../../utils/text';

const TIMED_CHOICES_MIN = [null, 0, 10, 30, 60, 120, minutesInDay];
const ALL_DAY_CHOICES_MIN = [null, 0, minutesInDay, 2 * minutesInDay, 7 * minutesInDay];

/** Returns the sentence that says when the senior's device announces event next. */
function useAnnouncementText(event, hadReminder) {
  const locale = useLocale();
  const { translate } = locale;
  const { senior } = useGroup();
  const { status, remoteSettings } = useSeniorDevice();
  const nowMs = useWallClockMinute();
  const announcement = findNextAnnouncement(event, nowMs, remoteSettings?.values.quietHours);
  if (!announcement) return translate('calendar.reminder.tooLate');

  const { dueMs, timeMs } = announcement;
  const canAnnounceNow = senior && status?.isOnline !== false;
  const when =
    timeMs > nowMs
      ? describeMoment(timeMs, nowMs, locale)
      : translate(`calendar.moments.${canAnnounceNow ? 'now' : 'onceConnected'}`);
  // Only the senior's device knows whether it has announced the stored reminder.
  const lateKey = hadReminder ? 'lateUnlessAnnounced' : 'late';
  return capitalizeFirstLetter(
    translate(`calendar.reminder.${dueMs < nowMs ? lateKey : 'onTime'}`, {
      name: senior?.displayName ?? translate('calendar.reminder.unnamedSenior'),
      when,
    }),
  );
}

/**
 * buildPreview(values) returns the event as it would be saved. hadReminder refers to the stored
 * event.
 */
export default function ReminderField({ control, buildPreview, hadReminder }) {
  const locale = useLocale();
  const values = useWatch({ control });
  const { field } = useController({ control, name: 'reminderMin' });
  const announcementText = useAnnouncementText(buildPreview(values), hadReminder);
  const { allDay } = values.timing;
  const reminderMin = resolveReminderMin(values);
  const choicesMin = new Set(allDay ? ALL_DAY_CHOICES_MIN : TIMED_CHOICES_MIN).add(reminderMin);

  return (
    <ChoiceField
      label={locale.translate('calendar.reminder.label')}
      hint={reminderMin !== null && announcementText}
      options={[...choicesMin].map((value) => ({
        value,
        label: describeReminder(value, allDay, locale),
      }))}
      value={reminderMin}
      onChange={field.onChange}
    />
  );
}
