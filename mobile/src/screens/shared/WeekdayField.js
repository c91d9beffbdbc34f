import { ChipGroup } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { DAYS_FROM_MONDAY, describeDays } from '../../utils/schedules/scheduleText';
import { capitalizeFirstLetter } from '../../utils/text';

/** Chips for the days of the week, where 0 is Sunday. isInvalid asks for at least one. */
export default function WeekdayField({ value, isInvalid, ...fieldProps }) {
  const locale = useLocale();
  const { translate, formatWeekday } = locale;
  const options = DAYS_FROM_MONDAY.map((day) => ({
    value: day,
    label: capitalizeFirstLetter(formatWeekday(day, 'abbreviated')),
    accessibilityLabel: formatWeekday(day),
  }));

  return (
    <ChipGroup
      isMultiple
      label={translate('schedules.editor.days')}
      hint={describeDays(value, locale)}
      error={isInvalid && translate('schedules.editor.daysRequired')}
      options={options}
      value={value}
      {...fieldProps}
    />
  );
}
