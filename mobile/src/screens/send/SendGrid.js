import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, ScreenGrid, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useRecentSlides } from '../../hooks/send/useRecentSlides';
import { radius, spacing } from '../../theme';
import SelectableMediaTile from '../shared/SelectableMediaTile';
import VideoFrame from '../shared/VideoFrame';
import GalleryNotice from './GalleryNotice';

const MIN_TILE_SIZES = { phone: 92, tablet: 150 };
const PLACEHOLDER_TILES = Array.from({ length: 10 }, (_, index) => ({
  key: `placeholder:${index}`,
  type: 'placeholder',
}));

/** Lists the slides that the gallery's loaded pages lack, then those pages. */
function listSlides({ importedSlides, selectedSlides, recentSlides }) {
  const recentKeys = new Set(recentSlides.map(({ key }) => key));
  const olderSlides = selectedSlides.filter(
    ({ key, isImported }) => !isImported && !recentKeys.has(key),
  );
  return [...importedSlides, ...olderSlides, ...recentSlides];
}

function SlideTile(tileProps) {
  const { mediaItem } = tileProps.slide;
  const picture = mediaItem?.kind === 'video' && <VideoFrame video={mediaItem} />;
  return <SelectableMediaTile picture={picture} {...tileProps} />;
}

const MemoizedSlideTile = memo(SlideTile);

/** The camera, the system picker and the gallery, newest first. isBusy ignores every touch. */
function SendGrid({
  selectedSlides,
  importedSlides,
  asksPermission,
  hasSaveFailed,
  isBusy,
  onToggle,
  onOpenCamera,
  onOpenPicker,
}) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const palette = usePalette();
  const gallery = useRecentSlides({ asksOnMount: asksPermission });
  const recentSlides = gallery.slides;
  const slideTiles = useMemo(
    () =>
      listSlides({ importedSlides, selectedSlides, recentSlides }).map((slide, slideIndex) => ({
        key: slide.key,
        type: 'slide',
        slide,
        slideIndex,
      })),
    [importedSlides, selectedSlides, recentSlides],
  );
  const tiles = [
    { key: 'camera', type: 'action', icon: 'camera', onPress: onOpenCamera },
    { key: 'allPhotos', type: 'action', icon: 'albums', onPress: onOpenPicker },
    ...slideTiles,
    ...(gallery.isLoading ? PLACEHOLDER_TILES : []),
  ];

  // Both actions are fitted to the longer label as one word, so they match and stay on one line.
  const [fittedText] = ['send.camera', 'send.allPhotos']
    .map((key) => translate(key).replaceAll(' ', '\u00A0'))
    .sort((first, second) => second.length - first.length);

  function renderTile({ item: tile, columnWidth: size }) {
    const tileStyle = [styles.tile, { height: size }];
    if (tile.type === 'placeholder') {
      return <View style={[tileStyle, { backgroundColor: palette.placeholderBackground }]} />;
    }
    if (tile.type === 'action') {
      return (
        <View style={tileStyle}>
          <StackedButton
            shape="tile"
            variant="surface"
            icon={tile.icon}
            label={translate(`send.${tile.key}`)}
            fittedText={fittedText}
            isDisabled={isBusy}
            onPress={tile.onPress}
          />
        </View>
      );
    }
    return (
      <MemoizedSlideTile
        slide={tile.slide}
        index={tile.slideIndex}
        selectionIndex={selectedSlides.findIndex(({ key }) => key === tile.key)}
        size={size}
        onToggle={onToggle}
      />
    );
  }

  return (
    <View style={[styles.grid, isBusy && styles.busy]}>
      {hasSaveFailed && <Banner message={translate('stories.drafts.notStored')} maxScale={1.2} />}
      <ScreenGrid
        data={tiles}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        minColumnWidth={isTablet ? MIN_TILE_SIZES.tablet : MIN_TILE_SIZES.phone}
        gap={spacing.xs}
        keyboardDismissMode="on-drag"
        renderItem={renderTile}
        onEndReached={gallery.loadNextPage}
        ListFooterComponent={<GalleryNotice gallery={gallery} />}
      />
    </View>
  );
}

// A keystroke re-renders the screen, and must not reach the tiles.
export default memo(SendGrid);

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.sm },
  busy: { pointerEvents: 'none' },
  tile: { borderRadius: radius.input },
});
