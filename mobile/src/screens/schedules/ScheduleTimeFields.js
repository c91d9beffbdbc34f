import { useController } from 'react-hook-form';
import { Banner, ChipGroup, DateTimeField } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { findOverlappingSchedule } from '../../utils/schedules/scheduleFiring';
import {
  DAYS_FROM_MONDAY,
  describeDays,
  describeTimeOfDay,
} from '../../utils/schedules/scheduleText';
import { capitalizeFirstLetter } from '../../utils/text';
import TimeZoneNote from '../calendar/TimeZoneNote';

export default function ScheduleTimeFields({ control, scheduleId, schedules }) {
  const locale = useLocale();
  const { translate, formatWeekday } = locale;
  const { field: timeField } = useController({ control, name: 'timeOfDay' });
  const { field: daysField, fieldState: daysState } = useController({
    control,
    name: 'days',
    rules: { validate: (days) => days.length > 0 },
  });
  const overlappingSchedule = findOverlappingSchedule(
    { id: scheduleId, timeOfDay: timeField.value, days: daysField.value },
    schedules,
  );
  const dayOptions = DAYS_FROM_MONDAY.map((day) => ({
    value: day,
    label: capitalizeFirstLetter(formatWeekday(day, 'abbreviated')),
    accessibilityLabel: formatWeekday(day),
  }));

  return (
    <>
      <DateTimeField
        mode="time"
        label={translate('schedules.editor.time')}
        value={timeField.value}
        onChange={timeField.onChange}
      />
      <TimeZoneNote />
      <ChipGroup
        isMultiple
        label={translate('schedules.editor.days')}
        hint={describeDays(daysField.value, locale)}
        error={daysState.error && translate('schedules.editor.daysRequired')}
        options={dayOptions}
        value={daysField.value}
        onChange={daysField.onChange}
      />
      {overlappingSchedule && (
        <Banner
          message={translate('schedules.editor.overlap', {
            time: describeTimeOfDay(overlappingSchedule.timeOfDay, locale),
          })}
        />
      )}
    </>
  );
}
