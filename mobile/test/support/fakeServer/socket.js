import { EventEmitter } from 'node:events';

/**
 * Stands in for a socket.io client socket. As in socket.io, it reconnects by itself while `active`,
 * which ends when the server refuses or closes the connection. Server events arrive asynchronously.
 */
export function createFakeSocket(server, canReachServer, { auth }) {
  const emitter = new EventEmitter().setMaxListeners(0);

  function closeConnection(reason) {
    if (!socket.connected) return;
    socket.connected = false;
    emitter.emit('disconnect', reason);
  }

  function authenticate({ token }) {
    try {
      socket.userId = server.authenticate(token).user.id;
    } catch (error) {
      socket.active = false;
      emitter.emit('connect_error', error);
      return;
    }
    socket.connected = true;
    emitter.emit('connect');
  }

  const socket = {
    active: false,
    connected: false,
    userId: null,
    /** Every {eventName, payload} that the app emitted while connected. */
    sentEvents: [],

    on: (eventName, listener) => emitter.on(eventName, listener),
    off: (eventName, listener) => emitter.off(eventName, listener),
    timeout: () => socket,
    getListenerCount: () => emitter.eventNames().flatMap((name) => emitter.listeners(name)).length,

    connect() {
      socket.active = true;
      server.sockets.add(socket);
      Promise.resolve().then(socket.updateConnection);
      return socket;
    },

    disconnect() {
      socket.active = false;
      server.sockets.delete(socket);
      closeConnection('io client disconnect');
      return socket;
    },

    emit(eventName, payload, onAck) {
      if (socket.connected) socket.emitWithAck(eventName, payload).then(onAck);
      return socket;
    },

    async emitWithAck(eventName, payload) {
      if (!socket.connected) throw new Error('operation has timed out');
      socket.sentEvents.push({ eventName, payload });
      return server.socketHandlers.get(eventName)?.({
        user: server.users.get(socket.userId),
        payload,
      });
    },

    get volatile() {
      return socket;
    },

    updateConnection() {
      if (!socket.active) return;
      if (canReachServer()) {
        if (!socket.connected) auth(authenticate);
      } else if (socket.connected) {
        closeConnection('transport close');
      } else {
        emitter.emit('connect_error', new Error('websocket error'));
      }
    },

    receiveEvent: (eventName, payload) =>
      Promise.resolve().then(() => emitter.emit(eventName, payload)),

    closeFromServer() {
      socket.active = false;
      closeConnection('io server disconnect');
    },
  };
  return socket;
}
