import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['MediaItemRead']} MediaItem */

export const MEDIA_ITEMS = defineResource({
  name: 'mediaItems',
  path: '/media',
  methods: ['DELETE'],
  affectedNames: ['albumMedia', 'albums', 'stories'],
});

/**
 * Fetches a media item with newly signed URLs.
 * @returns {Promise<MediaItem>}
 */
export async function fetchMediaItem(client, mediaItemId) {
  return (await client.get(`/media/${mediaItemId}`)).data;
}

/**
 * @param {import('../store/uploadsSlice').Upload} upload
 * @returns {Promise<MediaItem>}
 */
export async function uploadAlbumMedia(client, { albumId, batch, sequenceNumber }, uploadConfig) {
  // The native uploader takes a URL and no params.
  const query = `batchId=${batch.id}&batchIndex=${sequenceNumber - batch.firstSequenceNumber}`;
  return (await client.post(`/albums/${albumId}/media?${query}`, undefined, uploadConfig)).data;
}

/** @returns {Promise<MediaItem>} */
export async function uploadRecording(client, uploadConfig) {
  return (await client.post('/recordings', undefined, uploadConfig)).data;
}
