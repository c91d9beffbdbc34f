import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText, ScaledText, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import CoverPhoto from '../../shared/CoverPhoto';
import ReviewButtons from './ReviewButtons';

/** Shows the photo uncropped, so that the reviewer sees all that the senior would. */
function GuestPhotoCard({ photo, index }) {
  const { translate } = useLocale();
  const { mediaItem, guestName: name, albumTitle } = photo;
  const number = index + 1;

  return (
    <SurfaceCard isPadded={false} style={styles.fill}>
      <CoverPhoto
        mediaItem={mediaItem}
        rendition="display"
        contentFit="contain"
        label={translate('stories.itemNames.photo', { number })}
        style={styles.photo}
      />
      <View style={[styles.body, styles.fill]}>
        <View style={styles.fill}>
          <ScaledText weight="semibold">
            {translate(name ? 'albums.review.sender' : 'albums.review.unnamedSender', { name })}
          </ScaledText>
          <IconText icon="albums-outline">{albumTitle}</IconText>
        </View>
        <ReviewButtons
          // A recycled card must not show the pending request of its previous photo.
          key={mediaItem.id}
          photos={[photo]}
          rejectProps={{
            icon: 'close',
            label: translate('albums.review.reject'),
            'aria-label': translate('albums.review.rejectLabel', { number }),
          }}
          acceptProps={{
            variant: 'tinted',
            icon: 'checkmark',
            label: translate('albums.review.accept'),
            'aria-label': translate('albums.review.acceptLabel', { number }),
          }}
        />
      </View>
    </SurfaceCard>
  );
}

export default memo(GuestPhotoCard);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { aspectRatio: 4 / 3 },
  body: { gap: spacing.md, padding: spacing.lg },
});
