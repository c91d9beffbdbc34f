// The native side of react-native-webrtc and react-native-incall-manager.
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

function captureTracks(constraints, onSuccess) {
  const kinds = ['audio', 'video'].filter((kind) => constraints[kind]);
  onSuccess(
    'local-stream',
    kinds.map((kind) => ({ id: `${kind}-track`, kind, enabled: true, readyState: 'live' })),
  );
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
    InCallManager: buildMocks([
      'abandonAudioFocusJS',
      'setForceSpeakerphoneOn',
      'setKeepScreenOn',
      'start',
      'startRingback',
      'startRingtone',
      'startRingtoneWithVibration',
      'stop',
      'stopRingback',
      'stopRingtone',
    ]),
  };
}
