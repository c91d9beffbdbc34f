import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/LocaleContext';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import SlideView from './SlideView';

/** Returns the indexes to mount. New neighbours wait for a later render than slideIndex. */
function useMountedIndexes(slideIndex) {
  const deferredIndex = useDeferredValue(slideIndex, null);
  const indexes =
    deferredIndex === null ? [] : [deferredIndex - 1, deferredIndex, deferredIndex + 1];
  return indexes.includes(slideIndex) ? indexes : [slideIndex];
}

/**
 * Shows slides[slideIndex]. Only its two neighbours are also mounted, invisibly, so that their
 * images are decoded before they are needed. PlayerLayout documents currentSlideProps, which the
 * neighbours do not receive, so that they do not re-render with the player.
 */
export default function SlideViewer({ slides, slideIndex, ...currentSlideProps }) {
  const { translate } = useLocale();
  const [frameSize, handleLayout] = useMeasuredSize();
  const mountedIndexes = useMountedIndexes(slideIndex).filter((index) => index in slides);

  function renderSlide(index) {
    const slide = slides[index];
    const isCurrent = index === slideIndex;
    const labelKey = slide.isVideo ? 'player.videoLabel' : 'player.photoLabel';
    return (
      <SlideView
        key={slide.key}
        slide={slide}
        label={translate(labelKey, { number: index + 1, total: slides.length })}
        frameSize={frameSize}
        isCurrent={isCurrent}
        {...(isCurrent && currentSlideProps)}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      {mountedIndexes.map(renderSlide)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
