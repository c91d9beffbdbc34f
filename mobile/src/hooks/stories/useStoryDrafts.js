import { shallowEqual, useSelector } from 'react-redux';
import { STORIES } from '../../api/stories';
import { draftsSlice } from '../../store/keyedSlices';
import { DRAFT_KEY_PREFIX } from '../../utils/stories/storyDraft';
import { useCollection } from '../sync/useCollection';
import { useDraft } from '../sync/useDraft';

/** Returns the result of useDraft for one story. */
export function useStoredStoryDraft(storyId) {
  return useDraft(DRAFT_KEY_PREFIX + storyId);
}

/** Returns every unfinished EditorDraft on this device. */
export function useStoryDrafts() {
  return useSelector(
    (state) =>
      Object.entries(draftsSlice.selectSlice(state).values)
        .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
        .map(([, draft]) => draft),
    shallowEqual,
  );
}

/** Returns whether the story that an EditorDraft edits has been deleted. */
export function useIsDraftOrphaned({ id: storyId, isNew }) {
  const { rows, isLoading, error } = useCollection(STORIES);
  return !isNew && !isLoading && !error && !rows.some(({ id }) => id === storyId);
}
