import { useMemo } from 'react';
import { StackedButton } from '../../../components';
import { useCallController } from '../../../context/CallContext';
import { useLocale } from '../../../context/LocaleContext';
import { useCallControls } from '../../../hooks/calls/useCallControls';
import { useStory } from '../../../hooks/stories/useStory';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { listPlayableSlides } from '../../../utils/player/slides';
import PlayerLayout from '../../player/PlayerLayout';
import PlayTracker from '../../player/PlayTracker';
import ActiveCall from '../active/ActiveCall';
import CallNotice from '../active/CallNotice';
import HangUpButton from '../active/HangUpButton';
import VideoInsets from './VideoInsets';

function GuidedPlayer({ slides, ...callProps }) {
  const { call, media, guidedState, peer, isCaller } = callProps;
  const { translate } = useLocale();
  const { showSlide, shareViewport } = useCallController();
  const { microphone } = useCallControls(media);
  const slideIndex = Math.min(guidedState.slideIndex, slides.length - 1);
  useAnnouncement(translate('player.position', { number: slideIndex + 1, total: slides.length }));

  const roleProps = isCaller
    ? {
        onStep: (step) => showSlide(slideIndex + step),
        onViewportChange: shareViewport,
        middleButton: (
          <StackedButton {...microphone} label={translate('calls.controls.microphoneShort')} />
        ),
      }
    : { followedViewport: guidedState };

  return (
    <>
      {!isCaller && <PlayTracker storyId={call.storyId} trigger="guided" />}
      <PlayerLayout
        slides={slides}
        slideIndex={slideIndex}
        exitButton={<HangUpButton isCompact />}
        caption={<VideoInsets media={media} peer={peer} isHost={isCaller} />}
        callToAction={<CallNotice {...callProps} />}
        {...roleProps}
      />
    </>
  );
}

/** A story that the caller drives on both devices. It is a video call until the story has loaded. */
export default function GuidedSession(callProps) {
  const { story } = useStory(callProps.call.storyId);
  const slides = useMemo(() => (story ? listPlayableSlides(story) : []), [story]);
  return slides.length > 0 ? (
    <GuidedPlayer slides={slides} {...callProps} />
  ) : (
    <ActiveCall {...callProps} />
  );
}
