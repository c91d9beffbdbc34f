import { useMemo } from 'react';
import { usePersistedState } from '../sync/usePersistedState';
import { useDownloadedNotes } from './useDownloads';
import { useNotes } from './useNotes';

const INITIAL_STATE = { isSeen: false, isReopened: false, repeatAtMs: null };

/** An edit of a note's text or recording changes its key, so that it counts as a new note. */
export function getNoteKey({ id, sentAt }) {
  return `${id} ${sentAt}`;
}

/**
 * Returns the unexpired, downloaded notes, newest first. Each has `isSeen`, also before the server
 * has the reply, and the `repeatAtMs` and `isReopened` that updateNoteState(note, changes) stores.
 */
export function useSeniorNotes() {
  const downloadedNotes = useDownloadedNotes(useNotes().notes);
  const [states, setStates] = usePersistedState('noteStates', {});
  const notes = useMemo(
    () =>
      downloadedNotes.map((note) => {
        const state = { ...INITIAL_STATE, ...states[getNoteKey(note)] };
        return { ...note, ...state, isSeen: state.isSeen || note.seenAt !== null };
      }),
    [downloadedNotes, states],
  );

  function updateNoteState(note, changes) {
    const keys = notes.map(getNoteKey);
    const key = getNoteKey(note);
    setStates((currentStates) => ({
      ...Object.fromEntries(Object.entries(currentStates).filter(([name]) => keys.includes(name))),
      [key]: { ...currentStates[key], ...changes },
    }));
  }

  return { notes, updateNoteState };
}
