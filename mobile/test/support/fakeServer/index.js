import { randomUUID } from 'node:crypto';
import { addCallHandlers } from './calls';
import { createDevice } from './device';
import { addFactories } from './factories';
import { addRevisions } from './revisions';
import { createRouter, HttpError } from './router';
import { addDefaultRoutes } from './routes';

export { HttpError };

/**
 * Creates an in-memory server that serves what a test stores in it. Its only rule is the write
 * contract in collections.js; a test sets any other response with addRoute or failNext.
 *
 *     const server = createFakeServer();
 *     const { owner, senior } = server.addFamily();
 *     server.addStory(owner, { title: 'Picnic', slideCount: 3 });
 *     const { services } = server.createDevice({ user: senior });
 */
export function createFakeServer() {
  const sessionsByToken = new Map();

  const server = {
    ...createRouter((token) => server.authenticate(token)),
    users: new Map(),
    groups: new Map(),
    mediaItems: new Map(),
    storyReceipts: new Map(),
    messages: [],
    notifications: [],
    calls: [],
    sockets: new Set(),
    /** Maps an event that the app emits to handler({user, payload}), which returns the ack. */
    socketHandlers: new Map(),
    isReachable: true,
    /** The server's clock minus the devices' clock. */
    clockOffsetMs: 0,

    getTimeMs: () => Date.now() + server.clockOffsetMs,

    getTimestamp: () => new Date(server.getTimeMs()).toISOString(),

    createDevice: (options) => createDevice(server, options),

    setReachable(isReachable) {
      server.isReachable = isReachable;
      server.sockets.forEach((socket) => socket.updateConnection());
    },

    acceptToken(token, user) {
      sessionsByToken.set(token, { user });
      return token;
    },

    issueToken(user) {
      const claims = Buffer.from(JSON.stringify({ sub: user.id, iat: server.getTimeMs() / 1000 }));
      return server.acceptToken(`header.${claims.toString('base64url')}.${randomUUID()}`, user);
    },

    /** Makes every sign-in code and pairing code open a session of user. */
    acceptSignIn(user) {
      for (const route of ['POST /auth/verify', 'POST /auth/pair', 'POST /group/join'])
        server.addRoute(route, () => ({ token: server.issueToken(user), user }));
    },

    authenticate(token) {
      const { user, errorCode, reason } = sessionsByToken.get(token) ?? {};
      if (errorCode || !user) throw new HttpError(401, errorCode ?? 'invalid_token', { reason });
      return { user, group: server.groups.get(user.groupId) };
    },

    /** Makes the user's existing tokens answer 401 with errorCode; null accepts them again. */
    rejectSessions(user, errorCode, reason) {
      for (const session of sessionsByToken.values()) {
        if (session.user.id === user.id) Object.assign(session, { errorCode, reason });
      }
      for (const socket of server.getSockets(user)) {
        if (errorCode === 'session_revoked') socket.receiveEvent('session:revoked', { reason });
        socket.closeFromServer();
      }
    },

    getSockets: (user) =>
      [...server.sockets].filter((socket) => socket.connected && socket.userId === user.id),

    listMembers: (groupId) => [...server.users.values()].filter((user) => user.groupId === groupId),

    emitToUser(user, eventName, payload) {
      server.getSockets(user).forEach((socket) => socket.receiveEvent(eventName, payload));
    },

    emitToGroup(groupId, eventName, payload) {
      server.listMembers(groupId).forEach((user) => server.emitToUser(user, eventName, payload));
    },
  };

  addRevisions(server);
  addDefaultRoutes(server);
  addFactories(server);
  addCallHandlers(server);
  return server;
}
