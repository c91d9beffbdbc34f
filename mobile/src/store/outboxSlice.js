import { createSelector, createSlice } from '@reduxjs/toolkit';
import { defineResource } from '../api/resource';
import { omitKeys } from '../utils/objectKeys';
import { resetWithAccount } from './sessionSlice';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id Sent as the Idempotency-Key.
 * @property {import('../api/resource').Resource} resource
 * @property {'PUT' | 'DELETE'} method
 * @property {string} rowId
 * @property {object} row The edited row, or the one being deleted as the user saw it.
 * @property {object | null} baseRow The row that the edit started from, if there is one.
 * @property {{id: string, baseRow: object | null, row: object}[]} supersededEdits The row's earlier
 *   edits without a response, oldest first. The request includes them, yet one can have arrived.
 * @property {object} [body] The request body of a PUT.
 * @property {object} [params] The query of a DELETE. Either has the baseVersion, if there is one.
 * @property {string[]} dependencyIds The rows and uploads that must reach the server first.
 * @property {boolean} isCreation Whether the server has not yet confirmed any version of the row.
 * @property {'pending' | 'failed' | 'conflict'} status A conflict is shown and never sent.
 * @property {{code: string, details: object} | null} error
 * @property {object} [remoteRow] In a conflict, the row with the other device's values.
 */

export const OUTBOX_MIGRATIONS = {
  // Without a base row and a baseVersion, an entry is sent whole and updatedAt decides.
  2: ({ entries, ...state }) => ({
    ...state,
    entries: entries.map((entry) => ({
      ...entry,
      resource: defineResource(omitKeys(entry.resource, ['fields'])),
      baseRow: null,
      supersededEdits: [],
    })),
  }),
};

// uncommittedEntryIds lists the entries whose first write to disk is still in progress.
const initialState = { entries: [], uncommittedEntryIds: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryAdded(state, { payload: { entry, supersededEntry } }) {
      state.entries = [...state.entries.filter(({ id }) => id !== supersededEntry?.id), entry];
      state.uncommittedEntryIds.push(entry.id);
    },
    entryCommitted(state, { payload: entryId }) {
      state.uncommittedEntryIds = state.uncommittedEntryIds.filter((id) => id !== entryId);
    },
    entryRolledBack(state, { payload: { entry, supersededEntry } }) {
      state.entries = state.entries.flatMap((storedEntry) =>
        storedEntry.id === entry.id ? (supersededEntry ?? []) : storedEntry,
      );
      state.uncommittedEntryIds = state.uncommittedEntryIds.filter((id) => id !== entry.id);
    },
    entryUpdated(state, { payload: { entryId, ...changes } }) {
      const entry = state.entries.find(({ id }) => id === entryId);
      if (entry) Object.assign(entry, changes);
    },
    conflictAdded(state, { payload: conflict }) {
      state.entries = [...state.entries.filter(({ id }) => id !== conflict.id), conflict];
    },
    entryRetried(state, { payload: entryId }) {
      const entry = state.entries.find(({ id }) => id === entryId);
      if (entry) Object.assign(entry, { status: 'pending', error: null });
    },
    entryRemoved(state, { payload: entryId }) {
      state.entries = state.entries.filter(({ id }) => id !== entryId);
    },
  },
  extraReducers: resetWithAccount(initialState),
  selectors: {
    selectEntries: (state) => state.entries,
    selectUncommittedEntryIds: (state) => state.uncommittedEntryIds,
  },
});

export const {
  entryAdded,
  entryCommitted,
  entryRolledBack,
  entryUpdated,
  conflictAdded,
  entryRetried,
  entryRemoved,
} = outboxSlice.actions;
export const { selectEntries, selectUncommittedEntryIds } = outboxSlice.selectors;

/** Returns the pending or failed entry for rowId. A row has at most one. */
export function selectRowEntry(state, rowId) {
  return selectEntries(state).find((entry) => entry.rowId === rowId && entry.status !== 'conflict');
}

/** Returns the ids of the rows that exist only on this device. */
export const selectUncreatedRowIds = createSelector([selectEntries], (entries) =>
  entries
    .filter((entry) => entry.isCreation && entry.status !== 'conflict')
    .map((entry) => entry.rowId),
);
