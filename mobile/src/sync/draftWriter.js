import { draftsSlice } from '../store/keyedSlices';
import { selectIsSignedIn } from '../store/sessionSlice';

export const DRAFT_SAVE_DELAY_MS = 500;

const { valueStored, valueRemoved } = draftsSlice.actions;

/** Throttles the writes of a draft, because a 1,000-slide draft is too large for each keystroke. */
export function createDraftWriter({ store, flushStore }, key) {
  let timeoutId = null;
  let latestValue;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function flushDraft() {
    if (timeoutId === null) return;
    cancelTimeout();
    if (!selectIsSignedIn(store.getState())) return;
    // The store freezes its values, and a form library goes on mutating its own.
    store.dispatch(valueStored({ key, value: JSON.parse(JSON.stringify(latestValue)) }));
    flushStore();
  }

  function saveDraft(value) {
    latestValue = value;
    timeoutId ??= setTimeout(flushDraft, DRAFT_SAVE_DELAY_MS);
  }

  async function clearDraft() {
    cancelTimeout();
    store.dispatch(valueRemoved(key));
    await flushStore();
  }

  return { saveDraft, clearDraft, flushDraft };
}
