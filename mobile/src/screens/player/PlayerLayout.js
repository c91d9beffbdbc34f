import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ScreenBackground } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { MIN_INTENDED_ZOOM } from '../../utils/player/viewport';
import LandscapeControls from './controls/LandscapeControls';
import PlayerButton from './controls/PlayerButton';
import PlayerHeader from './controls/PlayerHeader';
import PortraitControls from './controls/PortraitControls';
import SlideViewer from './viewer/SlideViewer';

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
 * @param {boolean} [props.canFinish] Also allows onStep(1) on the last slide, as "Finish".
 * @param {(viewport: Viewport) => void} [props.onViewportChange] Called when a slide appears, and on
 *   every frame of a zoom or pan. A slide that was just left can still call its own render's callback.
 * @param {Viewport} [props.followedViewport] Makes this a follower: it interpolates to the value,
 *   ignores gestures, and has no Back, Next or Zoom button.
 * @param {{key?, isPlaying, isInCall?, onEnd?, onFailure?}} [props.video] Without it, a video shows
 *   its poster. With isInCall, it loops without sound.
 * @param {ReactNode} props.exitButton The top left corner.
 * @param {string} [props.exitLabel] The label of exitButton, unless it is Home.
 * @param {ReactNode} [props.middleButton] A PlayerButton between Back and Next.
 * @param {ReactNode} [props.caption] A CaptionPanel.
 * @param {ReactNode} [props.callToAction] Shown between the caption and the buttons.
 * @param {ReactNode} [props.sideButton] A StackedButton above Back, in landscape only.
 * @param {ReactNode} [props.children] Drawn above the photo, inside its frame.
 */
export default function PlayerLayout({
  slides,
  slideIndex,
  onStep,
  canFinish = false,
  onViewportChange,
  followedViewport,
  video,
  exitButton,
  exitLabel,
  middleButton,
  caption,
  callToAction,
  sideButton,
  children,
}) {
  const { translate } = useLocale();
  const { isLandscape } = useLayout();
  const { isSenior } = useSession();
  const zoomRef = useRef(null);
  const slideKey = slides[slideIndex].key;
  const [zoomedSlideKey, setZoomedSlideKey] = useState(null);
  const [photoInset, setPhotoInset] = useState(0);
  const isLastSlide = slideIndex === slides.length - 1;
  const showsFinish = isLastSlide && canFinish;
  const canStep = (step) => (step < 0 ? slideIndex > 0 : !isLastSlide || canFinish);

  function handleSwipe(step) {
    if (canStep(step)) onStep(step);
  }

  function handleViewportChange(viewport) {
    setZoomedSlideKey(viewport.zoom >= MIN_INTENDED_ZOOM ? slideKey : null);
    onViewportChange?.(viewport);
  }

  const controlProps = {
    caption,
    callToAction,
    middleButton,
    backButton: !followedViewport && (
      <PlayerButton
        icon="chevron-back"
        label={translate('common.back')}
        isDisabled={!canStep(-1)}
        isRepeatable={!isSenior}
        onPress={() => onStep(-1)}
      />
    ),
    nextButton: !followedViewport && (
      <PlayerButton
        variant="primary"
        icon={showsFinish ? 'checkmark' : 'chevron-forward'}
        label={translate(showsFinish ? 'player.finish' : 'common.next')}
        isDisabled={!canStep(1)}
        isRepeatable={!isSenior && !showsFinish}
        onPress={() => onStep(1)}
      />
    ),
  };

  // The viewer keeps its position in the tree, so rotating the device does not restart a video.
  return (
    <ScreenBackground style={styles.screen}>
      <PlayerHeader slideNumber={slideIndex + 1} slideCount={slides.length} exitButton={exitButton}>
        {!followedViewport && (
          <ZoomButton
            isZoomed={zoomedSlideKey === slideKey}
            exitLabel={exitLabel}
            onPress={() => zoomRef.current.toggleZoom()}
          />
        )}
      </PlayerHeader>
      <View
        style={isLandscape ? [StyleSheet.absoluteFill, { bottom: photoInset }] : styles.photoArea}
      >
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
      {isLandscape ? (
        <LandscapeControls
          {...controlProps}
          sideButton={sideButton}
          onPhotoInsetChange={setPhotoInset}
        />
      ) : (
        <PortraitControls {...controlProps} />
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'flex-end' },
  photoArea: { flexGrow: 1, flexBasis: '20%' },
});
