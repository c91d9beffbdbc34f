import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useMediaSource } from '../../media/useMediaSource';

/** Plays a recording while `isPlaying` is true. It is silent while isInterrupted is true. */
export function useRecordingPlayback(recording, { isInterrupted, onFinish }) {
  const { audioPlayer } = useServices();
  const { uri, onError } = useMediaSource(recording, 'display');
  const [isPlaying, setIsPlaying] = useState(Boolean(recording));
  if (isPlaying && isInterrupted) setIsPlaying(false);

  const handleOutcome = useEffectEvent((outcome) => {
    if (outcome === 'failed') onError();
    if (outcome !== 'done') return;
    setIsPlaying(false);
    onFinish?.();
  });

  useEffect(() => {
    if (!isPlaying || !uri) return undefined;
    audioPlayer.playAudio(uri).then((outcome) => handleOutcome(outcome));
    return () => {
      audioPlayer.stopAudio();
    };
  }, [audioPlayer, isPlaying, uri]);

  return {
    isPlaying: isPlaying && Boolean(uri),
    isUnavailable: Boolean(recording) && !uri,
    setIsPlaying,
  };
}
