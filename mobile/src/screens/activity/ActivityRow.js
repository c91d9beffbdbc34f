import { Badge, Button, Icon, IconButton, IconTile } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { isAwaitingCall } from '../../utils/activity/activityItems';
import { getCallBackKind } from '../../utils/calls/callHistory';
import { capitalizeFirstLetter } from '../../utils/text';
import StoryThumbnail from '../shared/StoryThumbnail';
import ActivityRowFrame from './ActivityRowFrame';

const THUMBNAIL_SIZE = 48;

function CallBackButton({ call }) {
  const { translate } = useLocale();
  const { senior } = useGroup();
  const startCall = useStartCall();
  const kind = call ? getCallBackKind(call) : 'video';
  if (!senior) return null;

  return (
    <Button
      variant="success"
      shape="compact"
      icon={kind === 'video' ? 'videocam' : 'call'}
      label={translate('activity.call')}
      aria-label={`${translate('activity.call')} ${senior.displayName}`}
      onPress={() => startCall(senior, kind)}
    />
  );
}

function PlayButton({ item, timeText, playback }) {
  const { translate } = useLocale();
  const isPlaying = playback.getStatus(item) === 'playing';
  return (
    <IconButton
      icon={isPlaying ? 'stop' : 'play'}
      variant={item.isOpen ? 'primary' : 'tinted'}
      label={translate(`activity.voice.${isPlaying ? 'stop' : 'play'}`, { time: timeText })}
      onPress={() => playback.togglePlayback(item)}
    />
  );
}

/** description comes from useDescribeItem, and playback from useReplyPlayback. */
export default function ActivityRow({ item, description, timeText, playback, isNew = false }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { icon, tone, title, details, destination, warning, story } = description;
  const needsCall = isAwaitingCall(item);
  const playbackStatus = playback.getStatus(item);
  const timeDetail = description.describeTime?.(timeText) ?? timeText;
  const separator = description.hasLongDetails ? '\n' : '\u00A0· ';
  const subtitle =
    playbackStatus === 'idle'
      ? capitalizeFirstLetter([...details, timeDetail].join(separator))
      : translate(`activity.voice.${playbackStatus}`);
  const newLabel = isNew && !warning && translate('activity.new');

  function renderLeading() {
    if (needsCall) return null;
    if (story) return <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />;
    return <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
  }

  function renderAction() {
    if (needsCall) return <CallBackButton call={item.call} />;
    return item.recording && <PlayButton item={item} timeText={timeText} playback={playback} />;
  }

  return (
    <ActivityRowFrame
      isHighlighted={needsCall}
      leading={renderLeading()}
      title={title}
      subtitle={subtitle}
      badge={
        warning ? (
          <Badge icon="eye-off" tone="warning" label={warning} />
        ) : (
          newLabel && <Badge icon="sparkles" label={newLabel} />
        )
      }
      trailing={story && icon === 'heart' && <Icon name="heart" color="dangerText" />}
      action={renderAction()}
      label={[newLabel, title, subtitle].filter(Boolean).join(', ')}
      onPress={destination && (() => openRoute(destination.routeName, destination.params))}
    />
  );
}
