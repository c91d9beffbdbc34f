import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { NOTES } from '../../api/exchange/notes';
import { useDataRuntime } from '../../context/SessionContext';
import { selectClockOffsetMs } from '../../store/sessionSlice';
import { retryNote, sendNote, withdrawNote } from '../../sync/exchange/noteWrites';
import { useCollection } from '../sync/useCollection';
import { useCurrentMinute } from '../ui/useCurrentMinute';

/**
 * Returns the notes that have not expired by the server's clock, newest first, with unsent ones.
 * The list is evaluated again every minute, so a note also expires offline. With
 * includesExpiredUnseen, it also has the notes that expired without `seenAt`, marked `isExpired`.
 */
export function useNotes({ includesExpiredUnseen = false } = {}) {
  const { rows, isLoading, error, refetch } = useCollection(NOTES);
  const serverTimeMs = useCurrentMinute().getTime() + useSelector(selectClockOffsetMs);
  const notes = useMemo(
    () =>
      rows
        .map((row) =>
          Date.parse(row.expiresAt) > serverTimeMs ? row : { ...row, isExpired: true },
        )
        .filter(({ isExpired, seenAt }) => !isExpired || (includesExpiredUnseen && !seenAt))
        .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt)),
    [rows, serverTimeMs, includesExpiredUnseen],
  );
  return { notes, isLoading, error, refetch };
}

/** Returns the note writes, which noteWrites.js documents. All of them work offline. */
export function useNoteActions() {
  const runtime = useDataRuntime();
  return useMemo(
    () => ({
      sendNote: (fields) => sendNote(runtime, fields),
      retryNote: (noteId) => retryNote(runtime, noteId),
      withdrawNote: (noteId) => withdrawNote(runtime, noteId),
    }),
    [runtime],
  );
}
