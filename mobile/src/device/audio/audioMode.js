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

let sessionRelease = null;

/** Makes the modes wait for release, the promise of another library leaving the audio session. */
export function deferAudioModes(release) {
  sessionRelease = Promise.allSettled([release]);
}

async function applyMode(mode) {
  await sessionRelease;
  await setAudioModeAsync(mode);
}

export function applyPlaybackMode() {
  return applyMode(PLAYBACK_MODE);
}

export function applyRecordingMode() {
  return applyMode({ ...PLAYBACK_MODE, allowsRecording: true });
}
