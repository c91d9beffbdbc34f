import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { Banner, CuedScrollView, IconText, ScaledText, SurfaceCard } from '../../components';
import { PaneLayoutProvider, useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { radius, spacing } from '../../theme';
import { describeRejectedAttachments } from '../../utils/messages/rejectedAttachments';
import CoverPhoto from '../shared/CoverPhoto';
import MessageBody from './MessageBody';
import PhotoArea from './PhotoArea';
import SenderAvatar from './SenderAvatar';

const MAX_PHOTO_HEIGHT_FRACTION = 0.45;
const MAX_SHORT_BODY_LENGTH = 120;

function Byline({ message: { sender, receivedAt }, isLarge = false }) {
  const { translate, formatRelativeDay, formatTime } = useLocale();
  const now = useDeviceMinute();
  const date = new TZDate(receivedAt, now.timeZone);
  const detailProps = {
    variant: isLarge ? 'body' : 'secondary',
    color: 'secondaryText',
    maxScale: 1.3,
  };
  return (
    <View style={styles.byline}>
      <SenderAvatar sender={sender} size={isLarge ? 88 : undefined} />
      <View style={styles.titles}>
        <ScaledText variant={isLarge ? 'subtitle' : 'heading'} maxScale={1.3}>
          {sender.name ?? translate('messages.unknownSender')}
        </ScaledText>
        {!sender.name && <ScaledText {...detailProps}>{sender.displayNumber}</ScaledText>}
        <ScaledText
          {...detailProps}
        >{`${formatRelativeDay(date, now)}, ${formatTime(date)}`}</ScaledText>
      </View>
    </View>
  );
}

function MessagePhoto({ photo, label }) {
  const aspectRatio = photo.width / photo.height;
  const maxWidth = useLayout().height * MAX_PHOTO_HEIGHT_FRACTION * aspectRatio;
  return (
    <CoverPhoto
      mediaItem={photo}
      rendition="display"
      contentFit="contain"
      label={label}
      style={[styles.photo, { aspectRatio, maxWidth }]}
    />
  );
}

function RejectedAttachments({ message }) {
  const { translate } = useLocale();
  return describeRejectedAttachments(message, translate).map(({ icon, text }) => (
    <IconText key={icon} icon={icon} variant="body">
      {text}
    </IconText>
  ));
}

/** One message that fills a tablet. Only its text scrolls; its photos are whole, beside or above. */
export function TabletMessagePanel({ message, warning }) {
  const { isLandscape, width, screenPadding } = useLayout();
  const { body, photos } = message;
  const hasPhotos = photos.length > 0;
  const isShortBody = body.length <= MAX_SHORT_BODY_LENGTH;
  const shortBodyVariant = hasPhotos ? 'title' : 'prompt';
  const photoFlex = isShortBody ? 1.5 : 1;
  const textVariant = isShortBody ? shortBodyVariant : 'caption';
  const textWidth =
    (width - 2 * screenPadding - 3 * spacing.xl) / (hasPhotos && isLandscape ? photoFlex + 1 : 1);
  return (
    <SurfaceCard style={[styles.tabletCard, isLandscape && styles.columns]}>
      {hasPhotos && <PhotoArea photos={photos} style={{ flex: photoFlex }} />}
      <CuedScrollView contentContainerStyle={styles.tabletText}>
        <PaneLayoutProvider width={textWidth}>
          <Byline message={message} isLarge />
          {warning && <Banner tone="warning" icon="shield" message={warning} />}
          <MessageBody body={body} textVariant={textVariant} />
          <RejectedAttachments message={message} />
        </PaneLayoutProvider>
      </CuedScrollView>
    </SurfaceCard>
  );
}

/** One message, with children below it. */
export default function MessagePanel({ message, textVariant, warning, children }) {
  const { translate } = useLocale();
  const { body, photos } = message;
  return (
    <SurfaceCard>
      <Byline message={message} />
      {warning && <Banner tone="warning" icon="shield" message={warning} />}
      <MessageBody body={body} textVariant={textVariant} />
      {photos.map((photo, index) => (
        <MessagePhoto
          key={photo.id}
          photo={photo}
          label={translate('player.photoLabel', { number: index + 1, total: photos.length })}
        />
      ))}
      <RejectedAttachments message={message} />
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tabletCard: { flex: 1, gap: spacing.xl, padding: spacing.xl },
  columns: { flexDirection: 'row' },
  tabletText: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  photo: { width: '100%', alignSelf: 'center', borderRadius: radius.button },
});
