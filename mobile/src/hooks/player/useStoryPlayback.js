import { useState } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { computeMinDisplayMs, computeSlideGapMs } from '../../utils/player/autoplay';
import { findSlideIndex, selectNarration } from '../../utils/player/slides';
import { useNarration } from '../narration/useNarration';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';

/**
 * Runs a story: the current slide, its narration, its video and autoplay. slides is not empty.
 * onFinish is called when the user or autoplay moves past the last slide.
 */
export function useStoryPlayback({
  story,
  slides,
  startIndex,
  startsInAutoplay,
  isSuspended,
  onFinish,
}) {
  // In `manual` mode a slide's narration and video play, but only the user changes the slide.
  const [mode, setMode] = useState(startsInAutoplay ? 'autoplay' : 'manual');
  const [position, setPosition] = useState(() => ({
    key: slides[startIndex].key,
    index: startIndex,
    lastStep: 1,
  }));
  const [replayCount, setReplayCount] = useState(0);

  const slideIndex = findSlideIndex(slides, position);
  const slide = slides[slideIndex];
  const playKey = `${slide.key}:${replayCount}`;
  const [hasVideoEnded, setHasVideoEnded] = useKeyedState(playKey, false);
  const [hasMinDisplayElapsed, setHasMinDisplayElapsed] = useKeyedState(playKey, false);
  const [isZoomed, setIsZoomed] = useKeyedState(slide.key, false);

  const isLastSlide = slideIndex === slides.length - 1;
  const isAlbumMode = story.mode === 'album';
  const isRunning = mode !== 'paused' && !isSuspended;
  const isAutoplaying = mode === 'autoplay' && isRunning;
  const isVideoPending = slide.isVideo && !hasVideoEnded;

  // One voice at a time: a video waits for its caption, and album narration waits for a video.
  const narration = useNarration({
    ...selectNarration(story, slide),
    replayKey: isAlbumMode ? replayCount : playKey,
    activity: 'story',
    isPaused: !isRunning || (isAlbumMode && isVideoPending),
  });
  const isVideoPlaying = isRunning && isVideoPending && (isAlbumMode || narration.isFinished);
  useActivity('playback', isAutoplaying || isVideoPlaying);

  function moveBySteps(step) {
    const index = slideIndex + step;
    if (index >= slides.length) {
      onFinish();
    } else if (index >= 0) {
      setPosition({ key: slides[index].key, index, lastStep: step });
      if (mode === 'paused') setMode('manual');
    }
  }

  function skipFailedVideo() {
    setHasVideoEnded(true);
    // The direction is kept, so that Back can pass a broken video.
    if (slides[slideIndex + position.lastStep]) moveBySteps(position.lastStep);
  }

  /** A narration or video that was paused midway resumes. A finished slide plays again. */
  function startAutoplay() {
    if (narration.isFinished && !isVideoPending) setReplayCount(replayCount + 1);
    setMode('autoplay');
  }

  const minDisplayMs = computeMinDisplayMs(story, slides.length);
  useTimeout(() => setHasMinDisplayElapsed(true), isRunning ? minDisplayMs : null, playKey);

  const awaitsNarration = !narration.isFinished && (!isAlbumMode || isLastSlide);
  const canAdvance = isAutoplaying && hasMinDisplayElapsed && !awaitsNarration && !isVideoPending;
  const gapMs = computeSlideGapMs({ isLastSlide, isZoomed });
  useTimeout(() => moveBySteps(1), canAdvance ? gapMs : null, playKey);

  return {
    slideIndex,
    isRunning,
    isSpeaking: narration.isSpeaking,
    canPause:
      mode === 'autoplay' || (mode === 'manual' && (isVideoPending || !narration.isFinished)),
    video: {
      key: playKey,
      isPlaying: isVideoPlaying,
      onEnd: () => setHasVideoEnded(true),
      onFailure: skipFailedVideo,
    },
    moveBySteps,
    setIsZoomed,
    startAutoplay,
    pausePlayback: () => setMode('paused'),
  };
}
