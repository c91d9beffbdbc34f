import { createCallMedia } from 'veranda-mobile/src/device/calls/callMedia';
import { createCallMediaStandIn } from 'veranda-mobile/test/standIns';
import BrowserVideoView from './BrowserVideoView';

const TONE_FREQUENCIES_HZ = { ringtone: 880, ringback: 440 };
const TONE_INTERVAL_MS = 1500;

function playTone(audioContext, frequency) {
  const endTime = audioContext.currentTime + 1;
  const oscillator = new OscillatorNode(audioContext, { frequency });
  const volume = new GainNode(audioContext, { gain: 0.1 });
  volume.gain.exponentialRampToValueAtTime(0.001, endTime);
  oscillator.connect(volume).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(endTime);
}

/** A browser has no earpiece, so turning the speaker off lowers the volume of remoteAudio. */
function createBrowserCallAudio(remoteAudio) {
  let audioContext;
  let toneIntervalId;
  const stopTone = () => clearInterval(toneIntervalId);

  function startTone(frequency) {
    stopTone();
    audioContext ??= new AudioContext();
    playTone(audioContext, frequency);
    toneIntervalId = setInterval(() => playTone(audioContext, frequency), TONE_INTERVAL_MS);
  }

  function setSpeakerOn(isSpeakerOn) {
    remoteAudio.volume = isSpeakerOn ? 1 : 0.2;
  }

  return {
    startRingtone: () => startTone(TONE_FREQUENCIES_HZ.ringtone),
    stopRingtone: stopTone,
    startRingback: () => startTone(TONE_FREQUENCIES_HZ.ringback),
    stopRingback: stopTone,
    startAudioSession: () => setSpeakerOn(true),
    stopAudioSession: stopTone,
    setSpeakerOn,
  };
}

/**
 * Runs the product's call media on the browser's WebRTC, or the states-only stand-in when
 * isSimulated. `peerConnection` is the latest RTCPeerConnection.
 */
export function createBrowserCallMedia({ isSimulated, iceTransportPolicy, ...options } = {}) {
  if (isSimulated) return createCallMediaStandIn(options);
  const remoteAudio = Object.assign(new Audio(), { autoplay: true });

  class BrowserPeerConnection extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      callMedia.peerConnection = this;
      // Native WebRTC plays remote audio by itself; a browser needs an element.
      this.addEventListener('track', ({ streams }) => {
        remoteAudio.srcObject = streams[0];
      });
    }

    setConfiguration(configuration) {
      super.setConfiguration({ ...configuration, iceTransportPolicy });
    }
  }

  const callMedia = createCallMedia({
    RTCPeerConnection: BrowserPeerConnection,
    mediaDevices: navigator.mediaDevices,
    releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    callAudio: createBrowserCallAudio(remoteAudio),
    VideoView: BrowserVideoView,
  });
  return callMedia;
}
