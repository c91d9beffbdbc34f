import { randomUUID } from 'node:crypto';
import { jwtDecode } from 'jwt-decode';
import { EVENTS } from '../../../src/api/calendar/events';
import { NOTICE_CARDS } from '../../../src/api/calendar/noticeCards';
import { SCHEDULES } from '../../../src/api/calendar/schedules';
import { installAccounts } from './accounts';
import { installCalls } from './calls';
import { installCare } from './care';
import { createCollection } from './collections';
import { createDevice } from './device';
import { installMedia } from './media';
import { installMessages } from './messages';
import { installNotifications } from './notifications';
import { createRouter, HttpError } from './router';
import { installStories } from './stories';

export { SIGN_IN_CODE } from './accounts';
export { HttpError };

const TOKEN_LIFETIME_SEC = 365 * 24 * 60 * 60;

/**
 * Creates an in-memory server that follows the API contract.
 *
 *     const server = createFakeServer();
 *     const { owner, senior } = server.addFamily();
 *     server.addStory(owner, { title: 'Picnic', slideCount: 3 });
 *     const { services } = server.createDevice({ user: senior });
 *
 * A feature's tests extend it with addCollection and addRoute. Any other route answers 404.
 */
export function createFakeServer() {
  const sessionsById = new Map();

  const server = {
    ...createRouter((token) => server.authenticate(token)),
    users: new Map(),
    groups: new Map(),
    collections: {},
    sockets: new Set(),
    isReachable: true,
    /** The server's clock minus the devices' clock. */
    clockOffsetMs: 0,

    getTimeMs: () => Date.now() + server.clockOffsetMs,

    getTimestamp: () => new Date(server.getTimeMs()).toISOString(),

    createDevice: (options) => createDevice(server, options),

    /** Adds GET, PUT and DELETE routes for {name, path}; see collections.js. */
    addCollection(options) {
      server.collections[options.name] = createCollection(server, options);
      return server.collections[options.name];
    },

    setReachable(isReachable) {
      server.isReachable = isReachable;
      server.sockets.forEach((socket) => socket.updateConnection());
    },

    issueToken(user, sessionId = randomUUID()) {
      if (!sessionsById.has(sessionId))
        sessionsById.set(sessionId, { id: sessionId, userId: user.id });
      const iat = Math.floor(server.getTimeMs() / 1000);
      const claims = { sub: user.id, sid: sessionId, iat, exp: iat + TOKEN_LIFETIME_SEC };
      return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
    },

    authenticate(token) {
      const claims = token ? jwtDecode(token) : {};
      const session = sessionsById.get(claims.sid);
      if (!session || claims.exp * 1000 < server.getTimeMs())
        throw new HttpError(401, 'invalid_token');
      if (session.errorCode)
        throw new HttpError(401, session.errorCode, { reason: session.reason });
      const user = server.users.get(session.userId);
      return { session, user, group: server.groups.get(user.groupId) };
    },

    /** Makes the user's existing tokens answer 401 with errorCode; null accepts them again. */
    rejectSessions(user, errorCode, reason) {
      for (const session of sessionsById.values()) {
        if (session.userId === user.id) Object.assign(session, { errorCode, reason });
      }
      for (const socket of server.getSockets(user)) {
        if (errorCode === 'session_revoked') socket.receiveEvent('session:revoked', { reason });
        socket.closeFromServer();
      }
    },

    getSockets: (user) =>
      [...server.sockets].filter((socket) => socket.connected && socket.userId === user.id),

    emitToUser(user, eventName, payload) {
      server.getSockets(user).forEach((socket) => socket.receiveEvent(eventName, payload));
    },

    listMembers: (groupId) => [...server.users.values()].filter((user) => user.groupId === groupId),

    notifyChange(groupId, ...resourceNames) {
      for (const member of server.listMembers(groupId)) {
        resourceNames.forEach((resource) =>
          server.emitToUser(member, 'resource:changed', { resource }),
        );
      }
    },

    /** Maps an event that the app emits to handler({user, payload}), which returns the ack. */
    socketHandlers: new Map(),
  };

  installAccounts(server);
  installCalls(server);
  installCare(server);
  installMedia(server);
  installMessages(server);
  installNotifications(server);
  installStories(server);
  [EVENTS, NOTICE_CARDS, SCHEDULES].forEach(server.addCollection);
  return server;
}
