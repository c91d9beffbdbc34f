import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const KEEP_AWAKE_TAG = 'call-audio';
const VIBRATION_PATTERN_MS = [0, 800, 400, 800];
// Android suspends the timers that stop a ringtone in the background, so it has a native limit.
const MAX_RINGTONE_DURATION_SEC = 60;

export const callAudio = {
  // The `playback` category rings with iOS's silent switch on.
  startRingtone: () =>
    InCallManager.startRingtone(
      '_DEFAULT_',
      VIBRATION_PATTERN_MS,
      'playback',
      MAX_RINGTONE_DURATION_SEC,
    ),
  stopRingtone: () => InCallManager.stopRingtone(),
  startRingback: () => InCallManager.startRingback('_DTMF_'),
  stopRingback: () => InCallManager.stopRingback(),

  async startAudioSession() {
    // The default route of `video` is a connected headset, and otherwise the speaker.
    InCallManager.start({ media: 'video' });
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },

  // null selects the default route, and false the earpiece.
  setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? null : false),

  async stopAudioSession() {
    InCallManager.stop();
    // Android runs stop() on another thread; this promise resolves behind it on the same thread.
    if (Platform.OS === 'android') await InCallManager.abandonAudioFocus();
    // stop() clears the flag that pinned mode holds through expo-keep-awake. Set it again, and let
    // expo-keep-awake clear it when its last tag is released.
    InCallManager.setKeepScreenOn(true);
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
