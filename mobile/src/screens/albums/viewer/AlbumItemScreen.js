import { useEffect, useMemo, useState } from 'react';
import { EmptyState, HomeButton, ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { PaletteProvider } from '../../../context/PaletteContext';
import { useAlbumMedia } from '../../../hooks/albums/useAlbumMedia';
import { findSlideIndex } from '../../../utils/player/slides';
import ItemViewer from './ItemViewer';

function buildSlide(mediaItem) {
  const { id, kind, width, height } = mediaItem;
  return { key: id, mediaItem, mediaSize: { width, height }, isVideo: kind === 'video' };
}

/** Route params: `{albumId, mediaItemId}`. */
export default function AlbumItemScreen({ navigation, route }) {
  const { albumId, mediaItemId } = route.params;
  const { translate } = useLocale();
  const { items, loadNextPage, nextPageError, removeMediaItem } = useAlbumMedia(albumId);
  const slides = useMemo(() => items.map(buildSlide), [items]);
  const [position, setPosition] = useState({ key: mediaItemId, index: 0 });
  const slideIndex = findSlideIndex(slides, position);
  const selectSlide = (index) => setPosition({ key: slides[index].key, index });

  // Every page is fetched, so that the position shows the album's real total.
  useEffect(() => {
    if (!nextPageError) loadNextPage();
  }, [nextPageError, loadNextPage, items.length]);

  function handleRemove(removedItemId) {
    // position keeps the item's key, so the viewer returns to it if the server refuses the removal.
    selectSlide(slideIndex);
    return removeMediaItem(removedItemId);
  }

  const exitButton = (
    <HomeButton icon="close" label={translate('common.close')} onPress={navigation.goBack} />
  );

  return (
    <PaletteProvider theme="player">
      {slides.length > 0 ? (
        <ItemViewer
          slides={slides}
          slideIndex={slideIndex}
          exitButton={exitButton}
          exitLabel={translate('common.close')}
          onStep={(step) => selectSlide(slideIndex + step)}
          onRemove={handleRemove}
        />
      ) : (
        <ScreenFrame body="fixed" maxWidth={Infinity}>
          {exitButton}
          <EmptyState icon="images" message={translate('albums.viewer.empty')} />
        </ScreenFrame>
      )}
    </PaletteProvider>
  );
}
