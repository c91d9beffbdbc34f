import { logWarning } from '../../utils/logWarning';
import { createMutex } from '../../utils/taskScheduling';

export const OFFER_RETRY_DELAY_MS = 8000;

/**
 * Negotiates one RTCPeerConnection. Only the offerer creates offers, so offers never collide.
 * Signals can be lost or reordered: each offer has a new negotiationId, which its answer and
 * candidates repeat, and the offerer restarts ICE until it is connected.
 */
export function createPeerConnection({
  RTCPeerConnection,
  localStream,
  isOfferer,
  receivesVideo,
  getIceServers,
  onSignal,
  onChange,
}) {
  const connection = new RTCPeerConnection({ iceServers: getIceServers() });
  const runExclusive = createMutex();
  let localNegotiationId = 0;
  let remoteNegotiationId = 0;
  let pendingCandidates = [];
  let isConnected = false;
  let isClosed = false;
  let retryTimeoutId;

  async function runStep(step) {
    try {
      await runExclusive(() => isClosed || step());
    } catch (error) {
      if (!isClosed) logWarning('WebRTC negotiation step failed', error);
    }
  }

  async function sendDescription(description, negotiationId) {
    localNegotiationId = negotiationId;
    await connection.setLocalDescription(description);
    onSignal({ type: description.type, negotiationId, sdp: description.sdp });
  }

  function scheduleOfferRetry() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(() => {
      if (!isConnected) runStep(sendOffer);
    }, OFFER_RETRY_DELAY_MS);
  }

  function requestOffer() {
    onSignal({ type: 'offer_request' });
  }

  async function sendOffer() {
    scheduleOfferRetry();
    // The first TURN credentials expire during a long call.
    connection.setConfiguration({ iceServers: getIceServers() });
    const offer = await connection.createOffer({ iceRestart: localNegotiationId > 0 });
    await sendDescription(offer, localNegotiationId + 1);
  }

  async function applyDescription({ type, negotiationId, sdp }) {
    await connection.setRemoteDescription({ type, sdp });
    remoteNegotiationId = negotiationId;
  }

  async function addPendingCandidates() {
    const candidates = pendingCandidates;
    pendingCandidates = candidates.filter((signal) => signal.negotiationId > remoteNegotiationId);
    for (const { negotiationId, candidate, sdpMid, sdpMLineIndex } of candidates) {
      if (negotiationId === remoteNegotiationId) {
        await connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex });
      }
    }
  }

  async function handleSignal(signal) {
    const { type, negotiationId } = signal;
    if (type === 'offer_request') {
      await sendOffer();
    } else if (type === 'offer' && negotiationId > remoteNegotiationId) {
      connection.setConfiguration({ iceServers: getIceServers() });
      await applyDescription(signal);
      await sendDescription(await connection.createAnswer(), negotiationId);
    } else if (type === 'answer' && negotiationId === localNegotiationId) {
      await applyDescription(signal);
    } else if (type === 'candidate') {
      pendingCandidates.push(signal);
    }
    await addPendingCandidates();
  }

  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    const negotiationId = localNegotiationId;
    onSignal({ type: 'candidate', negotiationId, candidate, sdpMid, sdpMLineIndex });
  });
  connection.addEventListener('track', ({ streams }) => onChange({ remoteStream: streams[0] }));
  connection.addEventListener('connectionstatechange', () => {
    if (isClosed || isConnected === (connection.connectionState === 'connected')) return;
    isConnected = !isConnected;
    onChange({ isConnected });
    if (isOfferer && !isConnected) runStep(sendOffer);
  });

  localStream.getTracks().forEach((track) => connection.addTrack(track, localStream));
  if (isOfferer && receivesVideo && localStream.getVideoTracks().length === 0) {
    connection.addTransceiver('video', { direction: 'recvonly' });
  }
  // The first offer waits for the answerer's request, which shows that it can receive signals.
  if (isOfferer) scheduleOfferRetry();
  else requestOffer();

  return {
    receiveSignal: (signal) => runStep(() => handleSignal(signal)),
    restartIce: () => (isOfferer ? runStep(sendOffer) : requestOffer()),
    close() {
      isClosed = true;
      clearTimeout(retryTimeoutId);
      connection.close();
    },
  };
}
