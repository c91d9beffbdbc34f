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

export async function isMediaItemStored(client, mediaItemId, signal) {
  try {
    await client.get(`/media/${mediaItemId}`, { signal });
    return true;
  } catch (error) {
    if (error.status === 404) return false;
    throw error;
  }
}

/** @returns {Promise<MediaItem>} */
export async function retryConversion(client, mediaItemId) {
  return (await client.post(`/media/${mediaItemId}/conversion`)).data;
}

/** @returns {Promise<MediaItem>} */
export async function uploadAlbumMedia(client, albumId, uploadConfig) {
  return (await client.post(`/albums/${albumId}/media`, undefined, uploadConfig)).data;
}

/** @returns {Promise<MediaItem>} */
export async function uploadRecording(client, uploadConfig) {
  return (await client.post('/recordings', undefined, uploadConfig)).data;
}
