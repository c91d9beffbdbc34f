import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';
import { createMutex } from '../../utils/taskScheduling';
import { applyPlaybackMode, applyRecordingMode } from './audioMode';

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  // The native constructor reads the platform's AAC options from the top level.
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};

function readProgress(recorder) {
  const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
  return { durationMs: durationMillis, level };
}

async function releaseRecorder(recorder) {
  recorder.release();
  await applyPlaybackMode();
}

export function createAudioRecorder() {
  // Calls run in order, so a stop that arrives during a start still turns the microphone off.
  const runExclusive = createMutex();
  let session = null;

  async function startSession(onProgress) {
    await stopSession();
    await applyRecordingMode();
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    const intervalId = setInterval(() => onProgress(readProgress(recorder)), PROGRESS_INTERVAL_MS);
    session = { recorder, intervalId };
  }

  async function stopSession() {
    if (!session) {
      return null;
    }
    const { recorder, intervalId } = session;
    session = null;
    clearInterval(intervalId);
    try {
      // stop resets the recorder's duration.
      const { durationMs } = readProgress(recorder);
      await recorder.stop();
      return { uri: recorder.uri, fileName: 'recording.m4a', mimeType: 'audio/mp4', durationMs };
    } finally {
      await releaseRecorder(recorder);
    }
  }

  return {
    /**
     * Calls `onProgress({durationMs, level})` ten times a second; `level` is 0 to 1. Rejects
     * without the `microphone` permission.
     */
    startRecording: ({ onProgress }) => runExclusive(() => startSession(onProgress)),
    /**
     * Resolves with `{uri, fileName, mimeType, durationMs}` for a file in the cache directory, or
     * with null when no recording is active.
     */
    stopRecording: () => runExclusive(stopSession),
  };
}
