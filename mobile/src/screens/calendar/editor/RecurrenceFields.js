import { useController, useWatch } from 'react-hook-form';
import { ChoiceField, DateTimeField, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { isLastDateValid } from '../../../utils/calendar/eventForm';
import { getRecurrenceStart, RECURRENCES } from '../../../utils/calendar/recurrence';
import { formatWallClockDate } from '../../../utils/calendar/wallClock';

const DEFAULT_LAST_INDEX = 4;

function LastDateFields({ control, recurrence }) {
  const { translate } = useLocale();
  const timing = useWatch({ control, name: 'timing' });
  const {
    field: { value: lastDate, onChange },
  } = useController({
    control,
    name: 'lastDate',
    rules: { validate: (_lastDate, values) => isLastDateValid(values) },
  });
  const defaultLastDate = formatWallClockDate(
    getRecurrenceStart(timing.startMs, recurrence, DEFAULT_LAST_INDEX),
  );
  const isValid = isLastDateValid({ recurrence, lastDate, timing });

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={translate('calendar.editor.hasLastDate')}
          value={lastDate !== null}
          onChange={(isOn) => onChange(isOn ? defaultLastDate : null)}
        />
      </RowGroup>
      {lastDate !== null && (
        <DateTimeField
          mode="date"
          label={translate('calendar.editor.lastDate')}
          value={lastDate}
          minimumValue={formatWallClockDate(timing.startMs)}
          error={isValid ? null : translate('calendar.editor.lastDateBeforeStart')}
          onChange={onChange}
        />
      )}
    </>
  );
}

export default function RecurrenceFields({ control }) {
  const { translate } = useLocale();
  const {
    field: { value: recurrence, onChange },
  } = useController({ control, name: 'recurrence' });
  const options = [null, ...RECURRENCES].map((value) => ({
    value,
    label: translate(`calendar.recurrences.${value ?? 'none'}`),
  }));

  return (
    <>
      <ChoiceField
        label={translate('calendar.editor.recurrence')}
        options={options}
        value={recurrence}
        onChange={onChange}
      />
      {recurrence !== null && <LastDateFields control={control} recurrence={recurrence} />}
    </>
  );
}
