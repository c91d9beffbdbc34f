import { EVENTS } from '../../api/events';
import { useCollection } from '../sync/useCollection';

/** Returns the group's events, and their writes through the outbox. */
export function useEvents() {
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(EVENTS);
  return { events: rows, saveEvent: saveRow, deleteEvent: deleteRow, ...loadState };
}
