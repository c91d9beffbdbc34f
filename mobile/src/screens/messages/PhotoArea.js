import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { arrangePhotos } from '../../utils/messages/photoArrangement';
import CoverPhoto from '../shared/CoverPhoto';

const GAP = spacing.md;

/** Fills the free space with photos, each whole and in its own shape. */
export default function PhotoArea({ photos, style }) {
  const { translate } = useLocale();
  const [area, handleLayout] = useMeasuredSize();
  const sizes = arrangePhotos(photos, area, GAP);
  return (
    <View onLayout={handleLayout} style={style}>
      <View style={[StyleSheet.absoluteFill, styles.photos]}>
        {photos.map((photo, index) => (
          <CoverPhoto
            key={photo.id}
            mediaItem={photo}
            rendition="display"
            contentFit="cover"
            label={translate('player.photoLabel', { number: index + 1, total: photos.length })}
            style={[styles.photo, sizes[index]]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
  photo: { borderRadius: radius.button },
});
