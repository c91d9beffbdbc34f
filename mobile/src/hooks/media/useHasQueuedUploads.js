import { useSelector } from 'react-redux';
import { selectUploads } from '../../store/uploadsSlice';

export function useHasQueuedUploads() {
  return useSelector((state) =>
    selectUploads(state).some(({ uploadState }) => uploadState === 'queued'),
  );
}
