import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { logWarning } from '../../utils/logWarning';

/** Deletes the cached photos of a group when the device signs out of it or changes group. */
export function useImageCacheCleanup() {
  const { imageCache } = useServices();
  const groupId = useSession().user?.groupId;
  const previousGroupIdRef = useRef(groupId);

  useEffect(() => {
    if (previousGroupIdRef.current && previousGroupIdRef.current !== groupId) {
      imageCache
        .clearCache()
        .catch((error) => logWarning('Clearing the image cache failed', error));
    }
    previousGroupIdRef.current = groupId;
  }, [imageCache, groupId]);
}
