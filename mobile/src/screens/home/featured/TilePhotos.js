import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInView } from '../../../components';
import { usePalette } from '../../../context/PaletteContext';
import { usePhotoPage } from '../../../hooks/home/usePhotoPage';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius } from '../../../theme';
import { computeSlotSize } from '../../../utils/home/photoSlots';
import CoverPhoto from '../../shared/CoverPhoto';

const CROSS_FADE_DURATION_MS = 900;
const PAIR_GAP = 4;
const INSET = 6;
// A 480 px thumbnail is sharp up to this width on a 3× screen.
const MAX_THUMBNAIL_WIDTH = 160;

/** A photo that cannot fill its cell has a margin on every side and rounded corners. */
function getSlotStyle(mediaItem, cellSize) {
  const { width, height } = computeSlotSize(mediaItem, cellSize);
  if (width === cellSize.width && height === cellSize.height) return cellSize;
  const insetSize = { width: cellSize.width - 2 * INSET, height: cellSize.height - 2 * INSET };
  return { ...computeSlotSize(mediaItem, insetSize), borderRadius: radius.input };
}

/** In a large slot, the thumbnail shows until the full-size rendition has loaded over it. */
function SlotPhoto({ mediaItem, cellSize }) {
  const palette = usePalette();
  const photoProps = { mediaItem, contentFit: 'cover' };
  return (
    <View style={styles.cell}>
      <CoverPhoto {...photoProps} style={getSlotStyle(mediaItem, cellSize)}>
        {cellSize.width > MAX_THUMBNAIL_WIDTH && (
          <CoverPhoto
            {...photoProps}
            rendition="poster"
            placeholderColor={palette.transparent}
            style={StyleSheet.absoluteFill}
          />
        )}
      </CoverPhoto>
    </View>
  );
}

const PhotoPage = memo(function PhotoPage({ page: { photos, direction }, frameSize }) {
  const backgroundColor = usePalette().cardBackground;
  const axis = direction === 'row' ? 'width' : 'height';
  const cellLength = (frameSize[axis] + PAIR_GAP) / photos.length - PAIR_GAP;
  return (
    <View style={[styles.page, { flexDirection: direction, backgroundColor }]}>
      {photos.map((photo, index) => (
        <SlotPhoto key={index} mediaItem={photo} cellSize={{ ...frameSize, [axis]: cellLength }} />
      ))}
    </View>
  );
});

/** Fills the frame that style defines, and fades through photos, which belong to storyId. */
export default function TilePhotos({ storyId, photos, style, children }) {
  const [frameSize, handleLayout] = useMeasuredSize();
  const page = usePhotoPage(storyId, photos, frameSize);
  const pageId = page.photos.map((photo) => photo?.id).join();
  const [layers, setLayers] = useState([{ key: 0, pageId, page }]);
  const topLayer = layers.at(-1);
  if (topLayer.pageId !== pageId) {
    const durationMs = CROSS_FADE_DURATION_MS;
    setLayers([topLayer, { key: topLayer.key + 1, pageId, page, durationMs }]);
  }

  return (
    <View onLayout={handleLayout} style={style}>
      {layers.map((layer) => (
        <FadeInView key={layer.key} durationMs={layer.durationMs} style={StyleSheet.absoluteFill}>
          <PhotoPage page={layer === topLayer ? page : layer.page} frameSize={frameSize} />
        </FadeInView>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: PAIR_GAP },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
