import { useDispatch, useSelector } from 'react-redux';
import {
  selectUploads,
  uploadRetried,
  uploadsQueued,
  uploadsRemoved,
} from '../../store/uploadsSlice';

/** Returns the uploads that failed because another device deleted their album. */
export function useOrphanedUploads() {
  const dispatch = useDispatch();
  const uploads = useSelector(selectUploads).filter(
    ({ failureCode, storyId }) => failureCode === 'not_found' && !storyId,
  );
  const uploadIds = uploads.map(({ id }) => id);

  return {
    orphanedCount: uploads.length,
    discardUploads: () => dispatch(uploadsRemoved(uploadIds)),
    moveUploads(albumId) {
      dispatch(uploadsRemoved(uploadIds));
      dispatch(uploadsQueued(uploads.map((upload) => ({ ...upload, albumId }))));
      uploadIds.forEach((uploadId) => dispatch(uploadRetried(uploadId)));
    },
  };
}
