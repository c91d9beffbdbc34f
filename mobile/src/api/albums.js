import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['AlbumRead']} Album */

const PAGE_SIZE = 200;

export const ALBUMS = defineResource({
  name: 'albums',
  path: '/albums',
});

/** @returns {Promise<{items: import('./media').MediaItem[], nextCursor: string | null}>} */
async function fetchAlbumMediaPage(client, albumId, cursor, signal) {
  const params = { cursor, limit: PAGE_SIZE };
  return (await client.get(`/albums/${albumId}/media`, { params, signal })).data;
}

export function buildAlbumMediaQuery(client, albumId) {
  return {
    queryKey: ['albumMedia', albumId],
    queryFn: ({ pageParam, signal }) => fetchAlbumMediaPage(client, albumId, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
