import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useActivity } from '../../context/ActivityContext';
import { useIsSuspended } from '../narration/useIsSuspended';
import { useRecordingPlayback } from '../stories/editor/useRecordingPlayback';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useCloseItem } from './useFollowUps';

/**
 * Plays one of the voice replies among items at a time, and closes one that has played to its end.
 * getStatus(item) is `playing`, `unavailable` or `idle`.
 */
export function useReplyPlayback(items) {
  const [selectedId, setSelectedId] = useState(null);
  const selectedItem = items.find(({ id }) => id === selectedId);
  const closeItem = useCloseItem();
  const isFocused = useIsFocused();
  const isSuspended = useIsSuspended('story');
  const { isOnline } = useSyncStatus();
  const { isPlaying, isUnavailable, setIsPlaying } = useRecordingPlayback(selectedItem?.recording, {
    isInterrupted: isSuspended || !isFocused,
    onFinish: () => selectedItem.isOpen && closeItem(selectedItem),
  });
  useActivity('playback', isPlaying);

  // Otherwise the reply would start by itself whenever the connection returns.
  useEffect(() => {
    if (isUnavailable && !isOnline) setIsPlaying(false);
  }, [isUnavailable, isOnline, setIsPlaying]);

  function getStatus(item) {
    if (item.id !== selectedId) return 'idle';
    if (isUnavailable) return 'unavailable';
    return isPlaying ? 'playing' : 'idle';
  }

  function togglePlayback(item) {
    const status = getStatus(item);
    setSelectedId(item.id);
    setIsPlaying(status === 'idle');
  }

  return { getStatus, togglePlayback };
}
