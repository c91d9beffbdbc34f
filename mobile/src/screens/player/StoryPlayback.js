import { useIsFocused } from '@react-navigation/native';
import { useActivity } from '../../context/ActivityContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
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
import ReactionButton from './controls/ReactionButton';
import ToolButton from './controls/ToolButton';
import PlayerLayout from './PlayerLayout';
import PlayTracker from './PlayTracker';

/** Plays the non-empty slides of story. Without a trigger it is a preview, which is not logged. */
export default function StoryPlayback({
  story,
  slides,
  trigger,
  startsInAutoplay,
  exitButton,
  onFinish,
}) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isNarrow } = usePlayerMetrics();
  const author = useStoryAuthor(story);
  const isFocused = useIsFocused();
  const isSuspended = useIsSuspended('story') || !isFocused;
  const playback = useStoryPlayback({ story, slides, startsInAutoplay, isSuspended, onFinish });
  const { slideIndex, isLastSlide, isRunning, isSpeaking, canPause } = playback;
  const { text, recording } = selectNarration(story, slides[slideIndex]);
  const hasNarration = Boolean(text || recording);
  const position = translate('player.position', { number: slideIndex + 1, total: slides.length });

  useActivity('story', isFocused);
  useKeepAwake('story-player', isRunning);
  useAnnouncement(hasNarration ? null : position);

  const narrationButton = hasNarration && (
    <ToolButton
      icon={isSpeaking ? 'volume-high' : 'volume-medium-outline'}
      label={translate(isSpeaking ? 'player.stop' : 'player.listen')}
      aria-label={translate(isSpeaking ? 'player.pauseNarration' : 'player.replayNarration')}
      onPress={isSpeaking ? playback.pausePlayback : playback.replaySlide}
    />
  );
  // In a narrow window it joins the tools, so that Back and Next have the width for large labels.
  const PlayButton = isNarrow ? ToolButton : PlayerButton;
  const playButton = (
    <PlayButton
      icon={canPause ? 'pause' : 'play'}
      label={translate(canPause ? 'player.pause' : 'player.play')}
      onPress={canPause ? playback.pausePlayback : playback.startAutoplay}
    />
  );
  const canReact = Boolean(trigger) && isSenior && isLastSlide;
  const reactionButton = canReact && <ReactionButton storyId={story.id} />;
  const caption = (
    <CaptionPanel
      author={author}
      text={text}
      narrationMs={isSpeaking ? estimateNarrationMs({ text, recording }) : null}
      tools={
        isNarrow ? (
          <>
            {playButton}
            {narrationButton}
          </>
        ) : (
          narrationButton
        )
      }
      callToAction={reactionButton}
    />
  );

  return (
    <>
      {trigger && <PlayTracker storyId={story.id} trigger={trigger} isRunning={isRunning} />}
      <PlayerLayout
        slides={slides}
        slideIndex={slideIndex}
        canFinish
        onStep={playback.moveBySteps}
        onViewportChange={({ zoom }) => playback.setIsZoomed(zoom >= MIN_INTENDED_ZOOM)}
        video={playback.video}
        exitButton={exitButton}
        middleButton={!isNarrow && playButton}
        caption={caption}
        sideButton={reactionButton}
      />
    </>
  );
}
