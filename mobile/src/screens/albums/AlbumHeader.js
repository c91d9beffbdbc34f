import { StyleSheet, View } from 'react-native';
import {
  AdaptiveRow,
  Button,
  OfflineBanner,
  SectionHeading,
  StackedButton,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useAlbumUploads } from '../../hooks/albums/useAlbumUploads';
import { spacing } from '../../theme';
import { countUploads } from '../../utils/albums/itemStatus';
import FailedWritesBanner from '../sync/FailedWritesBanner';
import AttentionRows from './AttentionRows';

// The screen's header does not scroll and has three lines, which a longer title can exceed.
const MAX_SCREEN_TITLE_LENGTH = 24;

export function hasLongTitle({ title }) {
  return title.length > MAX_SCREEN_TITLE_LENGTH;
}

/** An album's actions and notices, which scroll with its grid. */
export default function AlbumHeader({ album, hasItems }) {
  const { id: albumId, title, itemCount } = album;
  const { translate } = useLocale();
  const { shouldStack, sizeClass } = useLayout();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { uploads } = useAlbumUploads(albumId);
  const ActionButton = shouldStack || sizeClass === 'wide' ? Button : StackedButton;

  return (
    <View style={styles.header}>
      {hasLongTitle(album) && (
        <SectionHeading variant="heading" maxScale={1.3}>
          {title}
        </SectionHeading>
      )}
      <AdaptiveRow>
        <ActionButton
          variant="surface"
          icon="book"
          label={translate('albums.album.makeStory')}
          isDisabled={!hasItems}
          onPress={() => openRoute('StoryEditor', { albumId })}
          style={styles.button}
        />
        {!isSenior && (
          <ActionButton
            variant="surface"
            icon="link"
            label={translate('albums.link.title')}
            onPress={() => openRoute('UploadLink', { albumId })}
            style={styles.button}
          />
        )}
      </AdaptiveRow>
      <OfflineBanner />
      <AttentionRows
        albumId={albumId}
        queuedCount={countUploads(uploads, 'queued')}
        failedCount={countUploads(uploads, 'failed')}
      />
      <FailedWritesBanner resourceName="mediaItems" />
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
