import { ALBUMS } from '../../../src/api/albums';
import { EVENTS } from '../../../src/api/calendar/events';
import { NOTICE_CARDS } from '../../../src/api/calendar/noticeCards';
import { SCHEDULES } from '../../../src/api/calendar/schedules';
import { NOTES } from '../../../src/api/exchange/notes';
import { STORIES } from '../../../src/api/stories';
import { addActivityRoutes } from './activity';
import { createCollection } from './collections';
import { HttpError } from './router';
import { addRoutineRoutes } from './routines';

const EVENT_DEFAULTS = {
  allDay: false,
  note: null,
  reminderMin: null,
  recurrence: null,
  weekdays: null,
  weekOfMonth: null,
  lastDate: null,
  exceptions: [],
};

function buildPage(items, { cursor = 0, limit }) {
  const endIndex = Number(cursor) + limit;
  const nextCursor = endIndex < items.length ? String(endIndex) : null;
  return { items: items.slice(Number(cursor), endIndex), nextCursor };
}

/** Serves the editable resources, and the routes that most tests need. */
export function addDefaultRoutes(server) {
  const listAlbumItems = (albumId) =>
    [...server.mediaItems.values()]
      .filter((item) => item.albumId === albumId)
      .map(({ id }) => server.readMediaItem(id));

  function buildAlbum(album, creatorId) {
    const items = listAlbumItems(album.id);
    const contents = { itemCount: items.length, cover: items.at(-1) ?? null };
    return { externalRef: null, creatorId, ...album, ...contents };
  }

  function buildNote({ recordingId = null, ...note }, authorId) {
    const defaults = {
      authorId,
      text: '',
      sentAt: note.updatedAt,
      deliveredAt: null,
      seenAt: null,
    };
    return { ...defaults, ...note, recordingId, recording: server.readMediaItem(recordingId) };
  }

  function buildStory(story, creatorId) {
    const authorId = story.authorId ?? creatorId;
    const addRecording = ({ recordingId = null, ...fields }) => ({
      ...fields,
      recordingId,
      recording: server.readMediaItem(recordingId),
    });
    const slides = story.slides.map((slide) =>
      addRecording({ caption: '', ...slide, mediaItem: server.readMediaItem(slide.mediaItemId) }),
    );
    return {
      reactionUserIds: [],
      publishedAt: story.updatedAt,
      ...addRecording(story),
      authorId,
      authorName: server.users.get(authorId).displayName,
      contentVersion: String(story.version),
      cover: slides[0]?.mediaItem ?? null,
      slideCount: slides.length,
      slides,
    };
  }

  function getMediaItem({ params }) {
    if (!server.mediaItems.has(params.id)) throw new HttpError(404, 'not_found');
    return server.readMediaItem(params.id);
  }

  function serveFile(request) {
    const { displayByteSize } = getMediaItem(request);
    return request.params.fileName.startsWith('display') ? 'x'.repeat(displayByteSize) : 'x';
  }

  function storeUpload({ user, params, body, file }) {
    const kind = file.mimeType.split('/')[0].replace('image', 'photo');
    return server.addMediaItem(user, { id: body.id, albumId: params.albumId ?? null, kind });
  }

  server.collections = {
    albums: createCollection(server, ALBUMS, buildAlbum),
    events: createCollection(server, EVENTS, (event) => ({ ...EVENT_DEFAULTS, ...event })),
    notes: createCollection(server, NOTES, buildNote),
    noticeCards: createCollection(server, NOTICE_CARDS),
    schedules: createCollection(server, SCHEDULES),
    stories: createCollection(server, STORIES, buildStory),
  };

  addActivityRoutes(server, buildPage);
  addRoutineRoutes(server);

  Object.entries({
    'POST /auth/renew': ({ user }) => ({ token: server.issueToken(user) }),
    'POST /auth/sign-out': () => undefined,
    'GET /me': ({ user }) => user,
    'PUT /me': ({ user, body }) => server.updateUser(user, body),
    'GET /me/invites': () => ({ items: [] }),
    'GET /group': ({ group }) => ({ ...group, members: server.listMembers(group.id) }),
    'GET /group/inbox': ({ group }) => ({ ...group, displayNumber: group.phoneNumber }),
    'GET /group/invites': () => ({ items: [] }),
    'GET /group/senior-device': () => ({ status: null, settings: null }),
    'PUT /group/senior-device/report': () => ({ pendingSettings: {} }),
    'GET /albums/:id/media': ({ params, query }) => buildPage(listAlbumItems(params.id), query),
    'POST /albums/:albumId/media': storeUpload,
    'POST /recordings': storeUpload,
    'GET /media/:id': getMediaItem,
    'DELETE /media/:id': ({ params }) => {
      server.mediaItems.delete(params.id);
    },
    'GET /media/:id/:fileName': serveFile,
    'GET /guest-photos': () => ({ items: [] }),
    'GET /upload-links': () => ({ items: [] }),
    'GET /calls': () => ({ items: server.calls.filter(({ endedAt }) => endedAt) }),
    'GET /messages': ({ query }) => ({
      ...buildPage(server.messages, query),
      unreadCount: server.messages.filter(({ readAt }) => !readAt).length,
    }),
    'GET /message-senders': () => ({
      items: server.messages.map(({ sender, body }) => ({ ...sender, latestExcerpt: body })),
    }),
    'PUT /read-receipts/:id': ({ params, body }) => {
      server.messages.find(({ id }) => id === params.id).readAt = body.updatedAt;
    },
    'GET /notifications': ({ query }) => buildPage(server.notifications, query),
    'GET /story-receipts': ({ query }) => ({
      items: [...server.storyReceipts.values()].filter(({ id }) => !query.id || id === query.id),
    }),
    'PUT /deliveries/:id': () => undefined,
    'PUT /replies/:id': ({ params, body }) => ({
      storyId: null,
      noteId: null,
      recipientId: null,
      recordingId: null,
      ...params,
      ...body,
    }),
    'GET /weather': () => ({ current: null }),
    'PUT /play-logs/:id': ({ params, body, user }) => ({
      isCompleted: false,
      ...params,
      ...body,
      deviceUserId: user.id,
    }),
    'PUT /story-reactions/:id': ({ params, body, user }) => {
      const story = { id: body.storyId, reactionUserIds: [user.id] };
      server.collections.stories.storeRow(user.groupId, story);
      return { ...params, ...body, userId: user.id, createdAt: server.getTimestamp() };
    },
  }).forEach(([route, handler]) => server.addRoute(route, handler));
}
