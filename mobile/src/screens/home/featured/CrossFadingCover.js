import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverPhoto, FadeInView } from '../../../components';

const CROSS_FADE_DURATION_MS = 900;

/** A CoverPhoto that fades in over the previous one when mediaItem changes. */
export default function CrossFadingCover({ mediaItem, rendition, style }) {
  const [layers, setLayers] = useState([{ key: 0, mediaItem }]);
  const topLayer = layers.at(-1);
  if (topLayer.mediaItem?.id !== mediaItem?.id) {
    setLayers([topLayer, { key: topLayer.key + 1, mediaItem, durationMs: CROSS_FADE_DURATION_MS }]);
  }

  return (
    <View style={style}>
      {layers.map((layer) => (
        <FadeInView key={layer.key} durationMs={layer.durationMs} style={StyleSheet.absoluteFill}>
          <CoverPhoto
            mediaItem={layer === topLayer ? mediaItem : layer.mediaItem}
            rendition={rendition}
            style={StyleSheet.absoluteFill}
          />
        </FadeInView>
      ))}
    </View>
  );
}
