import { randomUUID } from 'node:crypto';
import { HttpError } from './router';

const HOUR_MS = 60 * 60 * 1000;
const URL_LIFETIME_HOURS = 24;
const RENDITION_BYTE_COUNT = 1000;
const KINDS_BY_MEDIA_TYPE = { image: 'photo', video: 'video', audio: 'audio' };

/**
 * Adds albums, uploads and signed downloads. An upload whose content contains "corrupt" is
 * rejected; the content of a stand-in file is its source URI.
 */
export function installMedia(server) {
  server.mediaItems = new Map();

  function signUrl(mediaItemId, variant) {
    const expiryHour = Math.floor(server.getTimeMs() / HOUR_MS) + URL_LIFETIME_HOURS;
    return `http://veranda.test/files/${mediaItemId}/${variant}/${expiryHour}`;
  }

  /** Returns the MediaItem with current URLs, or null. */
  server.readMediaItem = (mediaItemId) => {
    const item = server.mediaItems.get(mediaItemId);
    if (!item) return null;
    return {
      ...item,
      displayUrl: item.uploadState === 'done' ? signUrl(item.id, 'display') : null,
      thumbnailUrl: item.kind === 'audio' ? null : signUrl(item.id, 'thumbnail'),
      posterUrl: item.kind === 'video' ? signUrl(item.id, 'poster') : null,
    };
  };

  function listAlbumItems(albumId) {
    return [...server.mediaItems.values()]
      .filter((item) => item.albumId === albumId)
      .map(({ id }) => server.readMediaItem(id));
  }

  const albums = server.addCollection({
    name: 'albums',
    path: '/albums',
    prepareWrite: ({ user }, storedAlbum) => ({ creatorId: storedAlbum?.creatorId ?? user.id }),
    toDetail(album) {
      const items = listAlbumItems(album.id);
      return { externalRef: null, ...album, itemCount: items.length, cover: items.at(-1) ?? null };
    },
  });

  server.addMediaItem = (uploader, { id = randomUUID(), ...fields } = {}) => {
    server.mediaItems.set(id, {
      id,
      albumId: null,
      uploaderId: uploader.id,
      kind: 'photo',
      width: 4032,
      height: 3024,
      takenAt: null,
      durationMs: null,
      uploadState: 'done',
      failureCode: null,
      displayByteSize: RENDITION_BYTE_COUNT,
      placeholderColor: '#8a7f6d',
      ...fields,
    });
    if (fields.albumId) server.notifyChange(uploader.groupId, 'albums', 'albumMedia');
    return server.readMediaItem(id);
  };

  /** Adds a group album with itemCount photos, and returns it with its `items`. */
  server.addAlbum = (uploader, { itemCount = 0, ...fields } = {}) => {
    const album = albums.storeRow(uploader.groupId, {
      creatorId: uploader.id,
      title: 'Summer',
      source: 'group',
      ...fields,
    });
    const items = Array.from({ length: itemCount }, () =>
      server.addMediaItem(uploader, { albumId: album.id }),
    );
    return { ...album, items };
  };

  function receiveFile({ user, body, file }, albumId = null) {
    const kind = KINDS_BY_MEDIA_TYPE[file.mimeType.split('/')[0]];
    if (!kind) throw new HttpError(415, 'unsupported_media');
    if (file.content.includes('corrupt')) throw new HttpError(422, 'media_corrupt');
    return (
      server.readMediaItem(body.id) ?? server.addMediaItem(user, { id: body.id, albumId, kind })
    );
  }

  function getMediaItem(mediaItemId) {
    const item = server.readMediaItem(mediaItemId);
    if (!item) throw new HttpError(404, 'not_found');
    return item;
  }

  function serveFile({ params }) {
    if (params.expiryHour * HOUR_MS < server.getTimeMs()) throw new HttpError(403, 'url_expired');
    const { displayByteSize } = getMediaItem(params.id);
    return 'x'.repeat(params.variant === 'display' ? displayByteSize : RENDITION_BYTE_COUNT);
  }

  function setProfilePhoto(user, photo) {
    user.photo = photo;
    server.notifyChange(user.groupId, 'me', 'group');
  }

  server.addRoute('POST /albums/:id/media', (request) => {
    if (!albums.getRow(request.params.id)) throw new HttpError(404, 'not_found');
    return receiveFile(request, request.params.id);
  });
  server.addRoute('GET /albums/:id/media', ({ params, query }) => {
    const items = listAlbumItems(params.id);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  });
  server.addRoute('POST /recordings', (request) => receiveFile(request));
  server.addRoute('POST /me/photo', (request) => {
    const { id, displayUrl, thumbnailUrl } = receiveFile(request);
    setProfilePhoto(request.user, { id, displayUrl, thumbnailUrl });
    return request.user.photo;
  });
  server.addRoute('DELETE /me/photo', ({ user }) => setProfilePhoto(user, null));
  server.addRoute('GET /media/:id', ({ params }) => getMediaItem(params.id));
  server.addRoute('POST /media/:id/conversion', ({ params }) => {
    Object.assign(server.mediaItems.get(params.id), {
      uploadState: 'uploading',
      failureCode: null,
    });
    return getMediaItem(params.id);
  });
  server.addRoute('GET /files/:id/:variant/:expiryHour', serveFile, { isPublic: true });
}
