import { useController } from 'react-hook-form';
import { Banner, DateTimeField } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { findOverlappingSchedule } from '../../utils/schedules/scheduleFiring';
import { describeTimeOfDay } from '../../utils/schedules/scheduleText';
import TimeZoneNote from '../calendar/TimeZoneNote';
import WeekdayField from '../shared/WeekdayField';

export default function ScheduleTimeFields({ control, scheduleId, schedules }) {
  const locale = useLocale();
  const { translate } = locale;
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

  return (
    <>
      <DateTimeField
        mode="time"
        label={translate('schedules.editor.time')}
        value={timeField.value}
        onChange={timeField.onChange}
      />
      <TimeZoneNote />
      <WeekdayField
        isInvalid={daysState.invalid}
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
