import { Banner, BottomSheet, Button, Row, RowGroup, ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useAffectedStories } from '../../../hooks/albums/useAffectedStories';
import { sizes } from '../../../theme';
import StoryThumbnail from '../../shared/StoryThumbnail';

function StoryRows({ stories }) {
  const { shouldStack } = useLayout();
  return (
    <RowGroup>
      {stories.map((story) => (
        <Row
          key={story.id}
          leading={!shouldStack && <StoryThumbnail story={story} size={sizes.touchTarget} />}
          title={story.title}
          subtitle={story.authorName}
        />
      ))}
    </RowGroup>
  );
}

/**
 * Lists the stories that contain mediaItem and asks for confirmation, or lists those that block
 * removal.
 */
export default function RemovalSheet({ mediaItem, onConfirm, onClose }) {
  const { translate } = useLocale();
  const { user } = useSession();
  const { isOwner } = useGroup();
  const { stories, isLoading, isPartial } = useAffectedStories(mediaItem);
  const blockingStories = stories.filter(
    ({ mode, authorId }) => !isOwner && mode === 'photo' && authorId !== user.id,
  );

  if (!isLoading && blockingStories.length > 0) {
    return (
      <BottomSheet
        title={translate(`albums.viewer.blockedTitles.${mediaItem.kind}`)}
        footer={
          <Button variant="surface" label={translate('albums.viewer.keep')} onPress={onClose} />
        }
        onClose={onClose}
      >
        <ScaledText color="secondaryText">
          {translate('albums.viewer.blockedMessage', { count: blockingStories.length })}
        </ScaledText>
        <StoryRows stories={blockingStories} />
      </BottomSheet>
    );
  }

  const count = isLoading ? 0 : stories.length;
  const buttons = (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={translate(isLoading ? 'albums.viewer.checking' : 'albums.viewer.removeConfirm')}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="surface" label={translate('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet
      title={translate(`albums.viewer.removeTitles.${mediaItem.kind}`)}
      footer={buttons}
      onClose={onClose}
    >
      {!isLoading && isPartial && <Banner message={translate('albums.viewer.unchecked')} />}
      <ScaledText color="secondaryText">
        {translate('albums.viewer.removeMessage', { count })}
      </ScaledText>
      {count > 0 && <StoryRows stories={stories} />}
    </BottomSheet>
  );
}
