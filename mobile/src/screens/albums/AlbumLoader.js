import { EmptyState, QueryState, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useAlbums } from '../../hooks/albums/useAlbums';

/** Renders children(album), or a screen that says why the album is unavailable. */
export default function AlbumLoader({ albumId, children }) {
  const { translate } = useLocale();
  const { albums, ...query } = useAlbums();
  const album = albums.find(({ id }) => id === albumId);
  if (album) return children(album);

  return (
    <ScreenFrame body="fixed" title={translate('albums.album.title')}>
      <QueryState
        query={query}
        isEmpty
        emptyState={<EmptyState icon="albums" message={translate('albums.album.missing')} />}
      />
    </ScreenFrame>
  );
}
