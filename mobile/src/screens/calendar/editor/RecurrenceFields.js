import { useController, useWatch } from 'react-hook-form';
import { Banner, ChoiceField, DateTimeField, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import {
  buildRule,
  computeDefaultLastDate,
  findFirstStart,
  hasUpcomingDate,
  isLastDateValid,
} from '../../../utils/calendar/eventForm';
import { describeRule } from '../../../utils/calendar/occurrenceText';
import { allowsWeekdays, listWeeksOfMonth, RECURRENCES } from '../../../utils/calendar/recurrence';
import {
  convertToDisplayDate,
  formatWallClock,
  formatWallClockDate,
  getWeekday,
} from '../../../utils/calendar/wallClock';
import WeekdayField from '../../shared/WeekdayField';

function RuleField({ control, values }) {
  const locale = useLocale();
  const { field: recurrenceField } = useController({ control, name: 'recurrence' });
  const { field: weekField } = useController({ control, name: 'weekOfMonth' });
  const { startMs } = values.timing;
  const rules = [null, ...RECURRENCES].flatMap((recurrence) => {
    const weeks = recurrence === 'monthly' ? listWeeksOfMonth(startMs) : [];
    return [null, ...weeks].map((weekOfMonth) => ({ recurrence, weekOfMonth }));
  });
  const selectedRule = buildRule(values);

  function selectRule(index) {
    recurrenceField.onChange(rules[index].recurrence);
    weekField.onChange(rules[index].weekOfMonth);
  }

  return (
    <ChoiceField
      label={locale.translate('calendar.editor.recurrence')}
      options={rules.map((rule, index) => ({
        value: index,
        label: describeRule({ ...rule, start: formatWallClock(startMs) }, locale),
      }))}
      value={rules.findIndex(
        ({ recurrence, weekOfMonth }) =>
          recurrence === selectedRule.recurrence && weekOfMonth === selectedRule.weekOfMonth,
      )}
      onChange={selectRule}
    />
  );
}

function SeriesWeekdayField({ control, values }) {
  const { translate, formatDate } = useLocale();
  const { field } = useController({
    control,
    name: 'weekdays',
    rules: {
      validate: (days, { recurrence }) => !allowsWeekdays(recurrence) || days?.length !== 0,
    },
  });
  const startWeekdays = [getWeekday(values.timing.startMs)];
  const weekdays = field.value ?? startWeekdays;
  const firstStartMs = findFirstStart(values);
  const date = formatDate(convertToDisplayDate(firstStartMs), 'weekdayMonthDay');

  return (
    <WeekdayField
      value={weekdays}
      isInvalid={weekdays.length === 0}
      hint={
        firstStartMs > values.timing.startMs && translate('calendar.editor.firstDate', { date })
      }
      // null means the start date's weekday, so that changing the date also moves a one-weekday
      // series.
      onChange={(days) => field.onChange(days.join() === startWeekdays.join() ? null : days)}
    />
  );
}

function LastDateFields({ control, values, nowMs }) {
  const { translate } = useLocale();
  const {
    field: { value: lastDate, onChange },
  } = useController({
    control,
    name: 'lastDate',
    rules: { validate: (_lastDate, formValues) => isLastDateValid(formValues) },
  });
  const isValid = isLastDateValid(values);

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={translate('calendar.editor.hasLastDate')}
          value={lastDate !== null}
          onChange={(isOn) => onChange(isOn ? computeDefaultLastDate(values, nowMs) : null)}
        />
      </RowGroup>
      {lastDate !== null && (
        <DateTimeField
          mode="date"
          label={translate('calendar.editor.lastDate')}
          value={lastDate}
          minimumValue={formatWallClockDate(findFirstStart(values))}
          error={isValid ? null : translate('calendar.editor.lastDateBeforeStart')}
          onChange={onChange}
        />
      )}
      {isValid && !hasUpcomingDate(values, nowMs) && (
        <Banner message={translate('calendar.editor.noUpcomingDate')} />
      )}
    </>
  );
}

export default function RecurrenceFields({ control, nowMs }) {
  const values = useWatch({ control });
  const fieldProps = { control, values };
  return (
    <>
      <RuleField {...fieldProps} />
      {allowsWeekdays(values.recurrence) && <SeriesWeekdayField {...fieldProps} />}
      {values.recurrence !== null && <LastDateFields nowMs={nowMs} {...fieldProps} />}
    </>
  );
}
