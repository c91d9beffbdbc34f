import { StyleSheet } from 'react-native';
import { Button, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useAlbumStory } from '../../hooks/albums/useAlbumStory';
import { spacing } from '../../theme';
import StoryDelivery from '../sent/StoryDelivery';
import StoryStatus from '../stories/list/StoryStatus';

/**
 * Returns the album's story, or else the action that creates it and then calls onCreated.
 * Both are absent on the senior's device and in a group without a senior.
 */
export function useShowAlbumOffer(albumId, onCreated) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const { story, canCreateStory, createStory, isCreating } = useAlbumStory(albumId);
  if (!senior || isSenior) return {};

  const name = senior.displayName;
  const action = canCreateStory && {
    icon: 'paper-plane',
    label: translate('send.album.show', { name }),
    onPress: () => createStory(undefined, { onSuccess: onCreated }),
  };
  return { name, story, action, isCreating };
}

/** The status of the story that shows an album, without ShowAlbumCard's offer and explanation. */
export function AlbumStoryStatus({ albumId }) {
  const { story } = useShowAlbumOffer(albumId);
  if (!story) return null;
  return (
    <>
      <StoryStatus story={story} />
      <StoryDelivery story={story} />
    </>
  );
}

/** Offers to make a group album a story in one tap, and then shows that story's status. */
export default function ShowAlbumCard({ albumId }) {
  const { translate } = useLocale();
  const { name, story, action, isCreating } = useShowAlbumOffer(albumId);
  if (!story && !action) return null;

  return (
    <SurfaceCard style={styles.card}>
      <ScaledText variant="secondary">
        {story
          ? translate('send.album.shown', { title: story.title })
          : translate('send.album.offer', { name })}
      </ScaledText>
      {story ? (
        <AlbumStoryStatus albumId={albumId} />
      ) : (
        <Button variant="tinted" shape="compact" isLoading={isCreating} {...action} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
