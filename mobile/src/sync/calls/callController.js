import { createCallRequestQueue, waitForConnection } from '../../api/calls';
import { runOnAbort } from '../../utils/taskScheduling';
import { subscribeToSocketEvent } from '../connection';
import { createCallStore, IDLE_STATE } from './callStore';
import { createEndRequests } from './endRequests';
import { createGuidedStateSync } from './guidedStateSync';
import { openMediaConnection } from './mediaConnection';

export const HEARTBEAT_INTERVAL_MS = 10_000;
// The server stops a ring after 60 s. This limit applies while the server is unreachable.
export const LOCAL_RING_TIMEOUT_MS = 65_000;

/** Runs this device's side of a call: see CallUiState in callStore.js, and docs/calls.md. */
export function createCallController({ socket, services, userId }) {
  const store = createCallStore();
  const guidedSync = createGuidedStateSync({ socket, store });
  const { sendRequest, trySendRequest } = createCallRequestQueue(socket);
  const endRequests = createEndRequests(trySendRequest);
  // Aborted when the current call finishes, which stops its timers and its media.
  let callScope = new AbortController();
  let media = null;
  let iceServers = [];
  let needsIceRestart = false;

  /** Shows outcome, or returns to the idle phase without one. */
  function finishCall(outcome) {
    callScope.abort();
    callScope = new AbortController();
    guidedSync.reset();
    const { call } = store.getState();
    store.updateState(outcome ? { ...IDLE_STATE, phase: 'ended', call, outcome } : IDLE_STATE);
  }

  function endCall(outcome) {
    const callId = store.getCallId();
    if (!callId) return;
    finishCall(outcome);
    endRequests.addRequest(callId, outcome);
    // syncCall sends the end request, then fetches any call ignored during the `starting` phase.
    syncCall();
  }

  function startTimers() {
    const heartbeatIntervalId = setInterval(syncCall, HEARTBEAT_INTERVAL_MS);
    const ringTimeoutId = setTimeout(() => {
      const { phase } = store.getState();
      if (phase === 'incoming') finishCall();
      if (phase === 'outgoing') finishCall('network_error');
    }, LOCAL_RING_TIMEOUT_MS);
    runOnAbort(callScope.signal, () => {
      clearInterval(heartbeatIntervalId);
      clearTimeout(ringTimeoutId);
    });
  }

  function activateCall(call) {
    needsIceRestart = false;
    store.updateState({ phase: 'active', call });
    media.connectPeer({
      isOfferer: call.callerId === userId,
      receivesVideo: call.kind !== 'voice',
      getIceServers: () => iceServers,
    });
  }

  function handleRing(call) {
    if (store.getCallId() || endRequests.hasRequest(call.id)) return;
    store.updateState({ ...IDLE_STATE, phase: 'incoming', call });
    startTimers();
    // Confirms the ring, so that the server sends no missed-call e-mail.
    syncCall();
  }

  function handleCallChange(call) {
    if (call.id !== store.getCallId()) return;
    const { phase } = store.getState();
    if (phase === 'incoming') {
      if (call.state !== 'ringing') finishCall();
    } else if (call.endReason) {
      finishCall(call.endReason);
    } else if (call.state === 'active' && phase !== 'active' && call.callerId === userId) {
      activateCall(call);
    }
  }

  async function syncCall() {
    await endRequests.sendRequests();
    if (store.getState().phase === 'starting') return;
    const callId = store.getCallId();
    const isMediaConnected = Boolean(store.getState().media?.isConnected);
    const snapshot = await trySendRequest('call:sync', { callId, isMediaConnected });
    if (!snapshot || callId !== store.getCallId()) return;
    if (!snapshot.call) {
      if (callId) finishCall(store.getState().phase === 'incoming' ? null : 'hung_up');
    } else if (callId) {
      applySnapshot(snapshot);
    } else {
      handleRing(snapshot.call);
    }
  }

  function applySnapshot(snapshot) {
    iceServers = snapshot.iceServers;
    handleCallChange(snapshot.call);
    if (store.getState().phase !== 'active') return;
    guidedSync.reconcileState(snapshot.guidedState);
    if (needsIceRestart) media.restartIce();
    needsIceRestart = false;
  }

  /** The acknowledged call differs from the requested one when both members called each other. */
  function applyAcknowledgement({ call, iceServers: newIceServers }) {
    iceServers = newIceServers;
    if (store.getState().phase !== 'starting') return;
    if (call.endReason) {
      finishCall(call.endReason);
    } else if (call.state === 'active') {
      activateCall(call);
    } else {
      store.updateState({ phase: 'outgoing', call });
      media.startRingback();
    }
  }

  /** Opens the microphone and camera first, so that nobody is rung for a call that cannot work. */
  async function joinCall(eventName, payload) {
    const { signal } = callScope;
    const onConnectionLost = () => endCall('connection_lost');
    try {
      const opened = await openMediaConnection({
        services,
        socket,
        store,
        signal,
        onConnectionLost,
      });
      // Answer can be pressed during a short outage.
      await waitForConnection(socket);
      if (signal.aborted) return;
      media = opened;
      const snapshot = await sendRequest(eventName, payload);
      if (!signal.aborted) applyAcknowledgement(snapshot);
    } catch (error) {
      if (!signal.aborted) endCall(error.code ?? 'connection_lost');
    }
  }

  function handleSignal({ callId, signal }) {
    if (callId === store.getCallId() && store.getState().phase === 'active') {
      media.receiveSignal(signal);
    }
  }

  function handleGuidedState(guidedState) {
    if (guidedState.callId === store.getCallId()) guidedSync.reconcileState(guidedState);
  }

  /** An incoming call is left ringing, because nobody has declined it. */
  function leaveCall() {
    if (store.getState().phase === 'incoming') finishCall();
    else endCall('hung_up');
  }

  function handleConnect() {
    needsIceRestart = true;
    syncCall();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Handles the socket's call events until signal aborts, and then hangs up. */
    listenForCalls(signal) {
      Object.entries({
        connect: handleConnect,
        'call:ring': handleRing,
        'call:answer': handleCallChange,
        'call:end': handleCallChange,
        'call:signal': handleSignal,
        'guided:state': handleGuidedState,
      }).forEach(([name, listener]) => subscribeToSocketEvent({ socket, signal }, name, listener));
      runOnAbort(signal, leaveCall);
      syncCall();
    },

    async startCall({ calleeId, kind, storyId = null }) {
      if (store.getCallId()) return;
      const callId = services.generateUuid();
      const call = { id: callId, callerId: userId, calleeId, kind, storyId };
      store.updateState({ ...IDLE_STATE, phase: 'starting', call });
      const { signal } = callScope;
      if (socket.connected) await joinCall('call:ring', { callId, calleeId, kind, storyId });
      else finishCall('network_error');
      if (!signal.aborted) startTimers();
    },

    async answerCall() {
      if (store.getState().phase !== 'incoming') return;
      store.updateState({ phase: 'starting' });
      await joinCall('call:answer', { callId: store.getCallId() });
    },

    declineCall: () => endCall('declined'),
    hangUp: () => endCall('hung_up'),
    dismissOutcome: () => store.getState().phase === 'ended' && finishCall(),
    setMuted: (isMuted) => media.setMuted(isMuted),
    setCameraOn: (isCameraOn) => media.setCameraOn(isCameraOn),
    setSpeakerOn: (isSpeakerOn) => media.setSpeakerOn(isSpeakerOn),
    flipCamera: () => media.flipCamera(),
    showSlide: guidedSync.showSlide,
    shareViewport: guidedSync.shareViewport,
  };
}
