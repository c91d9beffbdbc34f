import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useCallController } from '../../../context/CallContext';
import { PaneLayoutProvider, useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useCallControls } from '../../../hooks/calls/useCallControls';
import { useStory } from '../../../hooks/stories/useStory';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { listPlayableSlides } from '../../../utils/player/slides';
import PlayerButton from '../../player/controls/PlayerButton';
import PlayerLayout from '../../player/PlayerLayout';
import PlayTracker from '../../player/PlayTracker';
import ActiveCall from '../active/ActiveCall';
import CallNotice from '../active/CallNotice';
import HangUpButton from '../active/HangUpButton';
import GuidedCaption from './GuidedCaption';
import VideoInsets from './VideoInsets';
import VideoPanel from './VideoPanel';

// On iOS, expo-video sets the `playback` audio category even for a muted player, which takes the
// microphone from the call. A video slide there shows its poster.
const VIDEO_PLAYBACK = Platform.OS === 'ios' ? null : { isPlaying: true, isInCall: true };
// The notice takes its space from the photo, which is smaller for the host.
const MAX_NOTICE_SCALES = { host: 1.3, follower: 1.6 };
const VIDEO_PANEL_WIDTH_RATIO = 0.35;

function StoryPane({ story, slides, slideIndex, insets, notice, media, guidedState, isCaller }) {
  const { translate } = useLocale();
  const { isLandscape, shouldStack } = useLayout();
  const { showSlide, shareViewport } = useCallController();
  const { microphone } = useCallControls(media);
  const roleProps = isCaller
    ? {
        onStep: (step) => showSlide(slideIndex + step),
        onViewportChange: (viewport) => shareViewport(guidedState.slideIndex, viewport),
        middleButton: (
          <PlayerButton {...microphone} label={translate('calls.controls.microphoneShort')} />
        ),
      }
    : { followedViewport: guidedState };

  return (
    <PlayerLayout
      slides={slides}
      slideIndex={slideIndex}
      exitButton={<HangUpButton isCompact isStacked={isCaller && shouldStack} />}
      exitLabel={translate('calls.hangUp')}
      video={VIDEO_PLAYBACK}
      caption={
        <GuidedCaption story={story} slide={slides[slideIndex]} insets={insets} notice={notice} />
      }
      callToAction={isLandscape && notice}
      {...roleProps}
    >
      {isLandscape && insets}
    </PlayerLayout>
  );
}

function GuidedPlayer({ story, slides, ...callProps }) {
  const { call, media, guidedState, peer, isCaller } = callProps;
  const { translate } = useLocale();
  const { width, isLandscape, isTablet } = useLayout();
  const slideIndex = Math.min(guidedState.slideIndex, slides.length - 1);
  useAnnouncement(translate('player.position', { number: slideIndex + 1, total: slides.length }));

  // On a phone, the host's buttons need the whole width.
  const hasPanel = isLandscape && (isTablet || !isCaller);
  const panelWidth = hasPanel ? Math.round(width * VIDEO_PANEL_WIDTH_RATIO) : 0;
  const notice = (
    <CallNotice
      {...callProps}
      isVideoUnplayable={slides[slideIndex].isVideo && !VIDEO_PLAYBACK}
      maxScale={MAX_NOTICE_SCALES[isCaller ? 'host' : 'follower']}
    />
  );

  return (
    <View style={styles.row}>
      {!isCaller && (
        <PlayTracker
          storyId={call.storyId}
          trigger="guided"
          isLastSlide={slideIndex === slides.length - 1}
        />
      )}
      <PaneLayoutProvider width={width - panelWidth} isLandscape={isLandscape && !isTablet}>
        <StoryPane
          {...callProps}
          story={story}
          slides={slides}
          slideIndex={slideIndex}
          insets={!hasPanel && <VideoInsets media={media} peer={peer} isHost={isCaller} />}
          notice={!(hasPanel && isTablet) && notice}
        />
      </PaneLayoutProvider>
      {hasPanel && (
        <VideoPanel media={media} peer={peer} width={panelWidth} notice={isTablet && notice} />
      )}
    </View>
  );
}

/** A story that the caller drives on both devices. It is a video call until the story has loaded. */
export default function GuidedSession(callProps) {
  const { story } = useStory(callProps.call.storyId);
  const slides = useMemo(() => (story ? listPlayableSlides(story) : []), [story]);
  return slides.length > 0 ? (
    <GuidedPlayer story={story} slides={slides} {...callProps} />
  ) : (
    <ActiveCall {...callProps} />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});
