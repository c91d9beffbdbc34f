import { createSlice } from '@reduxjs/toolkit';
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

// Each slice has its own file, so storing a small value does not rewrite a 1,000-slide draft.
export const draftsSlice = createKeyedSlice('drafts');
export const userStateSlice = createKeyedSlice('userState');
