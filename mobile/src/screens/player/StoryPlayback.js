import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsSuspended } from '../../hooks/narration/useIsSuspended';
import { usePlayerMetrics } from '../../hooks/player/usePlayerMetrics';
import { useStoryPlayback } from '../../hooks/player/useStoryPlayback';
import { useStoryAuthor } from '../../hooks/stories/useStoryAuthor';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import { estimateNarrationMs } from '../../utils/narration/speechDuration';
import { selectNarration } from '../../utils/player/slides';
import { MIN_INTENDED_ZOOM } from '../../utils/player/viewport';
import CaptionPanel from './controls/CaptionPanel';
import PlayerButton from './controls/PlayerButton';
import StoryHeading from './controls/StoryHeading';
import ToolButton from './controls/ToolButton';
import PlayerLayout from './PlayerLayout';
import PlayTracker from './PlayTracker';

/**
 * Returns the button that leaves the last slide. A single slide has one only with hasAnswerPage.
 */
function selectFinishButton({ hasAnswerPage, isSingleSlide }) {
  if (isSingleSlide) return hasAnswerPage && { icon: 'heart', labelKey: 'player.answer' };
  return hasAnswerPage
    ? { icon: 'chevron-forward', labelKey: 'common.next' }
    : { icon: 'checkmark', labelKey: 'player.finish' };
}

/**
 * Plays the non-empty slides of story from startIndex, and logs the play if it has a trigger.
 * The optional onLeave receives the index of the current slide when this component unmounts.
 */
export default function StoryPlayback({
  story,
  slides,
  startIndex,
  trigger,
  startsInAutoplay,
  hasAnswerPage,
  exitButton,
  onFinish,
  onLeave,
}) {
  const { translate } = useLocale();
  const { isNarrow } = usePlayerMetrics();
  const author = useStoryAuthor(story);
  const isFocused = useIsFocused();
  const isSuspended = useIsSuspended('story') || !isFocused;
  const playback = useStoryPlayback({
    story,
    slides,
    startIndex,
    startsInAutoplay,
    isSuspended,
    onFinish,
  });
  const { slideIndex, isRunning, isSpeaking, canPause } = playback;
  const { text, recording } = selectNarration(story, slides[slideIndex]);
  const isSingleSlide = slides.length === 1;
  const finishButton = selectFinishButton({ hasAnswerPage, isSingleSlide });
  const hasHeading = slideIndex === 0;
  const position = translate('player.position', { number: slideIndex + 1, total: slides.length });

  useKeepAwake('story-player', isRunning);
  useAnnouncement(text || recording || isSingleSlide ? null : position);
  const handleLeave = useEffectEvent(() => onLeave?.(slideIndex));
  useEffect(() => () => handleLeave(), []);

  // In a narrow window the play button is a ToolButton, so that Back and Next have the width for
  // large labels.
  const isPlayTool = isNarrow && !isSingleSlide;
  const PlayButton = isPlayTool ? ToolButton : PlayerButton;
  const playButton = (
    <PlayButton
      icon={canPause ? 'pause' : 'play'}
      label={translate(canPause ? 'player.pause' : 'player.play')}
      onPress={canPause ? playback.pausePlayback : playback.startAutoplay}
    />
  );

  return (
    <>
      {trigger && (
        <PlayTracker
          storyId={story.id}
          trigger={trigger}
          isRunning={isRunning}
          isLastSlide={slideIndex === slides.length - 1}
        />
      )}
      <PlayerLayout
        slides={slides}
        slideIndex={slideIndex}
        finishButton={
          finishButton && { icon: finishButton.icon, label: translate(finishButton.labelKey) }
        }
        onStep={playback.moveBySteps}
        onViewportChange={({ zoom }) => playback.setIsZoomed(zoom >= MIN_INTENDED_ZOOM)}
        video={playback.video}
        exitButton={exitButton}
        middleButton={!isPlayTool && playButton}
        heading={hasHeading && <StoryHeading story={story} caption={text} />}
        caption={
          <CaptionPanel
            author={author}
            isAuthorNamed={hasHeading}
            text={text}
            narrationMs={isSpeaking ? estimateNarrationMs({ text, recording }) : null}
            tools={isPlayTool && playButton}
          />
        }
      />
    </>
  );
}
