import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useActivity, useIsPreempted } from '../../context/ActivityContext';
import { useRecordingPlayback } from '../stories/editor/useRecordingPlayback';

/** Plays one recording at a time. */
export function useRecordingToggle() {
  const [recording, setRecording] = useState(null);
  const isFocused = useIsFocused();
  const isInterrupted = useIsPreempted('story') || !isFocused;
  const { isPlaying, setIsPlaying } = useRecordingPlayback(recording, { isInterrupted });
  useActivity('playback', isPlaying);
  const playingId = isPlaying ? recording.id : null;

  function toggleRecording(nextRecording) {
    setRecording(nextRecording);
    setIsPlaying(nextRecording.id !== playingId);
  }

  return { playingId, toggleRecording };
}
