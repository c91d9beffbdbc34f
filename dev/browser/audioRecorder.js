import { createMutex } from 'veranda-mobile/src/utils/taskScheduling';

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

/** Returns 0 to 1 on the decibel scale of the phone's recorder. */
function readPeakLevel(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const decibels = 20 * Math.log10(Math.max(...samples.map(Math.abs)));
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Starts a MediaRecorder, and resolves with a function that stops it and returns the file. */
async function startMediaRecorder(onProgress) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const recordedBlob = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();

  const startTimeMs = performance.now();
  const getDurationMs = () => Math.round(performance.now() - startTimeMs);
  const intervalId = setInterval(
    () => onProgress({ durationMs: getDurationMs(), level: readPeakLevel(analyser) }),
    PROGRESS_INTERVAL_MS,
  );

  return async () => {
    const durationMs = getDurationMs();
    clearInterval(intervalId);
    recorder.stop();
    const blob = await recordedBlob;
    stream.getTracks().forEach((track) => track.stop());
    await audioContext.close();
    const [mimeType] = blob.type.split(';');
    const fileName = `recording.${mimeType.split('/').pop()}`;
    return { uri: URL.createObjectURL(blob), fileName, mimeType, durationMs };
  };
}

export function createBrowserAudioRecorder() {
  const runExclusive = createMutex();
  let stopMediaRecorder = null;

  async function stopSession() {
    const file = (await stopMediaRecorder?.()) ?? null;
    stopMediaRecorder = null;
    return file;
  }

  async function startSession(onProgress) {
    await stopSession();
    stopMediaRecorder = await startMediaRecorder(onProgress);
  }

  return {
    startRecording: ({ onProgress }) => runExclusive(() => startSession(onProgress)),
    stopRecording: () => runExclusive(stopSession),
    isRecording: () => stopMediaRecorder !== null,
  };
}
