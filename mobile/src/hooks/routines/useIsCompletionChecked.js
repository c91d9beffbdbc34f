import { useEffect } from 'react';
import { fetchRows } from '../../api/resource';
import { ROUTINE_COMPLETIONS } from '../../api/routines';
import { useDataRuntime } from '../../context/SessionContext';
import { useIsForeground } from '../ui/useIsForeground';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';

const CHECK_TIMEOUT_MS = 3000;

/**
 * At launch and on return to the foreground, the cache can lack a relative's completion. Returns
 * false from then until the server has none for occurrence, cannot be reached, or CHECK_TIMEOUT_MS
 * has passed, which also lets the cache catch up. It is false in the background.
 */
export function useIsCompletionChecked(occurrence) {
  const { client } = useDataRuntime();
  const isForeground = useIsForeground();
  const [isChecked, setIsChecked] = useKeyedState(isForeground, false);
  const isChecking = isForeground && !isChecked;
  const routineId = occurrence?.routine.id;
  const date = occurrence?.date;

  useTimeout(() => setIsChecked(true), isChecking ? CHECK_TIMEOUT_MS : null);

  useEffect(() => {
    if (!isChecking || !routineId) return;
    fetchRows(client, ROUTINE_COMPLETIONS)
      .catch(() => [])
      .then((rows) => {
        if (!rows.some((row) => row.routineId === routineId && row.date === date))
          setIsChecked(true);
      });
  }, [client, date, isChecking, routineId, setIsChecked]);

  return isForeground && isChecked;
}
