import { useController, useWatch } from 'react-hook-form';
import { Banner, IconButton, Row, RowGroup } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { buildEvent } from '../../../utils/calendar/eventForm';
import {
  convertToDisplayDate,
  formatWallClockDate,
  parseWallClock,
} from '../../../utils/calendar/wallClock';

/** The upcoming exceptions of a series, each with Undo, and a warning if the edit drops any. */
export default function ExceptionList({ control, event, nowMs }) {
  const { translate, formatDayHeading } = useLocale();
  const values = useWatch({ control });
  const {
    field: { value: restoredDates, onChange },
  } = useController({ control, name: 'restoredDates' });
  const today = formatWallClockDate(nowMs);
  const isListed = ({ date, override }) =>
    (date >= today || override?.end >= today) && !restoredDates.includes(date);
  const keptExceptions = buildEvent(event, values).exceptions.filter(isListed);
  const droppedCount = event.exceptions.filter(isListed).length - keptExceptions.length;

  function renderException({ date, override }) {
    const day = formatDayHeading(
      convertToDisplayDate(parseWallClock(date)),
      convertToDisplayDate(nowMs),
    );
    return (
      <Row
        key={date}
        title={day}
        subtitle={translate(`calendar.exceptions.${override ? 'changed' : 'cancelled'}`)}
        trailing={
          <IconButton
            icon="arrow-undo"
            label={translate('calendar.exceptions.restore', { day })}
            onPress={() => onChange([...restoredDates, date])}
          />
        }
      />
    );
  }

  return (
    <>
      {droppedCount > 0 && (
        <Banner message={translate('calendar.exceptions.dropped', { count: droppedCount })} />
      )}
      {keptExceptions.length > 0 && (
        <RowGroup title={translate('calendar.exceptions.title')}>
          {keptExceptions.map(renderException)}
        </RowGroup>
      )}
    </>
  );
}
