import { Image } from 'expo-image';
import { memo, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../../../context/LocaleContext';
import { useMediaSource } from '../../../hooks/media/useMediaSource';
import { useSlideGestures } from '../../../hooks/player/useSlideGestures';
import { useViewport } from '../../../hooks/player/useViewport';
import { FADE_DURATION_MS } from '../../../theme';
import { computeGeometry } from '../../../utils/player/viewport';
import SlideNotice from './SlideNotice';
import SlideVideo from './SlideVideo';

const BACKDROP_BLUR_RADIUS = 32;

/** One slide: the whole photo, or a video over its poster, above a blurred copy. */
function SlideView({
  slide,
  label,
  frameSize,
  isCurrent,
  zoomRef,
  video,
  followedViewport,
  onViewportChange,
  onSwipe,
}) {
  const { translate } = useLocale();
  const isMotionReduced = useReducedMotion();
  const { onError, isRendition, ...poster } = useMediaSource(slide.mediaItem, 'poster');
  const {
    onError: onThumbnailError,
    isRendition: isThumbnailRendition,
    ...thumbnail
  } = useMediaSource(slide.mediaItem, 'thumbnail');
  const source = slide.previewUri ? { uri: slide.previewUri } : poster;

  const geometry = computeGeometry(slide.mediaSize, frameSize);
  const viewport = useViewport({ isCurrent, followedViewport, onViewportChange });
  const { gesture, transformStyle, toggleZoom } = useSlideGestures({
    viewport,
    geometry,
    isEnabled: isCurrent && !followedViewport,
    onSwipe,
  });
  useImperativeHandle(zoomRef, () => ({ toggleZoom }));

  // The new slide is opaque at once and the previous one fades out above it, so no frame is blank.
  const fadeStyle = {
    opacity: isCurrent ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: isCurrent || isMotionReduced ? 0 : FADE_DURATION_MS,
  };

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, !isCurrent && styles.neighbour, fadeStyle]}
    >
      {source.uri && (
        <Image
          accessibilityLabel=""
          source={thumbnail.uri ? thumbnail : source}
          blurRadius={BACKDROP_BLUR_RADIUS}
          enforceEarlyResizing
          onError={onThumbnailError}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.content, transformStyle]}>
            {source.uri && (
              <Image
                accessibilityLabel=""
                source={source}
                enforceEarlyResizing={!isRendition}
                // iOS holds a placeholder at its full size, so an original is never one.
                placeholder={thumbnail.uri && isThumbnailRendition ? thumbnail : null}
                contentFit="contain"
                placeholderContentFit="contain"
                onError={onError}
                style={styles.photo}
              />
            )}
            {isCurrent && slide.isVideo && video && (
              <SlideVideo key={video.key} mediaItem={slide.mediaItem} playback={video} />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {!source.uri && !slide.isVideo && (
        <SlideNotice icon="image" message={translate('player.photoUnavailable')} />
      )}
    </Animated.View>
  );
}

export default memo(SlideView);

const styles = StyleSheet.create({
  neighbour: { zIndex: 1, pointerEvents: 'none' },
  // The enlargement moves the blur's translucent edge outside the frame.
  backdrop: { opacity: 0.55, transform: [{ scale: 1.4 }] },
  content: { pointerEvents: 'none' },
  // expo-image decodes at the view's size, so the view is twice the frame to stay sharp when zoomed.
  photo: {
    width: '200%',
    height: '200%',
    transformOrigin: 'top left',
    transform: [{ scale: 0.5 }],
  },
});
