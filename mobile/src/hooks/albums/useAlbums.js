import { useMemo } from 'react';
import { ALBUMS } from '../../api/albums';
import { useDataRuntime } from '../../context/SessionContext';
import { createAlbum, deleteAlbum } from '../../sync/media/albumWrites';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { useCollection } from '../sync/useCollection';

/** Returns the group albums, newest first, and their writes. A story's own album is not listed. */
export function useAlbums() {
  const runtime = useDataRuntime();
  const { rows, saveRow, isLoading, error, refetch } = useCollection(ALBUMS);
  const albums = useMemo(
    () => sortNewestFirst(rows.filter(({ source }) => source === 'group')),
    [rows],
  );

  const actions = useMemo(
    () => ({
      createAlbum: (title) => createAlbum(runtime, { title, source: 'group' }),
      renameAlbum: (album, title) => saveRow({ id: album.id, title }, album),
      deleteAlbum: (albumId) => deleteAlbum(runtime, albumId),
    }),
    [runtime, saveRow],
  );

  return { albums, isLoading, error, refetch, ...actions };
}
