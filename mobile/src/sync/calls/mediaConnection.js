import { ApiError } from '../../api/ApiError';
import { relayCallEvent } from '../../api/calls';

export const RECONNECT_TIMEOUT_MS = 30_000;

/**
 * Opens the media session of one call and mirrors its state in store. It calls onConnectionLost
 * after RECONNECT_TIMEOUT_MS without media, and releases everything when signal aborts.
 * Resolves with null if signal aborted first.
 */
export async function openMediaConnection({ services, socket, store, signal, onConnectionLost }) {
  const { callMedia, permissions } = services;
  let reconnectTimeoutId = null;

  async function requestAccess(name) {
    return !signal.aborted && (await permissions.requestPermission(name)) === 'granted';
  }

  function updateReconnectTimeout() {
    const { phase, media } = store.getState();
    if (media.isConnected) {
      clearTimeout(reconnectTimeoutId);
      reconnectTimeoutId = null;
    } else if (phase === 'active') {
      reconnectTimeoutId ??= setTimeout(onConnectionLost, RECONNECT_TIMEOUT_MS);
    }
  }

  function handleChange(media) {
    if (signal.aborted) return;
    const isFirstConnection = media.isConnected && !store.getState().connectedAtMs;
    store.updateState(isFirstConnection ? { media, connectedAtMs: Date.now() } : { media });
    updateReconnectTimeout();
  }

  function sendSignal(callSignal) {
    if (signal.aborted) return;
    relayCallEvent(socket, 'call:signal', { callId: store.getCallId(), signal: callSignal });
  }

  const needsCamera = store.getState().call.kind !== 'voice';
  if (!(await requestAccess('microphone'))) throw new ApiError({ code: 'microphone_denied' });
  const hasVideo = needsCamera && (await requestAccess('camera'));
  const session = await callMedia
    .openSession({ hasVideo, onChange: handleChange, onSignal: sendSignal })
    .catch((cause) => Promise.reject(new ApiError({ code: 'microphone_unavailable', cause })));
  if (signal.aborted) {
    session.close();
    return null;
  }

  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimeoutId);
    session.close();
  });
  handleChange(session.getState());

  return {
    ...session,
    connectPeer(options) {
      updateReconnectTimeout();
      session.connectPeer(options);
    },
  };
}
