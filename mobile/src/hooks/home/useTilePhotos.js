import { useMemo, useSyncExternalStore } from 'react';
import { useDataRuntime, useSession } from '../../context/SessionContext';
import { useStory } from '../stories/useStory';

/**
 * Returns the photos that the large tile shows of summary: its cover, then on the senior's device
 * each other photo that is downloaded, so that a fade needs no connection and is never blank.
 */
export function useTilePhotos(summary) {
  const { localMedia } = useDataRuntime();
  const { isSenior } = useSession();
  const { story } = useStory(isSenior ? summary.id : null);
  const { cover } = summary;
  const otherPhotos = useMemo(
    () =>
      (story?.slides ?? [])
        .map(({ mediaItem }) => mediaItem)
        .filter((mediaItem) => mediaItem?.kind === 'photo' && mediaItem.id !== cover?.id),
    [story, cover],
  );
  // A snapshot is compared by identity, so it is a string with one digit for each photo.
  const flags = useSyncExternalStore(localMedia.subscribe, () =>
    otherPhotos.map(({ id }) => (localMedia.findFile(id, 'display') ? 1 : 0)).join(''),
  );
  return useMemo(
    () => [cover, ...otherPhotos.filter((_photo, index) => flags[index] === '1')],
    [cover, otherPhotos, flags],
  );
}
