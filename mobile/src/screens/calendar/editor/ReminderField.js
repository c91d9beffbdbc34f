import { minutesInDay } from 'date-fns/constants';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { describeReminder } from '../../../utils/calendar/occurrenceText';
import { normalizeReminderMin } from '../../../utils/calendar/reminders';

const TIMED_CHOICES_MIN = [null, 0, 10, 30, 60, 120, minutesInDay];
const ALL_DAY_CHOICES_MIN = [null, 0, minutesInDay, 2 * minutesInDay, 7 * minutesInDay];

export default function ReminderField({ control }) {
  const locale = useLocale();
  const { senior } = useGroup();
  const { allDay } = useWatch({ control, name: 'timing' });
  const { field } = useController({ control, name: 'reminderMin' });
  const reminderMin = normalizeReminderMin(field.value, allDay);
  const choicesMin = new Set(allDay ? ALL_DAY_CHOICES_MIN : TIMED_CHOICES_MIN).add(reminderMin);

  return (
    <ChoiceField
      label={locale.translate('calendar.reminder.label')}
      hint={senior && locale.translate('calendar.reminder.hint', { name: senior.displayName })}
      options={[...choicesMin].map((value) => ({
        value,
        label: describeReminder(value, allDay, locale),
      }))}
      value={reminderMin}
      onChange={field.onChange}
    />
  );
}
