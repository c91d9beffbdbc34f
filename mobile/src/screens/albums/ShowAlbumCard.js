import { StyleSheet } from 'react-native';
import { Button, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useAlbumStory } from '../../hooks/albums/useAlbumStory';
import { spacing } from '../../theme';
import StoryDelivery from '../sent/StoryDelivery';
import StoryStatus from '../stories/list/StoryStatus';

/** Offers to make a group album a story in one tap, and then shows how far that story has got. */
export default function ShowAlbumCard({ albumId }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const { story, canCreateStory, createStory, isCreating } = useAlbumStory(albumId);
  if (!senior || isSenior || !(story || canCreateStory)) return null;

  const name = senior.displayName;
  return (
    <SurfaceCard style={styles.card}>
      <ScaledText variant="secondary">
        {story
          ? translate('send.album.shown', { title: story.title })
          : translate('send.album.offer', { name })}
      </ScaledText>
      {story ? (
        <>
          <StoryStatus story={story} />
          <StoryDelivery story={story} />
        </>
      ) : (
        <Button
          variant="tinted"
          shape="compact"
          icon="paper-plane"
          label={translate('send.album.show', { name })}
          isLoading={isCreating}
          onPress={createStory}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
