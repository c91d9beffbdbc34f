import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['UploadLinkRead']} UploadLink */
/** @typedef {import('./schema').components['schemas']['GuestPhotoRead']} GuestPhoto */

export const UPLOAD_LINKS = defineResource({
  name: 'uploadLinks',
  path: '/upload-links',
  methods: ['GET'],
});

export const GUEST_PHOTOS = defineResource({
  name: 'guestPhotos',
  path: '/guest-photos',
  methods: ['GET'],
});

export async function createUploadLink(client, albumId) {
  await client.post(`/albums/${albumId}/upload-links`);
}

export async function revokeUploadLink(client, linkId) {
  await client.delete(`/upload-links/${linkId}`);
}

export async function acceptGuestPhotos(client, mediaIds) {
  await client.post('/guest-photos/accept', { mediaIds });
}

export async function rejectGuestPhotos(client, mediaIds) {
  await client.post('/guest-photos/reject', { mediaIds });
}
