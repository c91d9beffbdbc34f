import { randomUUID } from 'node:crypto';

const HOUR_SEC = 60 * 60;
const FILE_NAMES_BY_KIND = {
  audio: { displayUrl: 'display.m4a' },
  photo: { displayUrl: 'display.jpg', thumbnailUrl: 'thumbnail.jpg' },
  video: { displayUrl: 'display.mp4', thumbnailUrl: 'thumbnail.jpg', posterUrl: 'poster.jpg' },
};

const DEFAULT_USER = {
  displayName: 'Claire',
  language: 'en',
  role: 'family',
  groupId: null,
  relationship: null,
  timeZone: 'America/Toronto',
  photo: null,
  isPaired: false,
  isAwaitingDevice: false,
  pairedAt: null,
  createdAt: '2026-01-01T12:00:00Z',
};

const DEFAULT_SENIOR = {
  email: null,
  displayName: 'Margaret',
  role: 'senior',
  isPaired: true,
  pairedAt: '2026-01-01T12:00:00Z',
};

// The last three fields are those of the group's inbox.
const DEFAULT_GROUP = {
  plan: 'none',
  planStatus: 'none',
  planExpiresAt: null,
  planGraceEndsAt: null,
  phoneNumber: null,
  country: 'CA',
  timeZone: 'America/Toronto',
  acceptsNamedSendersOnly: false,
  isCountrySupported: true,
  numberReleaseAt: null,
};

const DEFAULT_MEDIA_ITEM = {
  albumId: null,
  kind: 'photo',
  width: 4032,
  height: 3024,
  takenAt: null,
  durationMs: null,
  uploadState: 'done',
  failureCode: null,
  displayByteSize: 1000,
  placeholderColor: '#8a7f6d',
};

/** Adds the methods that store a test's data. Each takes overrides for its default fields. */
export function addFactories(server) {
  const { albums, notes, stories } = server.collections;

  /** Changes a user and notifies the group. With a role and no groupId, the user owns a new one. */
  server.updateUser = (user, changes) => {
    Object.assign(user, changes);
    if (user.role && !user.groupId) {
      const seniorUserId = user.role === 'senior' ? user.id : null;
      const group = { ...DEFAULT_GROUP, id: randomUUID(), ownerId: user.id, seniorUserId };
      server.groups.set(group.id, group);
      user.groupId = group.id;
    }
    server.notifyChange(user.groupId, 'me', 'group');
    return user;
  };

  server.addUser = (fields) => {
    const email = `user${server.users.size + 1}@example.com`;
    const user = { ...DEFAULT_USER, id: randomUUID(), email, ...fields };
    server.users.set(user.id, user);
    return server.updateUser(user);
  };

  server.addSenior = (group, fields) => {
    const senior = server.addUser({ ...DEFAULT_SENIOR, groupId: group.id, ...fields });
    group.seniorUserId = senior.id;
    return senior;
  };

  /** Adds an owner, a paired senior and their group. `overrides` has fields under those keys. */
  server.addFamily = (overrides = {}) => {
    const owner = server.addUser({ relationship: 'daughter', ...overrides.owner });
    const group = Object.assign(server.groups.get(owner.groupId), overrides.group);
    return { owner, group, senior: server.addSenior(group, overrides.senior) };
  };

  /** Returns the MediaItem with the URLs of this hour, or null. */
  server.readMediaItem = (id) => {
    const item = server.mediaItems.get(id);
    if (!item) return null;
    const expires = (Math.floor(server.getTimeMs() / 1000 / HOUR_SEC) + 24) * HOUR_SEC;
    const urls = { displayUrl: null, thumbnailUrl: null, posterUrl: null };
    const fileNames = item.uploadState === 'done' ? FILE_NAMES_BY_KIND[item.kind] : {};
    for (const [key, fileName] of Object.entries(fileNames))
      urls[key] = `http://veranda.test/media/${id}/${fileName}?expires=${expires}`;
    return { ...item, ...urls };
  };

  server.addMediaItem = (uploader, fields) => {
    const item = { ...DEFAULT_MEDIA_ITEM, id: randomUUID(), uploaderId: uploader.id, ...fields };
    server.mediaItems.set(item.id, item);
    if (item.albumId) server.notifyChange(uploader.groupId, 'albums', 'albumMedia');
    return server.readMediaItem(item.id);
  };

  /** Adds a group album with itemCount photos, and returns it with its `items`. */
  server.addAlbum = (creator, { itemCount = 0, ...fields } = {}) => {
    const defaults = { creatorId: creator.id, title: 'Summer', source: 'group' };
    const album = albums.storeRow(creator.groupId, { ...defaults, ...fields });
    const addItem = () => server.addMediaItem(creator, { albumId: album.id });
    return { ...album, items: Array.from({ length: itemCount }, addItem) };
  };

  /** Adds a story on a new group album and returns its detail. `captions` is indexed by slide. */
  server.addStory = (
    author,
    { captions = [], slideCount = captions.length || 3, ...fields } = {},
  ) => {
    const album = server.addAlbum(author, { itemCount: slideCount });
    const story = stories.storeRow(author.groupId, {
      albumId: album.id,
      authorId: author.id,
      title: 'A day at the lake',
      mode: 'photo',
      narration: '',
      featured: true,
      slides: album.items.map(({ id }, index) => ({
        mediaItemId: id,
        caption: captions[index] ?? '',
      })),
      ...fields,
    });
    return stories.buildResponse(story);
  };

  /** Marks a story as delivered now, or changes its receipt, and notifies the group. */
  server.storeStoryReceipt = ({ id, groupId }, fields) => {
    const defaults = { id, deliveredAt: server.getTimestamp(), seenAt: null, lastSeenAt: null };
    server.storyReceipts.set(id, { ...defaults, ...server.storyReceipts.get(id), ...fields });
    server.emitToGroup(groupId, 'resource:changed', { resource: 'storyReceipts', rowId: id });
  };

  /** Adds a note that expires in six hours. */
  server.addNote = (author, fields) => {
    const note = notes.storeRow(author.groupId, {
      authorId: author.id,
      text: 'I will be 20 minutes late',
      sentAt: server.getTimestamp(),
      expiresAt: new Date(server.getTimeMs() + 6 * HOUR_SEC * 1000).toISOString(),
      ...fields,
    });
    return notes.buildResponse(note);
  };

  /** Delivers a text message. A null senderName is an unknown sender. */
  server.addMessage = (groupId, { senderName: name = 'Léa', ...fields } = {}) => {
    const number = { phoneNumber: '+15145550117', displayNumber: '(514) 555-0117' };
    server.messages.unshift({
      id: randomUUID(),
      sender: { id: randomUUID(), version: 1, name, isBlocked: false, ...number },
      fromNumber: number.phoneNumber,
      body: 'Hello',
      photos: [],
      mediaUrls: [],
      rejectedPhotoCount: 0,
      rejectedAttachmentKinds: [],
      receivedAt: server.getTimestamp(),
      readAt: null,
      ...fields,
    });
    server.notifyChange(groupId, 'messages');
    return server.messages[0];
  };

  server.sendNotification = (user, fields) => {
    server.notifications.unshift({
      id: randomUUID(),
      kind: 'story',
      title: 'New story',
      body: 'Picnic by Marc',
      storyId: null,
      createdAt: server.getTimestamp(),
      ...fields,
    });
    server.emitToUser(user, 'notification:created', server.notifications[0]);
    server.emitToUser(
      user,
      'resource:changed',
      server.raiseRevision(user.groupId, 'notifications'),
    );
  };
}
