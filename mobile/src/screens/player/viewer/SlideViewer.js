import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/LocaleContext';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import SlideView from './SlideView';

/**
 * Shows slides[slideIndex]. Only its two neighbours are also mounted, invisibly, so that their
 * images are decoded before they are needed. PlayerLayout documents the remaining props.
 */
export default function SlideViewer({ slides, slideIndex, zoomRef, ...slideProps }) {
  const { translate } = useLocale();
  const [frameSize, handleLayout] = useMeasuredSize();
  // After one step the new slide is already mounted, so its next neighbour waits for a later render.
  const deferredIndex = useDeferredValue(slideIndex);
  const centerIndex = Math.abs(slideIndex - deferredIndex) <= 1 ? deferredIndex : slideIndex;
  const currentSlide = slides[slideIndex];
  const label = translate(currentSlide.isVideo ? 'player.videoLabel' : 'player.photoLabel', {
    number: slideIndex + 1,
    total: slides.length,
  });

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      {slides.slice(Math.max(0, centerIndex - 1), centerIndex + 2).map((slide) => (
        <SlideView
          key={slide.key}
          slide={slide}
          label={label}
          frameSize={frameSize}
          isCurrent={slide === currentSlide}
          zoomRef={slide === currentSlide ? zoomRef : null}
          {...slideProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
