import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { draftsSlice } from '../../store/keyedSlices';
import { selectHasWriteFailed } from '../../store/writeFailuresSlice';
import { createDraftWriter } from '../../sync/draftWriter';

const { selectValue } = draftsSlice.selectors;

/**
 * Keeps an unfinished form across restarts. `initialDraft` is the value stored when the hook
 * mounted, or null, so calling saveDraft(value) on each keystroke does not re-render the form.
 * @param {string} key For example `story:${storyId}`.
 */
export function useDraft(key) {
  const runtime = useDataRuntime();
  const initialDraft = useMemo(
    () => selectValue(runtime.store.getState(), key) ?? null,
    [runtime, key],
  );
  const { saveDraft, clearDraft, flushDraft } = useMemo(
    () => createDraftWriter(runtime, key),
    [runtime, key],
  );
  const hasSaveFailed = useSelector((state) => selectHasWriteFailed(state, draftsSlice.name));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  return { initialDraft, hasSaveFailed, saveDraft, flushDraft, clearDraft };
}
