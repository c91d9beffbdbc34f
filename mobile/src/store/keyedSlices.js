import { createSlice } from '@reduxjs/toolkit';
import { DRAFT_KEY_PREFIX } from '../utils/stories/storyDraft';
import { resetWithAccount } from './sessionSlice';

const initialState = { values: {} };

/** Creates a slice that maps string keys to JSON values for one account. */
function createKeyedSlice(name) {
  return createSlice({
    name,
    initialState,
    reducers: {
      valueStored(state, { payload: { key, value } }) {
        state.values[key] = value;
      },
      valueRemoved(state, { payload: key }) {
        delete state.values[key];
      },
    },
    extraReducers: resetWithAccount(initialState),
    selectors: { selectValue: (state, key) => state.values[key] },
  });
}

function addEmptyBaseRow([key, draft]) {
  if (!key.startsWith(DRAFT_KEY_PREFIX)) return [key, { changes: draft, baseRow: null }];
  return [key, draft.isNew ? draft : { ...draft, baseRow: null }];
}

export const DRAFTS_MIGRATIONS = {
  2: ({ values, ...state }) => ({
    ...state,
    values: Object.fromEntries(Object.entries(values).map(addEmptyBaseRow)),
  }),
};

// Each slice has its own file, so storing a small value does not rewrite a 1,000-slide draft.
export const draftsSlice = createKeyedSlice('drafts');
export const userStateSlice = createKeyedSlice('userState');
