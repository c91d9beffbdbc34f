import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  QueryState,
  ScaledText,
  ScreenFrame,
  ScreenGrid,
  Skeleton,
} from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useGuestPhotos } from '../../../hooks/albums/useGuestPhotos';
import { spacing } from '../../../theme';
import OfflineBanner from '../../shared/OfflineBanner';
import GuestPhotoCard from './GuestPhotoCard';
import ReviewButtons from './ReviewButtons';

const MIN_COLUMN_WIDTH = 330;

/** Route params: `{albumId?}`. Without albumId it lists the pending photos of every album. */
export default function GuestPhotosScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { textScale } = useLayout();
  const { photos, ...query } = useGuestPhotos(route.params?.albumId);

  const header = (
    <View style={styles.header}>
      <ScaledText variant="secondary" color="secondaryText" maxScale={1.4}>
        {translate('albums.review.introduction')}
      </ScaledText>
      <OfflineBanner message={translate('albums.review.offline')} />
      {photos.length > 1 && (
        <ReviewButtons
          photos={photos}
          rejectProps={{ label: translate('albums.review.rejectAll') }}
          acceptProps={{ label: translate('albums.review.acceptAll') }}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame body="fixed" maxWidth={Infinity} title={translate('albums.review.title')}>
      <ScreenGrid
        data={photos}
        keyExtractor={({ mediaItem }) => mediaItem.id}
        minColumnWidth={MIN_COLUMN_WIDTH * textScale}
        renderItem={({ item, index }) => <GuestPhotoCard photo={item} index={index} />}
        ListHeaderComponent={photos.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryState
            query={query}
            isEmpty
            skeleton={<Skeleton count={2} coverHeight={240} />}
            emptyState={
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title={translate('albums.review.emptyTitle')}
                message={translate('albums.review.emptyMessage')}
                action={{ label: translate('common.done'), onPress: navigation.goBack }}
              />
            }
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
});
