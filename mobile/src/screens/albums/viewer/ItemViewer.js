import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components';
import { useActivity } from '../../../context/ActivityContext';
import { useLocale } from '../../../context/LocaleContext';
import { useIsAuthorOrOwner } from '../../../hooks/account/useIsAuthorOrOwner';
import { useIsSuspended } from '../../../hooks/narration/useIsSuspended';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useKeyedState } from '../../../hooks/ui/useKeyedState';
import { getItemStatus } from '../../../utils/albums/itemStatus';
import PlayerButton from '../../player/controls/PlayerButton';
import PlayerLayout from '../../player/PlayerLayout';
import SlideNotice from '../../player/viewer/SlideNotice';
import ItemDetails from './ItemDetails';
import RemovalSheet from './RemovalSheet';

/** Returns PlayerLayout's video and callToAction for slide, or nothing unless it can play. */
function useVideoControls({ key, isVideo, mediaItem }) {
  const { translate } = useLocale();
  const isFocused = useIsFocused();
  const isSuspended = useIsSuspended('story');
  const [isStarted, setIsStarted] = useKeyedState(key, false);
  const [playCount, setPlayCount] = useState(0);
  const isPlaying = isStarted && isFocused && !isSuspended;
  useActivity('story', isPlaying);
  useActivity('playback', isPlaying);
  if (!isVideo || mediaItem.displayUrl === null) return {};

  function resetVideo() {
    setIsStarted(false);
    setPlayCount(playCount + 1);
  }

  return {
    video: { key: playCount, isPlaying, onEnd: resetVideo, onFailure: resetVideo },
    callToAction: (
      <Button
        variant="surface"
        shape="compact"
        icon={isStarted ? 'pause' : 'play'}
        label={translate(isStarted ? 'player.pause' : 'player.play')}
        onPress={() => setIsStarted(!isStarted)}
      />
    ),
  };
}

/** The Story Player's layout for an album item. The remaining props go to PlayerLayout. */
export default function ItemViewer({ onRemove, ...layoutProps }) {
  const { translate } = useLocale();
  const slide = layoutProps.slides[layoutProps.slideIndex];
  const { mediaItem } = slide;
  const canRemove = useIsAuthorOrOwner(mediaItem.uploaderId);
  const videoProps = useVideoControls(slide);
  // Set on press, so that a change of mediaItem while RemovalSheet is open does not change the
  // target.
  const [itemToRemove, setItemToRemove] = useState(null);
  const [removeItem] = useAsyncAction(onRemove);

  function confirmRemoval() {
    setItemToRemove(null);
    removeItem(itemToRemove.id);
  }

  return (
    <PlayerLayout
      caption={<ItemDetails mediaItem={mediaItem} />}
      middleButton={
        canRemove && (
          <PlayerButton
            variant="dangerTinted"
            icon="trash"
            label={translate('common.remove')}
            onPress={() => setItemToRemove(mediaItem)}
          />
        )
      }
      {...videoProps}
      {...layoutProps}
    >
      {mediaItem.displayUrl === null && (
        <SlideNotice
          icon="videocam"
          message={translate(`albums.statuses.${getItemStatus(mediaItem)}`)}
        />
      )}
      {itemToRemove && (
        <RemovalSheet
          mediaItem={itemToRemove}
          onConfirm={confirmRemoval}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </PlayerLayout>
  );
}
