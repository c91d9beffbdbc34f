import { useCallback } from 'react';
import {
  Banner,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenGrid,
  Skeleton,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAlbumMedia } from '../../hooks/albums/useAlbumMedia';
import { spacing } from '../../theme';
import AlbumHeader, { hasLongTitle } from './AlbumHeader';
import AlbumItemTile from './AlbumItemTile';
import AlbumLoader from './AlbumLoader';
import AlbumMenu from './AlbumMenu';
import { useShowAlbumOffer } from './ShowAlbumCard';

const MIN_TILE_SIZES = { phone: 104, tablet: 180 };

/** Returns the album's actions, each as the props of a Button or of an ActionSheet action. */
function useAlbumActions(albumId, hasItems) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const storyAction = {
    icon: 'book',
    label: translate('albums.album.makeStory'),
    isDisabled: !hasItems,
    onPress: () => openRoute('StoryEditor', { albumId }),
  };
  const linkAction = {
    icon: 'link',
    label: translate('albums.link.title'),
    onPress: () => openRoute('UploadLink', { albumId }),
  };
  return isSenior ? [storyAction] : [storyAction, linkAction];
}

/** Returns ShowAlbumCard's action for the menu, confirmed by a snackbar, or an empty array. */
function useShowAlbumActions({ id, title }) {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { action, isCreating } = useShowAlbumOffer(id, () =>
    showSnackbar({ message: translate('send.album.shown', { title }) }),
  );
  return action ? [{ ...action, isDisabled: isCreating }] : [];
}

function AlbumGrid({ album, mediaQuery, header }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const { openRoute } = useAppNavigation();
  const { items, loadNextPage, isLoadingNextPage, nextPageError, ...query } = mediaQuery;
  const openItem = useCallback(
    (mediaItemId) => openRoute('AlbumItem', { albumId: album.id, mediaItemId }),
    [openRoute, album.id],
  );

  const pageErrorBanner = nextPageError && (
    <Banner
      message={translate('albums.album.pageFailed')}
      action={{ label: translate('common.retry'), onPress: loadNextPage }}
    />
  );

  return (
    <ScreenGrid
      testID="album-grid"
      data={items}
      keyExtractor={({ id }) => id}
      minColumnWidth={MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone']}
      gap={spacing.xs}
      renderItem={({ item, index, columnWidth }) => (
        <AlbumItemTile mediaItem={item} index={index} size={columnWidth} onOpen={openItem} />
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={isLoadingNextPage ? <Skeleton count={1} /> : pageErrorBanner}
      ListEmptyComponent={
        <QueryState
          query={{ ...query, isLoading: query.isLoading && album.itemCount > 0 }}
          isEmpty
          skeleton={<Skeleton count={1} coverHeight={200} />}
          emptyState={
            <EmptyState
              icon="images"
              title={translate('albums.album.emptyTitle')}
              message={translate('albums.album.emptyMessage')}
            />
          }
        />
      }
    />
  );
}

function AlbumContent({ album, onDeleted }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { shouldStack } = useLayout();
  const mediaQuery = useAlbumMedia(album.id);
  const actions = useAlbumActions(album.id, mediaQuery.items.length > 0);
  const showAlbumActions = useShowAlbumActions(album);
  // With large text, these actions would push the photos off screen.
  const menuActions = shouldStack ? [...showAlbumActions, ...actions] : [];

  return (
    <ScreenFrame
      body="fixed"
      maxWidth={Infinity}
      title={hasLongTitle(album) ? translate('albums.album.title') : album.title}
      action={<AlbumMenu album={album} extraActions={menuActions} onDeleted={onDeleted} />}
      mainAction={{
        icon: 'add',
        label: translate('albums.addPhotos'),
        onPress: () => openRoute('Upload', { albumId: album.id, opensPicker: true }),
      }}
    >
      <AlbumGrid
        album={album}
        mediaQuery={mediaQuery}
        header={
          <AlbumHeader
            album={album}
            items={mediaQuery.items}
            actions={actions}
            isCompact={shouldStack}
          />
        }
      />
    </ScreenFrame>
  );
}

/** Route params: `{albumId}`. */
export default function AlbumScreen({ navigation, route }) {
  return (
    <AlbumLoader albumId={route.params.albumId}>
      {(album) => <AlbumContent album={album} onDeleted={navigation.goBack} />}
    </AlbumLoader>
  );
}
