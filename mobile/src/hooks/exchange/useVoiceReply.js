import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useVoiceRecorder } from '../stories/editor/useVoiceRecorder';

export const MAX_VOICE_REPLY_DURATION_MS = 2 * 60 * 1000;
// Samples are 100 ms apart. The tap on a button alone is shorter than this.
const MIN_AUDIBLE_SAMPLE_COUNT = 3;

/**
 * Records from the moment that it mounts. Only submitRecording calls onSend(recording), and only
 * for a recording with sound. status is `recording`, `stopped` (at the limit or by an
 * interruption), `silent` or `unavailable`.
 *
 * The optional onRecorded receives each recording with sound, also one that an unmount stopped.
 * Mounting with it as savedRecording starts at `stopped`.
 */
export function useVoiceReply({ isInterrupted, savedRecording = null, onRecorded, onSend }) {
  const [recording, setRecording] = useState(savedRecording);
  // At maxDurationMs, the recorder calls the callback of the render that opened the microphone.
  const hasSoundRef = useRef(false);
  const recorder = useVoiceRecorder({
    isInterrupted,
    maxDurationMs: MAX_VOICE_REPLY_DURATION_MS,
    onRecorded(newRecording) {
      setRecording(newRecording);
      if (hasSoundRef.current) onRecorded?.(newRecording);
    },
  });
  const { isRecording, progress, stopReason, error, isPermissionDenied } = recorder;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSound =
    savedRecording !== null || progress.audibleSampleCount >= MIN_AUDIBLE_SAMPLE_COUNT;
  useEffect(() => {
    hasSoundRef.current = hasSound;
  }, [hasSound]);

  const handleMount = useEffectEvent(() => savedRecording ?? recorder.startRecording());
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
