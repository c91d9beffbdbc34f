import { useSelector } from 'react-redux';
import { selectUploadProgress } from '../../store/uploadProgressSlice';
import { selectCompletedUploads, selectUploads } from '../../store/uploadsSlice';

function selectSentFraction(state, storyId) {
  const fractions = [...selectCompletedUploads(state), ...selectUploads(state)]
    .filter((upload) => upload.storyId === storyId)
    .map(({ id, uploadState }) =>
      uploadState === 'done' ? 1 : (selectUploadProgress(state, id) ?? 0),
    );
  return fractions.reduce((sum, fraction) => sum + fraction / fractions.length, 0);
}

/** Returns the fraction (0 to 1) of a story's files that has been sent. */
export function useStoryUploadProgress(storyId) {
  return useSelector((state) => selectSentFraction(state, storyId));
}
