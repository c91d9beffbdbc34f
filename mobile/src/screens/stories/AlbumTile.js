import { StyleSheet, View } from 'react-native';
import { FittedImage, Icon, ScaledText, SurfaceCard } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import CoverPhoto from '../shared/CoverPhoto';

const UNTITLED_ALBUM_KEYS = {
  all: 'stories.source.allPhotos',
  favorites: 'send.gallery.favorites',
};

export const MIN_ALBUM_TILE_WIDTH = 136;

/** An album's cover, title and size. The cover is album.coverUri or the media item album.cover. */
export default function AlbumTile({ album, subtitle, width, onPress, children }) {
  const { translate } = useLocale();
  const { cover, coverUri, itemCount } = album;
  const title = album.title ?? translate(UNTITLED_ALBUM_KEYS[album.externalRef]);
  const details = [
    itemCount !== null && translate('stories.itemCount', { count: itemCount }),
    subtitle,
  ].filter(Boolean);
  const availableWidth = width - 2 * spacing.md;

  return (
    <SurfaceCard
      isPadded={false}
      label={[title, ...details].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {coverUri ? (
        <FittedImage uri={coverUri} contentFit="cover" style={styles.cover} />
      ) : (
        <CoverPhoto mediaItem={cover} contentFit="cover" style={styles.cover}>
          {!cover && <Icon name="images-outline" size={36} color="secondaryText" />}
        </CoverPhoto>
      )}
      <View style={styles.text}>
        <ScaledText weight="semibold" availableWidth={availableWidth}>
          {title}
        </ScaledText>
        {details.map((detail) => (
          <ScaledText
            key={detail}
            variant="secondary"
            color="secondaryText"
            availableWidth={availableWidth}
          >
            {detail}
          </ScaledText>
        ))}
        {children}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
  text: { padding: spacing.md },
});
