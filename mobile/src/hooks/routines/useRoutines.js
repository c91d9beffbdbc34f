import { useMemo } from 'react';
import { ROUTINE_COMPLETIONS, ROUTINES } from '../../api/routines';
import { useSession } from '../../context/SessionContext';
import { buildRoutinePlan, sortRoutines } from '../../utils/routines/occurrences';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useCollection, useResourceWrites } from '../sync/useCollection';

/** Returns the group's routines by time of day, and their writes through the outbox. */
export function useRoutines() {
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(ROUTINES);
  const routines = useMemo(() => sortRoutines(rows), [rows]);
  return { routines, saveRoutine: saveRow, deleteRoutine: deleteRow, ...loadState };
}

/**
 * Returns the plan that utils/routines reads, with the load state of its two lists. The plan is empty
 * until the completions have loaded: a replacement device must not ask about a date that is done.
 */
export function useRoutinePlan() {
  const routineQuery = useCollection(ROUTINES);
  const completionQuery = useCollection(ROUTINE_COMPLETIONS);
  const timeZone = useGroupTimeZone();
  const { rows: routines } = routineQuery;
  const { rows: completions } = completionQuery;
  const hasCompletions = !completionQuery.isLoading && !completionQuery.error;
  const plan = useMemo(
    () => buildRoutinePlan(hasCompletions ? routines : [], completions, timeZone),
    [hasCompletions, routines, completions, timeZone],
  );
  return {
    plan,
    isLoading: routineQuery.isLoading || completionQuery.isLoading,
    error: routineQuery.error ?? completionQuery.error,
    refetch: () => Promise.all([routineQuery.refetch(), completionQuery.refetch()]),
  };
}

/** Returns markDone(occurrence) and undoCompletion(completion), which write through the outbox. */
export function useCompletionWrites() {
  const { saveRow, deleteRow } = useResourceWrites(ROUTINE_COMPLETIONS);
  const { user } = useSession();
  return {
    markDone: ({ routine, date }) =>
      saveRow({
        routineId: routine.id,
        date,
        completedAt: new Date().toISOString(),
        memberId: user.id,
      }),
    undoCompletion: ({ id }) => deleteRow(id),
  };
}
