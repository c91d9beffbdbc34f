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

/** Delays mode changes until releasePromise settles, when another library has left the session. */
export function deferAudioModes(releasePromise) {
  sessionRelease = Promise.allSettled([releasePromise]);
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
