import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { buildPhotoSourceQuery } from '../../../utils/stories/photoSourceQuery';
import { buildMediaSlide, buildSourceSlide } from '../../../utils/stories/storyDraft';
import { useAlbumMedia } from '../../albums/useAlbumMedia';
import { useFieldLimits } from '../../forms/useFieldLimits';
import { getLoadState } from '../../sync/useAccountQuery';

function useGroupAlbumSlides(albumId) {
  const { items, ...pageState } = useAlbumMedia(albumId);
  const slides = useMemo(
    () =>
      items
        .filter(({ uploadState }) => uploadState !== 'failed')
        .map((mediaItem) => buildMediaSlide(mediaItem)),
    [items],
  );
  return { slides, ...pageState };
}

/** Returns the loaded pages of a PhotoSource's album as slides. */
export function usePhotoSourceSlides({ source, externalRef }, { isEnabled }) {
  const { photoSources } = useServices();
  const query = useInfiniteQuery({
    ...buildPhotoSourceQuery([source, 'items', externalRef], ({ pageParam }) =>
      photoSources[source].listItems(externalRef, pageParam),
    ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const slides = useMemo(
    () =>
      (data?.pages ?? []).flatMap(({ items }) =>
        items.map((sourceItem) => buildSourceSlide(source, sourceItem)),
      ),
    [data, source],
  );
  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);

  return {
    slides,
    hasNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    loadNextPage,
    ...getLoadState(query),
  };
}

/**
 * Returns the items of a SourceAlbum as slides. Pages load by themselves until they exceed what a
 * story can hold, which `isIncomplete` reports; later pages load through loadNextPage.
 */
export function useAlbumSlides(album) {
  const maxSlideCount = useFieldLimits('StoryWrite').slides.maxItems;
  const groupPages = useGroupAlbumSlides(album.id);
  const sourcePages = usePhotoSourceSlides(album, { isEnabled: album.source !== 'group' });
  const pages = album.source === 'group' ? groupPages : sourcePages;
  const { slides, hasNextPage, nextPageError, loadNextPage } = pages;
  const isIncomplete = hasNextPage && slides.length <= maxSlideCount;

  useEffect(() => {
    if (isIncomplete && !nextPageError) loadNextPage();
  }, [isIncomplete, nextPageError, loadNextPage, slides]);

  return { ...pages, isIncomplete };
}
