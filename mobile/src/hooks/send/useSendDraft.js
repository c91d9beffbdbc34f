import { bindActionCreators, configureStore } from '@reduxjs/toolkit';
import { useState, useSyncExternalStore } from 'react';
import { sendDraftSlice } from '../../store/sendDraftSlice';
import { hasUnsavedContent } from '../../utils/send/sendDraft';
import { useDraft } from '../sync/useDraft';

function createDraftStore({ initialDraft, saveDraft, clearDraft }) {
  const store = configureStore({
    reducer: sendDraftSlice.reducer,
    preloadedState: initialDraft ?? undefined,
    middleware: () => [],
  });
  // Never unsubscribed: a recording or an import can finish after the screen has closed.
  store.subscribe(() => {
    if (hasUnsavedContent(store.getState())) saveDraft(store.getState());
    else clearDraft();
  });
  return { ...store, actions: bindActionCreators(sendDraftSlice.actions, store.dispatch) };
}

/** Returns the SendDraft and the actions of sendDraftSlice. The draft survives a restart. */
export function useSendDraft() {
  const storage = useDraft('send');
  const [{ subscribe, getState, actions }] = useState(() => createDraftStore(storage));
  return { draft: useSyncExternalStore(subscribe, getState), actions, ...storage };
}
