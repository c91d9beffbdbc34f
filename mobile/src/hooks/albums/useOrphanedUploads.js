import { useDispatch, useSelector } from 'react-redux';
import { selectUploads, uploadsMoved, uploadsRemoved } from '../../store/uploadsSlice';
import { isOrphanedUpload } from '../../utils/albums/itemStatus';

/** Returns the uploads that failed because another device deleted their album. */
export function useOrphanedUploads() {
  const dispatch = useDispatch();
  const uploads = useSelector(selectUploads).filter(
    (upload) => isOrphanedUpload(upload) && !upload.storyId,
  );
  const uploadIds = uploads.map(({ id }) => id);

  return {
    uploads,
    orphanedCount: uploads.length,
    discardUploads: () => dispatch(uploadsRemoved(uploadIds)),
    moveUploads: (albumId) => dispatch(uploadsMoved({ uploadIds, albumId })),
  };
}
