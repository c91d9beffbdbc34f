import { isSeriesDate } from '../calendar/occurrences';
import { TIMING_FIELDS } from '../calendar/recurrence';
import { applySeriesEdit, getOccurrenceDetails, sortExceptions } from '../calendar/seriesEdits';
import { omitKeys, pickKeys } from '../objectKeys';
import { mapSides, mergeFields } from './mergeFields';
import { serializeFields } from './writeFields';

const EVENT_RULES = {
  fieldGroups: [TIMING_FIELDS],
  listKeys: { exceptions: 'date' },
  objectNames: ['override'],
};

const hasDate = (event, date) => Boolean(event.recurrence) && isSeriesDate(event, date);

const findException = (event, date) => event.exceptions.find((other) => other.date === date);

/** Whether one side cancelled or changed a date that the other side took out of the series. */
function hasOrphanedException({ base, local, remote }, series, fields) {
  const serializeException = (exception) => serializeFields(exception, fields.exceptions);
  return [...local.exceptions, ...remote.exceptions].some(
    (exception) =>
      !hasDate(series, exception.date) &&
      serializeException(exception) !== serializeException(findException(base, exception.date)),
  );
}

/** Gives every side the fields of series, so that only its changes to single dates remain. */
function alignSides(events, series) {
  const base = applySeriesEdit(events.base, series);
  const { local, remote } = mapSides(events, (event) => {
    const aligned = applySeriesEdit(event, series);
    // A side whose own timing lacks a date has dropped its exception without undoing it.
    const droppedExceptions = base.exceptions.filter(({ date }) => !hasDate(event, date));
    return {
      ...aligned,
      exceptions: sortExceptions([...aligned.exceptions, ...droppedExceptions]),
    };
  });
  // Two new overrides of one date both started from the details of the series.
  const implicitExceptions = local.exceptions
    .filter(({ date }) => findException(remote, date) && !findException(base, date))
    .map(({ date }) => ({ date, override: getOccurrenceDetails(base, date) }));
  return {
    base: { ...base, exceptions: [...base.exceptions, ...implicitExceptions] },
    local,
    remote,
  };
}

/** Merges the series, then its exceptions by date. */
export function mergeEvents(sides, fields, winner) {
  const options = { ...EVENT_RULES, winner };
  const events = mapSides(sides, (event) => ({ exceptions: [], ...event }));
  // Without a remote edit, the sides need no alignment, whose cost grows with the exceptions.
  if (serializeFields(events.base, fields) === serializeFields(events.remote, fields)) {
    return mergeFields(events, fields, options);
  }
  const seriesSides = mapSides(events, (event) => omitKeys(event, ['exceptions']));
  const series = mergeFields(seriesSides, fields, options);
  if (hasOrphanedException(events, series, fields)) {
    Object.assign(series, pickKeys(events[winner], TIMING_FIELDS));
  }
  const { exceptions } = mergeFields(alignSides(events, series), fields, options);
  return { ...series, exceptions: sortExceptions(exceptions) };
}
