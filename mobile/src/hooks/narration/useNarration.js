import { useEffect, useEffectEvent, useRef } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useLocale } from '../../context/LocaleContext';
import { useNarrator } from '../../context/NarratorContext';
import { computeResumePosition } from '../../utils/narration/resumePosition';
import { usePlaybackSource } from '../media/usePlaybackSource';
import { useKeyedState } from '../ui/useKeyedState';
import { useIsSuspended } from './useIsSuspended';

/**
 * Reads text aloud once, in the user's language, and stops when the caller unmounts. It pauses in
 * the background and while `activity` is preempted, and then resumes near where it stopped.
 *
 * @param {object} options
 * @param {string|null} [options.text] Without text or a recording, `isFinished` is true at once.
 * @param {object|null} [options.recording] A MediaItem that replaces text unless it fails to play.
 * @param {string|number} [options.replayKey] A new value starts the narration again.
 * @param {import('../../context/ActivityContext').ActivityName} [options.activity]
 * @param {boolean} [options.isPaused]
 * @param {() => void} [options.onFinish] Also called after an engine failure or a timeout.
 * @returns {{isSpeaking: boolean, isFinished: boolean}}
 */
export function useNarration({
  text,
  recording,
  replayKey,
  activity = 'prompt',
  isPaused = false,
  onFinish,
}) {
  const narrator = useNarrator();
  const { language } = useLocale();
  const isSuspended = useIsSuspended(activity);
  const { uri, onError } = usePlaybackSource(recording);
  const narrationKey = JSON.stringify([replayKey, recording?.id, text]);
  const [hasEnded, setHasEnded] = useKeyedState(narrationKey, false);
  const positionRef = useRef(null);

  const isFinished = hasEnded || (!text && !uri);
  const isSpeaking = !isFinished && !isPaused && !isSuspended;
  useActivity('playback', isSpeaking);

  const handleEnd = useEffectEvent((outcome) => {
    if (uri && outcome === 'failed') {
      onError();
    } else {
      setHasEnded(true);
      onFinish?.();
    }
  });

  const startNarration = useEffectEvent(({ offsetMs, unspokenText }) => {
    const onEnd = (outcome) => handleEnd(outcome);
    return uri
      ? narrator.startAudio({ uri, durationMs: recording.durationMs, offsetMs }, onEnd)
      : narrator.startSpeech({ text: unspokenText, language }, onEnd);
  });

  // React runs the next effect's cleanup before this effect, so new content starts at offset 0.
  useEffect(() => {
    positionRef.current = { offsetMs: 0, unspokenText: text };
  }, [narrationKey, text, uri]);

  useEffect(() => {
    if (!isSpeaking) return undefined;
    const startedAtMs = Date.now();
    const cancelNarration = startNarration(positionRef.current);
    return () => {
      cancelNarration();
      positionRef.current = computeResumePosition(positionRef.current, Date.now() - startedAtMs);
    };
  }, [isSpeaking, narrationKey, uri]);

  return { isSpeaking, isFinished };
}
