import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ScreenBackground } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { MIN_INTENDED_ZOOM } from '../../utils/player/viewport';
import LandscapeControls from './controls/LandscapeControls';
import PlayerButton, { FinishLabelContext } from './controls/PlayerButton';
import PlayerHeader, { SlideProgress } from './controls/PlayerHeader';
import PortraitControls from './controls/PortraitControls';
import SlideViewer from './viewer/SlideViewer';

// Above this scale, three buttons leave the caption too little of a landscape tablet's row.
const MAX_ONE_ROW_TABLET_SCALE = 1.3;

/** Its label has the size of exitLabel, in the other corner. */
function ZoomButton({ isZoomed, exitLabel, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <Button
      variant={isZoomed ? 'primary' : 'tinted'}
      shape="compact"
      icon={isZoomed ? 'contract' : 'search'}
      label={translate('player.zoom')}
      aria-label={translate(isZoomed ? 'player.zoomOut' : 'player.zoomIn')}
      fittedText={exitLabel ?? translate('common.home')}
      isStacked={shouldStack}
      onPress={onPress}
    />
  );
}

/**
 * The player's slides and controls, without narration or timing, so that a guided session can use
 * them too. Render it inside `<PaletteProvider theme="player">`.
 *
 * @param {object} props
 * @param {import('../../utils/player/slides').Slide[]} props.slides
 * @param {number} props.slideIndex
 * @param {(step: 1|-1) => void} [props.onStep] Called by Back, Next and swipes, within bounds.
 * @param {{icon, label}} [props.finishButton] Replaces Next on the last slide, and also calls
 *   onStep(1). A single slide has no counter, Back or Next.
 * @param {(viewport: Viewport) => void} [props.onViewportChange] Called when a slide appears, and on
 *   every frame of a zoom or pan. A slide that was just left can still call its own render's callback.
 * @param {Viewport} [props.followedViewport] Makes this a follower: it interpolates to the value,
 *   ignores gestures, and has no Back, Next or Zoom button.
 * @param {{key?, isPlaying, isInCall?, onEnd?, onFailure?}} [props.video] Without it, a video shows
 *   its poster. With isInCall, it loops without sound.
 * @param {ReactNode} props.exitButton The top left corner.
 * @param {string} [props.exitLabel] The label of exitButton, unless it is Home.
 * @param {ReactNode} [props.middleButton] A PlayerButton between Back and Next.
 * @param {ReactNode} [props.heading] Shown above the caption.
 * @param {ReactNode} [props.caption] A CaptionPanel.
 * @param {ReactNode} [props.callToAction] Shown between the caption and the buttons.
 * @param {ReactNode} [props.children] Drawn above the photo, inside its frame.
 */
export default function PlayerLayout({
  slides,
  slideIndex,
  onStep,
  finishButton,
  onViewportChange,
  followedViewport,
  video,
  exitButton,
  exitLabel,
  middleButton,
  heading,
  caption,
  callToAction,
  children,
}) {
  const { translate } = useLocale();
  const { isLandscape, isTablet, textScale } = useLayout();
  const { isSenior } = useSession();
  const zoomRef = useRef(null);
  const slideKey = slides[slideIndex].key;
  const [zoomedSlideKey, setZoomedSlideKey] = useState(null);
  const isLastSlide = slideIndex === slides.length - 1;
  const showsFinish = isLastSlide && Boolean(finishButton);
  const hasSeveralSlides = slides.length > 1;
  const canStep = (step) => (step < 0 ? slideIndex > 0 : !isLastSlide || showsFinish);

  function handleSwipe(step) {
    if (canStep(step)) onStep(step);
  }

  function handleViewportChange(viewport) {
    setZoomedSlideKey(viewport.zoom >= MIN_INTENDED_ZOOM ? slideKey : null);
    onViewportChange?.(viewport);
  }

  const controlProps = {
    heading,
    caption,
    callToAction,
    middleButton,
    backButton: !followedViewport && hasSeveralSlides && (
      <PlayerButton
        icon="chevron-back"
        label={translate('common.back')}
        isDisabled={!canStep(-1)}
        isRepeatable={!isSenior}
        onPress={() => onStep(-1)}
      />
    ),
    nextButton: !followedViewport && (hasSeveralSlides || showsFinish) && (
      <PlayerButton
        variant="primary"
        icon="chevron-forward"
        label={translate('common.next')}
        isDisabled={!canStep(1)}
        isRepeatable={!isSenior && !showsFinish}
        onPress={() => onStep(1)}
        {...(showsFinish && finishButton)}
      />
    ),
  };

  const hasOneRow = isLandscape && !(isTablet && textScale > MAX_ONE_ROW_TABLET_SCALE);
  const Controls = hasOneRow ? LandscapeControls : PortraitControls;

  // The viewer keeps its position in the tree, so rotating the device does not restart a video.
  return (
    <ScreenBackground>
      <PlayerHeader slideNumber={slideIndex + 1} slideCount={slides.length} exitButton={exitButton}>
        {!followedViewport && (
          <ZoomButton
            isZoomed={zoomedSlideKey === slideKey}
            exitLabel={exitLabel}
            onPress={() => zoomRef.current.toggleZoom()}
          />
        )}
      </PlayerHeader>
      <View style={styles.photoArea}>
        <SlideViewer
          slides={slides}
          slideIndex={slideIndex}
          zoomRef={zoomRef}
          video={video}
          followedViewport={followedViewport}
          onViewportChange={handleViewportChange}
          onSwipe={handleSwipe}
        />
        {children}
      </View>
      {isLandscape && hasSeveralSlides && (
        <SlideProgress slideNumber={slideIndex + 1} slideCount={slides.length} />
      )}
      <FinishLabelContext value={showsFinish ? finishButton.label : ''}>
        <Controls {...controlProps} />
      </FinishLabelContext>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, minHeight: '10%' },
});
