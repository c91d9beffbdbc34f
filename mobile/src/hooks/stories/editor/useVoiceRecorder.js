import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { canHoldSpeech } from '../../../utils/narration/speechDuration';
import { usePermission } from '../../permissions/usePermission';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { useStoryActions } from '../useStoryActions';

export const MAX_RECORDING_DURATION_MS = 5 * 60 * 1000;
export const LEVEL_SAMPLE_COUNT = 32;
// -45 dBFS: above a quiet room, and below soft speech at arm's length.
const MIN_AUDIBLE_LEVEL = 0.25;
const INITIAL_PROGRESS = { durationMs: 0, levels: [], audibleSampleCount: 0 };

/**
 * Records from the microphone and passes the stored file to onRecorded. It stops, and keeps what it
 * has, at maxDurationMs, when isInterrupted turns true, when the app leaves the foreground and on
 * unmount. `progress` is the `{durationMs, levels, audibleSampleCount}` of the latest recording.
 * `stopReason` is `limit` or `interruption` after an automatic stop, and `tooShort` when nothing
 * was kept.
 */
export function useVoiceRecorder({
  isInterrupted,
  maxDurationMs = MAX_RECORDING_DURATION_MS,
  onRecorded,
}) {
  const { audioRecorder } = useServices();
  const { storeRecording } = useStoryActions();
  const { status: permissionStatus, requestPermission } = usePermission('microphone');
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [stopReason, setStopReason] = useState(null);
  const [error, setError] = useState(null);
  // Auto-lock would otherwise end a long narration.
  useKeepAwake('voiceRecording', isRecording);

  function reportFailure(cause) {
    setIsRecording(false);
    setError(cause.code === 'device_storage_full' ? cause : { code: 'recording_failed' });
  }

  async function stopRecording(reason = null) {
    try {
      const recordedFile = await audioRecorder.stopRecording();
      if (!recordedFile) return;
      const isKept = canHoldSpeech(recordedFile);
      if (isKept) onRecorded(await storeRecording(recordedFile));
      setIsRecording(false);
      setStopReason(isKept ? reason : 'tooShort');
    } catch (cause) {
      reportFailure(cause);
    }
  }

  function handleProgress({ durationMs, level }) {
    setProgress(({ levels, audibleSampleCount }) => ({
      durationMs,
      levels: [...levels, level].slice(-LEVEL_SAMPLE_COUNT),
      audibleSampleCount: audibleSampleCount + Number(level >= MIN_AUDIBLE_LEVEL),
    }));
    if (durationMs >= maxDurationMs) stopRecording('limit');
  }

  async function startRecording() {
    if ((await requestPermission()) !== 'granted') return;
    setProgress(INITIAL_PROGRESS);
    setStopReason(null);
    setError(null);
    setIsRecording(true);
  }

  const openMicrophone = useEffectEvent(() =>
    audioRecorder.startRecording({ onProgress: handleProgress }).catch(reportFailure),
  );
  const interruptRecording = useEffectEvent(() => stopRecording('interruption'));

  useEffect(() => {
    if (!isRecording || isInterrupted) return undefined;
    openMicrophone();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') interruptRecording();
    });
    return () => {
      subscription.remove();
      interruptRecording();
    };
  }, [isRecording, isInterrupted]);

  return {
    isRecording,
    progress,
    stopReason,
    error,
    isPermissionDenied: permissionStatus === 'denied',
    startRecording,
    stopRecording,
  };
}
