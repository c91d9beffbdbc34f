import { bindActionCreators, configureStore } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo, useState } from 'react';
import { createSelectorHook, createStoreHook, Provider } from 'react-redux';
import { editorDraftSlice } from '../../../store/editorDraftSlice';
import { hasDraftContent } from '../../../utils/stories/storyDraft';
import { useStoredStoryDraft } from '../useStoryDrafts';

const DraftStoreContext = createContext(null);
const DraftStorageContext = createContext(null);

export const useDraftSelector = createSelectorHook(DraftStoreContext);
export const useDraftStore = createStoreHook(DraftStoreContext);

/** Returns the actions of editorDraftSlice, each of which dispatches itself. */
export function useDraftActions() {
  const { dispatch } = useDraftStore();
  return useMemo(() => bindActionCreators(editorDraftSlice.actions, dispatch), [dispatch]);
}

/** Returns the result of useDraft for the story that is being edited. */
export function useDraftStorage() {
  return useContext(DraftStorageContext);
}

function createDraftStore(initialDraft, { saveDraft, clearDraft }) {
  const store = configureStore({
    reducer: editorDraftSlice.reducer,
    preloadedState: initialDraft,
    // The default development checks would walk all slides on each keystroke.
    middleware: () => [],
  });
  // Never unsubscribed: a recording can finish after the editor has closed.
  store.subscribe(() => {
    if (hasDraftContent(store.getState())) saveDraft(store.getState());
    else clearDraft();
  });
  return store;
}

/**
 * Holds an EditorDraft in a store, so that a keystroke re-renders only the field that selects it.
 * Every change is also written to the device.
 */
export function EditorDraftProvider({ initialDraft, children }) {
  const draftStorage = useStoredStoryDraft(initialDraft.id);
  const [store] = useState(() => createDraftStore(initialDraft, draftStorage));
  return (
    <Provider context={DraftStoreContext} store={store}>
      <DraftStorageContext value={draftStorage}>{children}</DraftStorageContext>
    </Provider>
  );
}
