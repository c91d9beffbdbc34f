import { useController } from 'react-hook-form';
import { DateTimeField } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import TimeZoneNote from '../calendar/TimeZoneNote';
import WeekdayField from '../shared/WeekdayField';

export default function ScheduleTimeFields({ control }) {
  const { translate } = useLocale();
  const { field: timeField } = useController({ control, name: 'timeOfDay' });
  const { field: daysField, fieldState: daysState } = useController({
    control,
    name: 'days',
    rules: { validate: (days) => days.length > 0 },
  });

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
    </>
  );
}
