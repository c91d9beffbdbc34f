import { randomUUID } from 'node:crypto';

/** Adds the call events and history. A test acts as the other party through the server's methods. */
export function installCalls(server) {
  server.calls = [];

  const findCall = (callId) => server.calls.find(({ id }) => id === callId);
  const buildSnapshot = (call) => ({
    call: call ? { ...call } : null,
    iceServers: [],
    guidedState: call?.guidedState ?? null,
  });

  function emitToParties(eventName, call) {
    [call.callerId, call.calleeId].forEach((id) =>
      server.emitToUser({ id }, eventName, { ...call }),
    );
  }

  server.ringCall = (caller, callee, overrides) => {
    const call = {
      id: randomUUID(),
      callerId: caller.id,
      calleeId: callee.id,
      kind: 'video',
      storyId: null,
      state: 'ringing',
      startedAt: server.getTimestamp(),
      answeredAt: null,
      endedAt: null,
      endReason: null,
      ...overrides,
    };
    server.calls.unshift(call);
    server.emitToUser(callee, 'call:ring', { ...call });
    return call;
  };

  server.answerCall = (call) => {
    Object.assign(call, { state: 'active', answeredAt: server.getTimestamp() });
    emitToParties('call:answer', call);
    return call;
  };

  server.endCall = (call, endReason) => {
    const unansweredState = endReason === 'declined' ? 'declined' : 'missed';
    const state = call.answeredAt ? 'ended' : unansweredState;
    Object.assign(call, { state, endReason, endedAt: server.getTimestamp() });
    emitToParties('call:end', call);
    server.notifyChange(server.users.get(call.callerId).groupId, 'calls');
  };

  function handleEnd(callId, endReason) {
    const call = findCall(callId);
    if (call && !call.endedAt) server.endCall(call, endReason);
    return {};
  }

  function findIncomingCall(user) {
    return server.calls.find(({ state, calleeId }) => state === 'ringing' && calleeId === user.id);
  }

  Object.entries({
    'call:ring': ({ user, payload: { callId, calleeId, ...fields } }) =>
      buildSnapshot(server.ringCall(user, { id: calleeId }, { id: callId, ...fields })),
    'call:answer': ({ payload }) => buildSnapshot(server.answerCall(findCall(payload.callId))),
    'call:decline': ({ payload }) => handleEnd(payload.callId, 'declined'),
    'call:end': ({ payload }) =>
      handleEnd(payload.callId, payload.isConnectionLost ? 'connection_lost' : 'hung_up'),
    'call:sync': ({ user, payload }) =>
      buildSnapshot(payload.callId ? findCall(payload.callId) : findIncomingCall(user)),
  }).forEach(([eventName, handler]) => server.socketHandlers.set(eventName, handler));

  server.addRoute('GET /calls', ({ user }) => ({
    items: server.calls.filter(
      ({ endedAt, callerId, calleeId }) => endedAt && [callerId, calleeId].includes(user.id),
    ),
  }));
}
