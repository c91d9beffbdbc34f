import { useKeyedState } from '../ui/useKeyedState';
import { useMediaSource } from './useMediaSource';

/**
 * useMediaSource for a video or a recording. `uri` changes only after onError, so that a finished
 * download or a new signature does not restart playback.
 */
export function usePlaybackSource(mediaItem) {
  const source = useMediaSource(mediaItem, 'display');
  const [uri, setUri] = useKeyedState(mediaItem?.id, source.uri);
  if (uri === null && source.uri !== null) setUri(source.uri);

  function handleError() {
    if (uri === source.uri) source.onError();
    setUri(null);
  }

  return { uri, onError: handleError };
}
