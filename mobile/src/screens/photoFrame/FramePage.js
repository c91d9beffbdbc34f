import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { PAGE_FADE_DURATION_MS } from '../../hooks/photoFrame/useFramePages';
import { spacing } from '../../theme';
import CoverPhoto from '../shared/CoverPhoto';
import FrameBand from './FrameBand';

/**
 * The whole photos of page above their band. It is transparent until they have loaded, so that no
 * frame is blank. Only the page that isExposed reaches a screen reader.
 */
export default function FramePage({ page, isExposed, onPhotoLoad }) {
  const palette = usePalette();
  const { isLandscape } = useLayout();
  const isMotionReduced = useReducedMotion();
  // A loaded pair no longer fits once the device has been turned upright.
  const photos = isLandscape || !page.isLoaded ? page.photos : page.photos.slice(0, 1);
  const pageStyle = {
    backgroundColor: palette.screenBackground,
    opacity: page.isLoaded ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: isMotionReduced ? 0 : PAGE_FADE_DURATION_MS,
  };

  return (
    <Animated.View aria-hidden={!isExposed} style={[StyleSheet.absoluteFill, pageStyle]}>
      <View style={styles.photos}>
        {photos.map(({ mediaItem }) => (
          <CoverPhoto
            key={mediaItem.id}
            mediaItem={mediaItem}
            rendition="display"
            contentFit="contain"
            placeholderColor={palette.screenBackground}
            onLoad={() => onPhotoLoad(mediaItem.id)}
            style={styles.photo}
          />
        ))}
      </View>
      <FrameBand photos={photos} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photos: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  photo: { flex: 1 },
});
