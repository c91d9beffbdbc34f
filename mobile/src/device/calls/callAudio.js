import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import RINGBACK from '../../../assets/tones/ringback.wav';
import RINGTONE from '../../../assets/tones/ringtone.wav';
import { logWarning } from '../../utils/logWarning';
import { deferAudioModes } from '../audio/audioMode';
import { startPlayer } from '../audio/audioPlayer';
import { createPlaybackController } from '../audio/playbackController';

const KEEP_AWAKE_TAG = 'call-audio';
const VIBRATION_PATTERN_MS = [0, 800, 400, 800];
// Android suspends the timers that stop a ringtone in the background. This lasts about 60 s.
const MAX_RINGTONE_PLAY_COUNT = 17;

// The tones use the app's player: on iOS, InCallManager deactivates the audio session when its own
// ringtone stops, and its ringback is the system's Marimba ringtone.
const ringtone = createPlaybackController();
let stopRingbackPlayer = null;

async function startRingtone() {
  let outcome = 'done';
  for (let count = 0; count < MAX_RINGTONE_PLAY_COUNT && outcome === 'done'; count += 1) {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    outcome = await ringtone.startPlayback((settle) => startPlayer(RINGTONE, { settle }));
  }
}

function stopRingback() {
  stopRingbackPlayer?.();
  stopRingbackPlayer = null;
}

/** stop() returns before it has run. These promises resolve after it, on the same native queue. */
function stopInCallManager() {
  InCallManager.stop();
  return Platform.OS === 'android'
    ? InCallManager.abandonAudioFocus()
    : InCallManager.getIsWiredHeadsetPluggedIn();
}

export const callAudio = {
  startRingtone,

  stopRingtone() {
    Vibration.cancel();
    ringtone.stopPlayback();
  },

  // It plays within the call's audio session; the playback mode would disable the microphone.
  startRingback() {
    try {
      stopRingbackPlayer ??= startPlayer(RINGBACK, { isLooping: true });
    } catch (error) {
      logWarning('Starting the ringback failed', error);
    }
  },
  stopRingback,

  async startAudioSession() {
    // The default route of `video` is a connected headset, and otherwise the speaker.
    InCallManager.start({ media: 'video' });
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },

  // null selects the default route, and false the earpiece.
  setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? null : false),

  async stopAudioSession() {
    stopRingback();
    const stopPromise = stopInCallManager();
    // It deactivates iOS's audio session, which would silence the spoken outcome.
    deferAudioModes(stopPromise);
    await stopPromise;
    // stop() clears the flag that pinned mode holds through expo-keep-awake. Set it again, and let
    // expo-keep-awake clear it when its last tag is released.
    InCallManager.setKeepScreenOn(true);
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
