import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenGrid,
  Skeleton,
} from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useAlbumMedia } from '../../hooks/albums/useAlbumMedia';
import { spacing } from '../../theme';
import AlbumHeader, { hasLongTitle } from './AlbumHeader';
import AlbumItemTile from './AlbumItemTile';
import AlbumLoader from './AlbumLoader';
import AlbumMenu from './AlbumMenu';

const MIN_TILE_SIZES = { phone: 104, tablet: 180 };

function AlbumGrid({ album }) {
  const { translate } = useLocale();
  const { isTablet } = useLayout();
  const { openRoute } = useAppNavigation();
  const { items, loadNextPage, isLoadingNextPage, nextPageError, ...query } = useAlbumMedia(
    album.id,
  );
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
      ListHeaderComponent={<AlbumHeader album={album} hasItems={items.length > 0} />}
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

/** Route params: `{albumId}`. */
export default function AlbumScreen({ navigation, route }) {
  const { albumId } = route.params;
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  // On a phone in landscape, a footer would leave no height for the grid.
  const isWide = useLayout().sizeClass === 'wide';
  const uploadButton = (
    <Button
      shape={isWide ? 'pill' : 'regular'}
      icon="add"
      label={translate('albums.addPhotos')}
      onPress={() => openRoute('Upload', { albumId })}
    />
  );

  return (
    <AlbumLoader albumId={albumId}>
      {(album) => (
        <ScreenFrame
          body="fixed"
          maxWidth={Infinity}
          title={hasLongTitle(album) ? translate('albums.album.title') : album.title}
          action={
            <View style={styles.actions}>
              {isWide && uploadButton}
              <AlbumMenu album={album} onDeleted={navigation.goBack} />
            </View>
          }
          footer={!isWide && uploadButton}
        >
          <AlbumGrid album={album} />
        </ScreenFrame>
      )}
    </AlbumLoader>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
