import { StyleSheet, View } from 'react-native';
import { Banner, IconText, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { radius, spacing } from '../../theme';
import { describeRejectedAttachments } from '../../utils/messages/rejectedAttachments';
import CoverPhoto from '../shared/CoverPhoto';
import MessageBody from './MessageBody';
import SenderAvatar from './SenderAvatar';

const MAX_PHOTO_HEIGHT_FRACTION = 0.55;

function Byline({ message: { sender, receivedAt } }) {
  const { translate, formatRelativeDay, formatTime } = useLocale();
  const now = useCurrentMinute();
  const date = new Date(receivedAt);
  const detailProps = { variant: 'secondary', color: 'secondaryText', maxScale: 1.3 };
  return (
    <View style={styles.byline}>
      <SenderAvatar sender={sender} />
      <View style={styles.titles}>
        <ScaledText variant="heading" maxScale={1.3}>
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
  const maxHeight = useLayout().height * MAX_PHOTO_HEIGHT_FRACTION;
  return (
    <CoverPhoto
      mediaItem={photo}
      rendition="display"
      contentFit="contain"
      label={label}
      style={[styles.photo, { aspectRatio: photo.width / photo.height, maxHeight }]}
    />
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
      {describeRejectedAttachments(message, translate).map(({ icon, text }) => (
        <IconText key={icon} icon={icon} variant="body">
          {text}
        </IconText>
      ))}
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  photo: { width: '100%', alignSelf: 'center', borderRadius: radius.button },
});
