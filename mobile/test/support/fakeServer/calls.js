import { randomUUID } from 'node:crypto';

/** Acknowledges each call event. A test acts as the other party through the added methods. */
export function addCallHandlers(server) {
  function updateCall(call, eventName, changes) {
    Object.assign(call, changes);
    for (const id of [call.callerId, call.calleeId])
      server.emitToUser({ id }, eventName, { ...call });
    return call;
  }

  server.ringCall = (caller, callee, fields) => {
    const call = {
      id: randomUUID(),
      roomName: 'room',
      callerId: caller.id,
      calleeId: callee.id,
      kind: 'video',
      storyId: null,
      state: 'ringing',
      startedAt: server.getTimestamp(),
      answeredAt: null,
      endedAt: null,
      endReason: null,
      ...fields,
    };
    server.calls.unshift(call);
    server.emitToUser(callee, 'call:ring', { ...call });
    return call;
  };

  server.answerCall = (call) =>
    updateCall(call, 'call:answer', { state: 'active', answeredAt: server.getTimestamp() });

  server.endCall = (call, endReason, state = 'ended') => {
    updateCall(call, 'call:end', { state, endReason, endedAt: server.getTimestamp() });
    server.notifyChange(server.users.get(call.callerId).groupId, 'calls');
  };

  const buildAck = (call) => ({
    call: call ? { ...call } : null,
    iceServers: [],
    guidedState: call?.guidedState ?? null,
  });

  Object.entries({
    'call:ring': (call, { callId, calleeId, ...fields }, user) =>
      server.ringCall(user, { id: calleeId }, { id: callId, ...fields }),
    'call:answer': server.answerCall,
    'call:decline': (call) => server.endCall(call, 'declined', 'declined'),
    'call:end': (call, { isConnectionLost }) =>
      call && server.endCall(call, isConnectionLost ? 'connection_lost' : 'hung_up'),
    'call:sync': (call) => call ?? server.calls.find(({ state }) => state === 'ringing'),
  }).forEach(([eventName, handleEvent]) =>
    server.socketHandlers.set(eventName, ({ user, payload }) => {
      const call = server.calls.find(({ id }) => id === payload.callId);
      return buildAck(handleEvent(call, payload, user));
    }),
  );
}
