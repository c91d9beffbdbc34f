import { useEffect, useEffectEvent, useRef } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useLocale } from '../../context/LocaleContext';
import { useNarrator } from '../../context/NarratorContext';
import { FOCUS_ANNOUNCEMENT_MS } from '../../utils/narration/narrator';
import { computeResumePosition } from '../../utils/narration/resumePosition';
import { useMediaSource } from '../media/useMediaSource';
import { useIsScreenReaderEnabled } from '../ui/useIsScreenReaderEnabled';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';
import { useIsSuspended } from './useIsSuspended';

/**
 * Reads text aloud once, in the user's language, and stops when the caller unmounts. It pauses in
 * the background and while `activity` is preempted, and then resumes near where it stopped.
 * With a screen reader on, the screen reader speaks text.
 *
 * @param {object} options
 * @param {string|null} [options.text] Without text or a recording, `isFinished` is true at once.
 * @param {object|null} [options.recording] A MediaItem that replaces text unless it fails to play.
 * @param {string|number} [options.replayKey] A new value starts the narration again.
 * @param {string|null} [options.activity] The priority of the caller; null in the active prompt.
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
  const hasScreenReader = useIsScreenReaderEnabled();
  const isSuspended = useIsSuspended(activity);
  const { uri, onError } = useMediaSource(recording, 'display');
  const narrationKey = JSON.stringify([replayKey, recording?.id, text]);
  const [hasEnded, setHasEnded] = useKeyedState(narrationKey, false);
  const [hasDelayElapsed, setHasDelayElapsed] = useKeyedState(narrationKey, false);
  const positionRef = useRef(null);

  const isFinished = hasEnded || (!text && !uri);
  const isSpeaking = !isFinished && !isPaused && !isSuspended && hasScreenReader !== null;
  useActivity('playback', isSpeaking);

  // A recording cannot join the screen reader's queue, and a prompt that takes the focus would cut
  // its own question off, so both start after a delay.
  const isDelayed = hasScreenReader && (Boolean(uri) || activity === null) && !hasDelayElapsed;
  useTimeout(
    () => setHasDelayElapsed(true),
    isDelayed ? FOCUS_ANNOUNCEMENT_MS : null,
    narrationKey,
  );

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
    if (uri) return narrator.startAudio({ uri, durationMs: recording.durationMs, offsetMs }, onEnd);
    const startVoice = hasScreenReader ? narrator.startAnnouncement : narrator.startSpeech;
    return startVoice({ text: unspokenText, language }, onEnd);
  });

  // React runs the next effect's cleanup before this effect, so new content starts at offset 0.
  useEffect(() => {
    positionRef.current = { offsetMs: 0, unspokenText: text };
  }, [narrationKey, text, uri]);

  useEffect(() => {
    if (!isSpeaking || isDelayed) return undefined;
    const startedAtMs = Date.now();
    const cancelNarration = startNarration(positionRef.current);
    return () => {
      cancelNarration();
      positionRef.current = computeResumePosition(positionRef.current, Date.now() - startedAtMs);
    };
  }, [isSpeaking, isDelayed, hasScreenReader, narrationKey, uri]);

  return { isSpeaking, isFinished };
}
