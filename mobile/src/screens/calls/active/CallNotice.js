import { Banner } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';

function selectNotice({ call, media, connectedAtMs, isVideoUnplayable }) {
  if (connectedAtMs && !media.isConnected) return { name: 'reconnecting', icon: 'sync' };
  if (media.isMuted) return { name: 'muted', icon: 'mic-off' };
  if (media.isRemoteMuted) return { name: 'remoteMuted', icon: 'mic-off', tone: 'accent' };
  if (call.kind !== 'voice' && !media.hasCamera) {
    return { name: 'noCamera', icon: 'videocam-off', tone: 'accent' };
  }
  if (media.isCameraInterrupted) {
    return { name: 'cameraInterrupted', icon: 'videocam-off', tone: 'accent' };
  }
  if (isVideoUnplayable) return { name: 'videoAfterCall', icon: 'film', tone: 'accent' };
  return null;
}

/** The most important reason why a member cannot hear or see something, if there is one. */
export default function CallNotice({ peer, maxScale, ...callState }) {
  const { translate } = useLocale();
  const notice = selectNotice(callState);
  if (!notice) return null;
  const message = translate(`calls.notices.${notice.name}`, { name: peer.displayName });
  return <Banner tone={notice.tone} icon={notice.icon} message={message} maxScale={maxScale} />;
}
