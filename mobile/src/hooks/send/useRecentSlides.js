import { useEffect } from 'react';
import { usePermission } from '../permissions/usePermission';
import { usePhotoSourceSlides } from '../stories/editor/useAlbumSlides';

const ALL_PHOTOS_ALBUM = { source: 'local', externalRef: 'all' };
const READABLE_STATUSES = ['granted', 'limited'];

/**
 * Returns the gallery's items as slides, newest first, one page at a time. With asksOnMount, a
 * permission that was never decided is requested at once.
 */
export function useRecentSlides({ asksOnMount }) {
  const permission = usePermission('photos');
  const { status, requestPermission } = permission;
  const isReadable = READABLE_STATUSES.includes(status);
  const pages = usePhotoSourceSlides(ALL_PHOTOS_ALBUM, { isEnabled: isReadable });

  const shouldRequestPermission = asksOnMount && status === 'undetermined';
  useEffect(() => {
    if (shouldRequestPermission) requestPermission();
  }, [shouldRequestPermission, requestPermission]);

  return { ...pages, isLoading: status === null || (isReadable && pages.isLoading), permission };
}
