import { Banner, IconText, QrCode, ScaledText, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';

export default function UploadLinkCard({ link, albumTitle }) {
  const { translate, formatDate } = useLocale();
  const { url, expiresAt, photoCount, maxPhotoCount, isFull } = link;
  if (isFull) return <Banner message={translate('albums.link.full')} />;

  return (
    <SurfaceCard>
      <QrCode value={url} label={translate('albums.link.qrCode')} />
      <ScaledText variant="subheading" weight="semibold" align="center">
        {albumTitle}
      </ScaledText>
      <IconText icon="time-outline">
        {translate('albums.link.expiry', { date: formatDate(new Date(expiresAt), 'monthDay') })}
      </IconText>
      <IconText icon="images-outline">
        {translate('albums.link.usage', { photoCount, maxPhotoCount })}
      </IconText>
    </SurfaceCard>
  );
}
