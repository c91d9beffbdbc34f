import { shallowEqual, useSelector } from 'react-redux';
import { draftsSlice } from '../../store/keyedSlices';
import { DRAFT_KEY_PREFIX } from '../../utils/stories/storyDraft';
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
