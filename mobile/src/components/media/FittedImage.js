import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { selectContentFit } from '../../utils/imageFit';

// Faces are usually in the upper part of a photo, so most of the crop comes off the bottom.
const CROP_POSITION = { top: '15%', left: '50%' };
const BLUR_RADIUS = 28;

/**
 * Fills the frame that style defines with the image at uri: cropped towards the top, or whole over
 * a blurred copy when cropping would lose over 40%. contentFit forces `cover` or `contain`.
 * Without a label the image is decorative. children are drawn above it.
 */
export default function FittedImage({
  uri,
  cacheKey,
  isRendition = false,
  imageSize,
  contentFit,
  placeholderColor,
  label = '',
  recyclingKey = uri,
  onLoad,
  onError,
  style,
  children,
}) {
  const palette = usePalette();
  const [frameSize, handleLayout] = useMeasuredSize();
  const [loadedSize, setLoadedSize] = useState(null);
  const hasKnownSize = Boolean(imageSize?.width);
  const fit = contentFit ?? selectContentFit(hasKnownSize ? imageSize : loadedSize, frameSize);
  const backgroundColor = placeholderColor ?? palette.placeholderBackground;
  // Without enforceEarlyResizing, iOS decodes an original at full size, about 100 MB. The option
  // scales the image to fit its frame, which blurs a crop, so it is off for a rendition.
  const imageProps = {
    source: { uri, cacheKey },
    recyclingKey,
    enforceEarlyResizing: !isRendition,
  };

  function handleLoad({ source }) {
    if (!hasKnownSize) setLoadedSize(source);
    onLoad?.();
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, { backgroundColor }, style]}>
      {uri && fit === 'contain' && (
        <Image
          {...imageProps}
          accessibilityLabel=""
          blurRadius={BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      {uri && (
        <Image
          {...imageProps}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={fit}
          contentPosition={fit === 'cover' ? CROP_POSITION : 'center'}
          onLoad={handleLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The enlargement moves the blur's translucent edge outside the frame.
  backdrop: { opacity: 0.85, transform: [{ scale: 1.3 }] },
});
