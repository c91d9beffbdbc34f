import { useEffect, useEffectEvent, useState } from 'react';
import { useVoiceRecorder } from '../stories/editor/useVoiceRecorder';

export const MAX_VOICE_REPLY_DURATION_MS = 2 * 60 * 1000;
// Samples are 100 ms apart. The tap on a button alone is shorter than this.
const MIN_AUDIBLE_SAMPLE_COUNT = 3;

/**
 * Records from the moment that it mounts. Only submitRecording calls onSend(recording), and only
 * for a recording with sound. status is `recording`, `stopped` (at the limit or by an
 * interruption), `silent` or `unavailable`.
 */
export function useVoiceReply({ isInterrupted, onSend }) {
  const [recording, setRecording] = useState(null);
  const recorder = useVoiceRecorder({
    isInterrupted,
    maxDurationMs: MAX_VOICE_REPLY_DURATION_MS,
    onRecorded: setRecording,
  });
  const { isRecording, progress, stopReason, error, isPermissionDenied } = recorder;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSound = progress.audibleSampleCount >= MIN_AUDIBLE_SAMPLE_COUNT;

  const handleMount = useEffectEvent(() => recorder.startRecording());
  useEffect(() => {
    handleMount();
  }, []);

  const handleSend = useEffectEvent(() => onSend(recording));
  const shouldSend = isSubmitted && hasSound && recording !== null;
  useEffect(() => {
    if (shouldSend) handleSend();
  }, [shouldSend]);

  function getStatus() {
    if (error || isPermissionDenied) return 'unavailable';
    if (isRecording || shouldSend || (!recording && !stopReason)) return 'recording';
    return recording && hasSound ? 'stopped' : 'silent';
  }

  return {
    status: getStatus(),
    progress,
    submitRecording() {
      setIsSubmitted(true);
      recorder.stopRecording();
    },
    restartRecording() {
      setIsSubmitted(false);
      setRecording(null);
      recorder.startRecording();
    },
  };
}
