// The native side of react-native-webrtc, react-native-incall-manager and modules/call-capabilities.
import { Platform } from 'react-native';
import { audioSession, deactivateAudioSession } from './audioSession';

const NATIVE_QUEUE_DELAY_MS = 20;
const RTP_PARAMETERS = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} };

function buildMocks(methodNames) {
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
}

function buildTransceiverResult(id) {
  const sender = { id, rtpParameters: RTP_PARAMETERS };
  return { transceiverOrder: 0, sender, transceiver: { sender, receiver: sender } };
}

function buildDescriptionResult(sdpInfo) {
  return Promise.resolve({ sdpInfo, transceiversInfo: [] });
}

/** An iPad's camera. Without canMultitask, it stops in split view regardless of the option. */
export const camera = {
  setSplitView(isSplitView, { canMultitask = true } = {}) {
    if (canMultitask && camera.hasMultitaskingAccess) return;
    const { CallCapabilities } = globalThis.expo.modules;
    camera.isCapturing = !isSplitView;
    CallCapabilities.emit('onCameraInterruption', { isInterrupted: isSplitView });
  },
};

const webRtcOptions = { enableMultitaskingCameraAccess: false };

function captureTracks(constraints, onSuccess) {
  // The option is read when the track is created.
  camera.hasMultitaskingAccess = webRtcOptions.enableMultitaskingCameraAccess;
  camera.isCapturing = Boolean(constraints.video);
  const kinds = ['audio', 'video'].filter((kind) => constraints[kind]);
  onSuccess(
    'local-stream',
    kinds.map((kind) => ({ id: `${kind}-track`, kind, enabled: true, readyState: 'live' })),
  );
}

/** Its methods run in order on a native queue, after the JavaScript call has returned. */
function buildInCallManager() {
  let originalCategory;
  const enqueue = (action) =>
    jest.fn(
      () => new Promise((resolve) => setTimeout(() => resolve(action?.()), NATIVE_QUEUE_DELAY_MS)),
    );
  const setCategory = (category) => () => {
    originalCategory = audioSession.category;
    audioSession.category = category;
  };
  const restoreSession = () => Platform.OS === 'ios' && deactivateAudioSession(originalCategory);

  return {
    ...buildMocks(['setForceSpeakerphoneOn', 'setKeepScreenOn', 'startRingback', 'stopRingback']),
    abandonAudioFocusJS: enqueue(),
    getIsWiredHeadsetPluggedIn: enqueue(() => false),
    start: enqueue(setCategory('playAndRecord')),
    startRingtone: enqueue(setCategory('playback')),
    stop: enqueue(restoreSession),
    stopRingtone: enqueue(restoreSession),
  };
}

export function buildCallExpoModules() {
  if (Platform.OS !== 'ios') return {};
  return {
    CallCapabilities: {
      enableMultitaskingCamera() {
        webRtcOptions.enableMultitaskingCameraAccess = true;
      },
      requestLocalNetworkAccess: jest.fn(async () => {}),
    },
  };
}

export function buildCallModules() {
  return {
    WebRTCModule: {
      ...buildMocks([
        'addListener',
        'mediaStreamRelease',
        'mediaStreamRemoveTrack',
        'mediaStreamTrackApplyConstraints',
        'mediaStreamTrackRelease',
        'mediaStreamTrackSetEnabled',
        'peerConnectionAddICECandidate',
        'peerConnectionClose',
        'peerConnectionSetConfiguration',
        'removeListeners',
      ]),
      getUserMedia: jest.fn(captureTracks),
      peerConnectionAddTrack: jest.fn((_peerId, trackId) => buildTransceiverResult(trackId)),
      peerConnectionAddTransceiver: jest.fn((_peerId, { type }) => buildTransceiverResult(type)),
      peerConnectionCreateAnswer: () => buildDescriptionResult({ type: 'answer', sdp: 'v=0' }),
      peerConnectionCreateOffer: jest.fn(() =>
        buildDescriptionResult({ type: 'offer', sdp: 'v=0' }),
      ),
      peerConnectionInit: jest.fn(() => true),
      peerConnectionSetLocalDescription: (_peerId, sdpInfo) => buildDescriptionResult(sdpInfo),
      peerConnectionSetRemoteDescription: jest.fn((_peerId, sdpInfo) =>
        buildDescriptionResult(sdpInfo),
      ),
      requestPermission: async () => true,
    },
    InCallManager: buildInCallManager(),
  };
}
