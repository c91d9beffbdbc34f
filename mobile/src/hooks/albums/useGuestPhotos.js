import { useMemo } from 'react';
import { acceptGuestPhotos, GUEST_PHOTOS, rejectGuestPhotos } from '../../api/guestUploads';
import { MEDIA_ITEMS } from '../../api/media';
import { useDataRuntime } from '../../context/SessionContext';
import { buildListQuery, refreshResources } from '../../sync/cache/queries';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** Returns the guest photos that wait for this user's review, for albumId or for every album. */
export function useGuestPhotos(albumId) {
  const query = useAccountQuery(buildListQuery(useDataRuntime().client, GUEST_PHOTOS));
  const photos = useMemo(
    () => (query.data ?? []).filter((photo) => !albumId || photo.albumId === albumId),
    [query.data, albumId],
  );
  return { photos, ...getLoadState(query) };
}

/** Returns the review requests. They are never queued, and reject with ApiError. */
export function useGuestPhotoReview() {
  const { client, queryClient } = useDataRuntime();

  async function reviewPhotos(sendDecision, photos) {
    const mediaIds = photos.map(({ mediaItem }) => mediaItem.id);
    await sendDecision(client, mediaIds);
    queryClient.setQueryData([GUEST_PHOTOS.name], (cachedPhotos) =>
      cachedPhotos?.filter(({ mediaItem }) => !mediaIds.includes(mediaItem.id)),
    );
    refreshResources(queryClient, [GUEST_PHOTOS.name, ...MEDIA_ITEMS.affectedNames]);
  }

  return {
    acceptPhotos: (photos) => reviewPhotos(acceptGuestPhotos, photos),
    rejectPhotos: (photos) => reviewPhotos(rejectGuestPhotos, photos),
  };
}
