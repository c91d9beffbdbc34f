import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Button, SectionHeading, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useAlbumUploads } from '../../hooks/albums/useAlbumUploads';
import { spacing } from '../../theme';
import { countUploads } from '../../utils/albums/itemStatus';
import OfflineBanner from '../shared/OfflineBanner';
import AttentionRows from './AttentionRows';
import FailedRemovals from './FailedRemovals';
import ShowAlbumCard, { AlbumStoryStatus } from './ShowAlbumCard';

// The screen's header does not scroll and has three lines, which a longer title can exceed.
const MAX_SCREEN_TITLE_LENGTH = 24;

export function hasLongTitle({ title }) {
  return title.length > MAX_SCREEN_TITLE_LENGTH;
}

/** An album's actions and notices, which scroll with its grid. With isCompact, AlbumMenu has the actions. */
export default function AlbumHeader({ album, items, actions, isCompact }) {
  const { id: albumId, title, itemCount } = album;
  const { translate } = useLocale();
  const { shouldStack, sizeClass } = useLayout();
  const { uploads } = useAlbumUploads(albumId);
  const ActionButton = shouldStack || sizeClass === 'wide' ? Button : StackedButton;

  return (
    <View style={styles.header}>
      {hasLongTitle(album) && (
        <SectionHeading variant="heading" maxScale={1.3}>
          {title}
        </SectionHeading>
      )}
      {!isCompact && (
        <AdaptiveRow>
          {actions.map((action) => (
            <ActionButton key={action.label} variant="surface" style={styles.button} {...action} />
          ))}
        </AdaptiveRow>
      )}
      <OfflineBanner />
      {isCompact ? <AlbumStoryStatus albumId={albumId} /> : <ShowAlbumCard albumId={albumId} />}
      <AttentionRows
        albumId={albumId}
        queuedCount={countUploads(uploads, 'queued')}
        failedCount={countUploads(uploads, 'failed')}
      />
      <FailedRemovals albumId={albumId} items={items} />
      {itemCount > 0 && (
        <SectionHeading>{translate('stories.itemCount', { count: itemCount })}</SectionHeading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  button: { flexGrow: 1, flexBasis: 'auto', paddingHorizontal: spacing.sm },
});
