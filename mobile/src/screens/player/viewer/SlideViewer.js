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
  const currentSlide = slides[slideIndex];
  const label = translate(currentSlide.isVideo ? 'player.videoLabel' : 'player.photoLabel', {
    number: slideIndex + 1,
    total: slides.length,
  });

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      {slides.slice(Math.max(0, slideIndex - 1), slideIndex + 2).map((slide) => (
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
