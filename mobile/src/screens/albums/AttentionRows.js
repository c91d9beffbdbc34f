import { LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useGuestPhotos } from '../../hooks/albums/useGuestPhotos';

/** Links to the guest photos to review and the unsent uploads, of albumId or of every album. */
export default function AttentionRows({ albumId, queuedCount = 0, failedCount = 0 }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { photos } = useGuestPhotos(albumId);
  const rows = [
    {
      key: 'review.pendingCount',
      count: photos.length,
      icon: 'mail-unread',
      routeName: 'GuestPhotos',
    },
    { key: 'album.unsentCount', count: queuedCount, icon: 'cloud-upload', routeName: 'Upload' },
    {
      key: 'album.failedCount',
      count: failedCount,
      icon: 'alert-circle',
      tone: 'danger',
      routeName: 'Upload',
    },
  ].filter(({ count }) => count > 0);
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      {rows.map(({ key, count, routeName, ...rowProps }) => (
        <LinkRow
          key={key}
          title={translate(`albums.${key}`, { count })}
          onPress={() => openRoute(routeName, { albumId })}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
