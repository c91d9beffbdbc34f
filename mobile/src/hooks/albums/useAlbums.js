import { useMemo } from 'react';
import { ALBUMS } from '../../api/albums';
import { useDataRuntime } from '../../context/SessionContext';
import { selectUploads } from '../../store/uploadsSlice';
import { createAlbum, discardUploads } from '../../sync/stories/storyWrites';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { useCollection } from '../sync/useCollection';

/** Returns the group albums, newest first, and their writes. A story's own album is not listed. */
export function useAlbums() {
  const runtime = useDataRuntime();
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(ALBUMS);
  const albums = useMemo(
    () => sortNewestFirst(rows.filter(({ source }) => source === 'group')),
    [rows],
  );

  const actions = useMemo(
    () => ({
      createAlbum: (title) => createAlbum(runtime, { title, source: 'group' }),
      renameAlbum: (albumId, title) => saveRow({ id: albumId, title }),
      async deleteAlbum(albumId) {
        await deleteRow(albumId);
        const uploads = selectUploads(runtime.store.getState()).filter(
          (upload) => upload.albumId === albumId,
        );
        await discardUploads(
          runtime,
          uploads.map(({ id }) => id),
        );
      },
    }),
    [runtime, saveRow, deleteRow],
  );

  return { albums, ...loadState, ...actions };
}
