import { millisecondsInDay } from 'date-fns/constants';
import { useController } from 'react-hook-form';
import { DateTimeField, RowGroup, SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { changeAllDay, isTimingValid, moveStart } from '../../../utils/calendar/eventForm';
import {
  formatWallClockDate,
  formatWallClockTime,
  replaceDate,
  replaceTime,
} from '../../../utils/calendar/wallClock';
import TimeZoneNote from '../TimeZoneNote';

export default function TimingFields({ control }) {
  const { translate } = useLocale();
  const {
    field: { value: timing, onChange },
  } = useController({ control, name: 'timing', rules: { validate: isTimingValid } });
  const { allDay, startMs, endMs } = timing;
  const startDate = formatWallClockDate(startMs);
  const nextDate = formatWallClockDate(startMs + millisecondsInDay);
  const endDate = formatWallClockDate(endMs);
  const isMultiDay = endDate > startDate;
  const changeEndDate = (date) => onChange({ ...timing, endMs: replaceDate(endMs, date) });

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={translate('calendar.allDay')}
          value={allDay}
          onChange={(isOn) => onChange(changeAllDay(timing, isOn))}
        />
        <SwitchRow
          title={translate('calendar.editor.multiDay')}
          value={isMultiDay}
          onChange={(isOn) => changeEndDate(isOn ? nextDate : startDate)}
        />
      </RowGroup>
      <DateTimeField
        mode="date"
        label={translate(isMultiDay ? 'calendar.editor.startDate' : 'calendar.editor.date')}
        value={startDate}
        onChange={(date) => onChange(moveStart(timing, replaceDate(startMs, date)))}
      />
      {!allDay && (
        <DateTimeField
          mode="time"
          label={translate('calendar.editor.startTime')}
          value={formatWallClockTime(startMs)}
          onChange={(time) => onChange(moveStart(timing, replaceTime(startMs, time)))}
        />
      )}
      {isMultiDay && (
        <DateTimeField
          mode="date"
          label={translate('calendar.editor.endDate')}
          value={endDate}
          minimumValue={nextDate}
          onChange={changeEndDate}
        />
      )}
      {!allDay && (
        <>
          <DateTimeField
            mode="time"
            label={translate('calendar.editor.endTime')}
            value={formatWallClockTime(endMs)}
            error={isTimingValid(timing) ? null : translate('calendar.editor.endBeforeStart')}
            onChange={(time) => onChange({ ...timing, endMs: replaceTime(endMs, time) })}
          />
          <TimeZoneNote />
        </>
      )}
    </>
  );
}
