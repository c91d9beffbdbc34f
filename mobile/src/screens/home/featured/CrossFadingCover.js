import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInView } from '../../../components';
import { usePalette } from '../../../context/PaletteContext';
import CoverPhoto from '../../shared/CoverPhoto';

const CROSS_FADE_DURATION_MS = 900;

/** With isLarge, the thumbnail shows until the full-size rendition has loaded over it. */
const ProgressiveCover = memo(function ProgressiveCover({ mediaItem, isLarge }) {
  const palette = usePalette();
  const photoProps = { mediaItem, style: StyleSheet.absoluteFill };
  return (
    <CoverPhoto {...photoProps}>
      {isLarge && (
        <CoverPhoto rendition="poster" placeholderColor={palette.transparent} {...photoProps} />
      )}
    </CoverPhoto>
  );
});

/** A cover that fades in over the previous one when mediaItem changes. */
export default function CrossFadingCover({ mediaItem, isLarge, style }) {
  const [layers, setLayers] = useState([{ key: 0, mediaItem }]);
  const topLayer = layers.at(-1);
  if (topLayer.mediaItem?.id !== mediaItem?.id) {
    setLayers([topLayer, { key: topLayer.key + 1, mediaItem, durationMs: CROSS_FADE_DURATION_MS }]);
  }

  return (
    <View style={style}>
      {layers.map((layer) => (
        <FadeInView key={layer.key} durationMs={layer.durationMs} style={StyleSheet.absoluteFill}>
          <ProgressiveCover
            mediaItem={layer === topLayer ? mediaItem : layer.mediaItem}
            isLarge={isLarge}
          />
        </FadeInView>
      ))}
    </View>
  );
}
