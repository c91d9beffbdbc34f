import { setAudioModeAsync } from 'expo-audio';

// setAudioModeAsync resets omitted fields, so each mode sets all of them. On iOS, only doNotMix
// also clears the quiet `measurement` session mode that speech recognition leaves behind.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

export function applyPlaybackMode() {
  return setAudioModeAsync(PLAYBACK_MODE);
}

export function applyRecordingMode() {
  return setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
}
