import { EVENTS } from '../../api/calendar/events';
import { addException } from '../../utils/calendar/seriesEdits';
import { useFieldLimits } from '../forms/useFieldLimits';
import { useCollection } from '../sync/useCollection';

/** Returns the group's events, and their writes through the outbox. */
export function useEvents() {
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(EVENTS);
  const { maxItems } = useFieldLimits('EventWrite').exceptions;

  return {
    events: rows,
    ...loadState,
    saveEvent: saveRow,
    /** Changes the occurrence on exception.date, or cancels it when exception.override is null. */
    saveException: (event, exception) => saveRow(addException(event, exception, maxItems), event),
    deleteEvent: deleteRow,
  };
}
