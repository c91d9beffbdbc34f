import { logWarning } from '../../utils/logWarning';
import { createPeerConnection } from './peerConnection';

const VIDEO_FORMAT = { width: 960, height: 720, frameRate: 24 };

/**
 * @typedef {object} MediaState
 * @property {object} localStream
 * @property {object|null} remoteStream
 * @property {boolean} isConnected
 * @property {boolean} isMuted
 * @property {boolean} isSpeakerOn
 * @property {boolean} hasCamera
 * @property {boolean} isCameraOn False too while isCameraInterrupted.
 * @property {boolean} isCameraInterrupted The system has paused the camera.
 * @property {boolean} isFrontCamera
 * @property {boolean} isRemoteMuted
 * @property {boolean} isRemoteCameraOn
 */

function buildVideoConstraints(isFrontCamera) {
  return { ...VIDEO_FORMAT, facingMode: isFrontCamera ? 'user' : 'environment' };
}

async function captureStream(mediaDevices, hasVideo) {
  if (hasVideo) {
    try {
      return await mediaDevices.getUserMedia({ audio: true, video: buildVideoConstraints(true) });
    } catch (error) {
      logWarning('Camera capture failed; capturing audio only', error);
    }
  }
  return mediaDevices.getUserMedia({ audio: true });
}

function createSession(platform, localStream, { onChange, onSignal }) {
  const { RTCPeerConnection, callAudio, releaseStream } = platform;
  const [audioTrack] = localStream.getAudioTracks();
  const [videoTrack] = localStream.getVideoTracks();
  let peer = null;
  let state = {
    localStream,
    remoteStream: null,
    isConnected: false,
    isMuted: false,
    isSpeakerOn: true,
    hasCamera: Boolean(videoTrack),
    isCameraOn: Boolean(videoTrack),
    isCameraInterrupted: false,
    isFrontCamera: true,
    isRemoteMuted: false,
    isRemoteCameraOn: false,
  };

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  // A disabled track still sends silence or black frames, so the peer needs to be told.
  function sendTrackState() {
    if (!peer) return;
    onSignal({ type: 'track_state', isMuted: state.isMuted, isCameraOn: state.isCameraOn });
  }

  function updateCameraState(isCameraInterrupted) {
    updateState({ isCameraInterrupted, isCameraOn: videoTrack.enabled && !isCameraInterrupted });
    sendTrackState();
  }

  function sendSignal(signal) {
    onSignal(signal);
    if (signal.sdp) sendTrackState();
  }

  callAudio.startAudioSession();

  return {
    getState: () => state,
    startRingback: callAudio.startRingback,

    /** @param {{isOfferer: boolean, receivesVideo: boolean, getIceServers: Function}} options */
    connectPeer(options) {
      callAudio.stopRingback();
      peer = createPeerConnection({
        ...options,
        RTCPeerConnection,
        localStream,
        onSignal: sendSignal,
        onChange(changes) {
          // WebRTC resets the iOS audio route when its audio unit starts.
          if (changes.isConnected) callAudio.setSpeakerOn(state.isSpeakerOn);
          updateState(changes);
        },
      });
    },

    restartIce: () => peer.restartIce(),

    async receiveSignal(signal) {
      if (signal.type === 'track_state') {
        updateState({ isRemoteMuted: signal.isMuted, isRemoteCameraOn: signal.isCameraOn });
      } else {
        await peer.receiveSignal(signal);
      }
    },

    setMuted(isMuted) {
      audioTrack.enabled = !isMuted;
      updateState({ isMuted });
      sendTrackState();
    },

    setCameraOn(isCameraOn) {
      videoTrack.enabled = isCameraOn;
      updateCameraState(state.isCameraInterrupted);
    },

    /** The track stays enabled, because the system resumes only a capture that is running. */
    setCameraInterrupted: updateCameraState,

    setSpeakerOn(isSpeakerOn) {
      callAudio.setSpeakerOn(isSpeakerOn);
      updateState({ isSpeakerOn });
    },

    async flipCamera() {
      const isFrontCamera = !state.isFrontCamera;
      try {
        await videoTrack.applyConstraints(buildVideoConstraints(isFrontCamera));
        updateState({ isFrontCamera });
      } catch (error) {
        logWarning('No camera matches the requested facingMode', error);
      }
    },

    close() {
      peer?.close();
      releaseStream(localStream);
      callAudio.stopAudioSession();
    },
  };
}

/**
 * Builds the `callMedia` service from one platform's
 * `{RTCPeerConnection, mediaDevices, releaseStream, callAudio, VideoView}`.
 */
export function createCallMedia(platform) {
  return {
    VideoView: platform.VideoView,
    startRingtone: platform.callAudio.startRingtone,
    stopRingtone: platform.callAudio.stopRingtone,

    /**
     * Turns the microphone on, and the camera when hasVideo is true and it works. Rejects without a
     * microphone. The session calls onChange(MediaState), and onSignal(signal) with each signal for
     * the other device's receiveSignal.
     */
    async openSession({ hasVideo, ...callbacks }) {
      const localStream = await captureStream(platform.mediaDevices, hasVideo);
      return createSession(platform, localStream, callbacks);
    },
  };
}
