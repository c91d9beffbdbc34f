import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSession } from '../../context/SessionContext';
import { selectUploads } from '../../store/uploadsSlice';
import { addSyncFlags } from '../../sync/outbox/pendingMutations';
import { getUploadError } from '../../utils/albums/itemStatus';
import { useNotes } from '../exchange/useNotes';
import { useStories } from '../stories/useStories';

/** Like useNotes, but a note whose recording was rejected has `isFailed` and `syncError` too. */
export function useNotesWithUploadState(options) {
  const { notes, ...loadState } = useNotes(options);
  const failedRecordings = useSelector(
    (state) =>
      selectUploads(state).filter(
        ({ kind, uploadState }) => kind === 'audio' && uploadState === 'failed',
      ),
    shallowEqual,
  );
  const flaggedNotes = useMemo(
    () =>
      notes.map((note) => {
        const upload = failedRecordings.find(({ id }) => id === note.recordingId);
        return upload ? addSyncFlags(note, getUploadError(upload)) : note;
      }),
    [notes, failedRecordings],
  );
  return { notes: flaggedNotes, ...loadState };
}

/** An edit moves updatedAt, and publishedAt is late for a story that was sent offline. */
function computeSentTimeMs({ publishedAt, updatedAt }) {
  return Math.min(Date.parse(publishedAt ?? updatedAt), Date.parse(updatedAt));
}

/**
 * Returns the user's stories and notes as `{id, sentAtMs, story?, note?}`, newest first. An expired
 * note is included only if it was never seen.
 */
export function useSentItems() {
  const userId = useSession().user?.id;
  const { stories, ...storiesState } = useStories();
  const { notes, ...notesState } = useNotesWithUploadState({ includesExpiredUnseen: true });

  const items = useMemo(() => {
    const isOwn = ({ authorId }) => authorId === userId;
    const storyItems = stories.filter(isOwn).map((story) => ({
      id: story.id,
      sentAtMs: computeSentTimeMs(story),
      story,
    }));
    const noteItems = notes
      .filter(isOwn)
      .map((note) => ({ id: note.id, sentAtMs: Date.parse(note.sentAt), note }));
    return [...noteItems, ...storyItems].sort((first, second) => second.sentAtMs - first.sentAtMs);
  }, [stories, notes, userId]);

  return { items, ...(storiesState.isLoading || storiesState.error ? storiesState : notesState) };
}
