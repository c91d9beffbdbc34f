/**
 * Stands in for `callMedia` with states only: no camera, sound or network. A session connects at
 * once unless connectsImmediately is false. `session` is the open session, whose updateState(changes)
 * simulates the network and the other device.
 */
export function createCallMediaStandIn({ connectsImmediately = true } = {}) {
  function createSession({ hasVideo, onChange }) {
    let state = {
      localStream: null,
      remoteStream: null,
      isConnected: false,
      isMuted: false,
      isSpeakerOn: true,
      hasCamera: hasVideo,
      isCameraOn: hasVideo,
      isCameraInterrupted: false,
      isFrontCamera: true,
      isRemoteMuted: false,
      isRemoteCameraOn: false,
    };

    function updateState(changes) {
      state = { ...state, ...changes };
      onChange(state);
    }

    return {
      updateState,
      getState: () => state,
      startRingback() {
        callMedia.activeTone = 'ringback';
      },
      connectPeer({ receivesVideo }) {
        callMedia.activeTone = null;
        if (!connectsImmediately) return;
        updateState({ isConnected: true, isRemoteCameraOn: receivesVideo });
      },
      restartIce() {
        callMedia.iceRestartCount += 1;
      },
      receiveSignal: (signal) => callMedia.receivedSignals.push(signal),
      setMuted: (isMuted) => updateState({ isMuted }),
      setCameraOn: (isCameraOn) => updateState({ isCameraOn }),
      setSpeakerOn: (isSpeakerOn) => updateState({ isSpeakerOn }),
      flipCamera: async () => updateState({ isFrontCamera: !state.isFrontCamera }),
      close() {
        Object.assign(callMedia, { session: null, activeTone: null });
      },
    };
  }

  const callMedia = {
    session: null,
    /** `ringtone`, `ringback` or null. */
    activeTone: null,
    iceRestartCount: 0,
    receivedSignals: [],
    VideoView: () => null,
    startRingtone() {
      callMedia.activeTone = 'ringtone';
    },
    stopRingtone() {
      callMedia.activeTone = null;
    },
    async openSession(options) {
      callMedia.session = createSession(options);
      return callMedia.session;
    },
  };
  return callMedia;
}
