import { TZDate } from '@date-fns/tz';
import { StyleSheet } from 'react-native';
import {
  Banner,
  EmptyState,
  IconText,
  QrCode,
  QueryState,
  Row,
  RowGroup,
  ScaledText,
  ScreenFrame,
  Skeleton,
  SurfaceCard,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useServices } from '../../../context/ServicesContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useUploadLinks } from '../../../hooks/albums/useUploadLinks';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import OfflineBanner from '../../shared/OfflineBanner';
import AlbumLoader from '../AlbumLoader';
import AttentionRows from '../AttentionRows';

function UploadLinkCard({ link, albumTitle }) {
  const { translate, formatDate } = useLocale();
  const { timeZone } = useDeviceMinute();
  const { url, expiresAt, photoCount, maxPhotoCount, isFull } = link;
  if (isFull) return <Banner message={translate('albums.link.full')} />;

  return (
    <SurfaceCard>
      <QrCode value={url} label={translate('albums.link.qrCode')} />
      <ScaledText variant="subheading" weight="semibold" align="center">
        {albumTitle}
      </ScaledText>
      <IconText icon="time-outline" style={styles.detail}>
        {translate('albums.link.expiry', {
          date: formatDate(new TZDate(expiresAt, timeZone), 'monthDay'),
        })}
      </IconText>
      <IconText icon="images-outline" style={styles.detail}>
        {translate('albums.link.usage', { photoCount, maxPhotoCount })}
      </IconText>
    </SurfaceCard>
  );
}

function LinkIntroduction({ albumTitle }) {
  const { translate } = useLocale();
  return (
    <>
      <EmptyState
        icon="link"
        title={translate('albums.link.introductionTitle')}
        message={translate('albums.link.introduction', { title: albumTitle })}
      />
      <RowGroup>
        <Row icon="eye-off" title={translate('albums.link.privacyRule')} />
        <Row icon="shield-checkmark" title={translate('albums.link.reviewRule')} />
        <Row icon="power" title={translate('albums.link.revocationRule')} />
      </RowGroup>
    </>
  );
}

function RevocationRows({ ownLink, otherLinks, revokeLink }) {
  const { translate } = useLocale();
  const { findMember } = useGroup();
  const showSnackbar = useSnackbar();

  const [confirmRevocation] = useConfirmedAction(
    {
      title: translate('albums.link.revokeTitle'),
      message: translate('albums.link.revokeMessage'),
      confirmLabel: translate('albums.link.revokeConfirm'),
      icon: 'power',
      isDestructive: true,
    },
    async (linkId) => {
      await revokeLink(linkId);
      showSnackbar({ message: translate('albums.link.revoked') });
    },
  );

  function getRowTitle(link) {
    if (link === ownLink) return translate('albums.link.revoke');
    const name = findMember(link.creatorId)?.displayName;
    return translate(name ? 'albums.link.memberLink' : 'albums.link.formerMemberLink', { name });
  }

  const links = ownLink ? [ownLink, ...otherLinks] : otherLinks;
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map((link) => (
        <Row
          key={link.id}
          icon="power"
          tone="danger"
          title={getRowTitle(link)}
          onPress={() => confirmRevocation(link.id)}
        />
      ))}
    </RowGroup>
  );
}

function AlbumLinks({ album: { id: albumId, title } }) {
  const { translate } = useLocale();
  const { sharing } = useServices();
  const { ownLink, otherLinks, createLink, revokeLink, ...query } = useUploadLinks(albumId);
  const isLoaded = !query.isLoading && !query.error;
  const [handleCreate, isCreating] = useAsyncAction(createLink);
  const [shareLink] = useAsyncAction(() =>
    sharing.shareText(translate('albums.link.shareMessage', { title, url: ownLink.url })),
  );

  const mainAction = ownLink
    ? {
        icon: 'share-outline',
        label: translate('albums.link.share'),
        isDisabled: ownLink.isFull,
        onPress: shareLink,
      }
    : {
        icon: 'link',
        label: translate('albums.link.create'),
        isLoading: isCreating,
        onPress: handleCreate,
      };

  return (
    <ScreenFrame title={translate('albums.link.title')} mainAction={isLoaded && mainAction}>
      <QueryState
        query={query}
        isEmpty={!isLoaded}
        skeleton={<Skeleton count={1} coverHeight={240} />}
      >
        <OfflineBanner message={translate('albums.link.offline')} />
        {ownLink ? (
          <UploadLinkCard link={ownLink} albumTitle={title} />
        ) : (
          <LinkIntroduction albumTitle={title} />
        )}
        <AttentionRows albumId={albumId} />
        <RevocationRows ownLink={ownLink} otherLinks={otherLinks} revokeLink={revokeLink} />
      </QueryState>
    </ScreenFrame>
  );
}

/** Route params: `{albumId}`. */
export default function UploadLinkScreen({ route }) {
  return (
    <AlbumLoader albumId={route.params.albumId}>
      {(album) => <AlbumLinks album={album} />}
    </AlbumLoader>
  );
}

const styles = StyleSheet.create({
  detail: { alignSelf: 'center', maxWidth: '100%' },
});
