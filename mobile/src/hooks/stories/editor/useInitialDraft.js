import { useState } from 'react';
import { STORIES } from '../../../api/stories';
import { useServices } from '../../../context/ServicesContext';
import { extractBaseRow } from '../../../utils/merge/writeFields';
import {
  createDraftFromStory,
  createEmptyDraft,
  describeGroupAlbum,
} from '../../../utils/stories/storyDraft';
import { useAlbums } from '../../albums/useAlbums';
import { useStory } from '../useStory';
import { useStoredStoryDraft } from '../useStoryDrafts';

/**
 * Returns the draft that the editor starts from: the unfinished one of storyId, else that story's
 * latest version, else an empty one on the optional group album. `draft` is null while the story
 * loads, and never changes afterwards.
 */
export function useInitialDraft({ storyId, albumId }) {
  const { generateUuid } = useServices();
  const cachedAlbum = useAlbums().albums.find(({ id }) => id === albumId);
  const album = albumId ? describeGroupAlbum(cachedAlbum ?? { id: albumId }) : null;
  const { initialDraft: storedDraft } = useStoredStoryDraft(storyId);
  const [draft, setDraft] = useState(() =>
    storyId ? storedDraft : createEmptyDraft(generateUuid(), album),
  );
  const { story, isRefreshing, error, refetch } = useStory(draft ? null : storyId);
  if (story && !isRefreshing) {
    setDraft({ ...createDraftFromStory(story), baseRow: extractBaseRow(story, STORIES) });
  }

  return { draft, isLoading: !draft, error, refetch };
}
