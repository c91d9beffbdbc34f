import { useAlbums } from '../albums/useAlbums';

/** Whether the server appends every item of a story's album, so that the story cannot omit one. */
export function useFollowsAlbum({ mode, albumId }) {
  return useAlbums().albums.some(({ id }) => id === albumId) && mode === 'album';
}
