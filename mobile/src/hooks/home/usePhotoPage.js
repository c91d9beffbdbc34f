import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useIsPromptShown } from '../../context/ActivityContext';
import { groupPhotos } from '../../utils/home/photoSlots';
import { useTimeout } from '../ui/useTimeout';

// Not a divisor of the 60 s story rotation, so a fade does not coincide with a change of story.
const PAGE_DURATION_MS = 10_200;

/**
 * Returns the page of groupPhotos to show now. It advances while Home is in view, and a story that
 * returns to the tile resumes at its pageIndex, so that every page of a long story is shown.
 */
export function usePhotoPage(storyId, photos, frameSize) {
  const [pageIndexes, setPageIndexes] = useState({});
  const pages = useMemo(() => groupPhotos(photos, frameSize), [photos, frameSize]);
  const pageIndex = (pageIndexes[storyId] ?? 0) % pages.length;
  const isFocused = useIsFocused();
  const isCovered = useIsPromptShown();

  useTimeout(
    () => setPageIndexes({ ...pageIndexes, [storyId]: pageIndex + 1 }),
    isFocused && !isCovered && pages.length > 1 ? PAGE_DURATION_MS : null,
    `${storyId}:${pageIndex}`,
  );
  return pages[pageIndex];
}
