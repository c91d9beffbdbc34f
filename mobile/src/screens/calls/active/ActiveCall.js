import { useEffect, useState } from 'react';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import CallActions from '../CallActions';
import CallLayout from '../CallLayout';
import CallControls from './CallControls';
import CallNotice from './CallNotice';
import HangUpButton from './HangUpButton';
import VideoCallLayout from './VideoCallLayout';

/** Renders a string inside a text element, so that each tick re-renders nothing else. */
function CallDuration({ connectedAtMs }) {
  const { translate, formatTimer } = useLocale();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [connectedAtMs]);

  return connectedAtMs
    ? formatTimer(Math.max(0, nowMs - connectedAtMs))
    : translate('calls.status.connecting');
}

export default function ActiveCall({ call, media, connectedAtMs, peer }) {
  const { isSenior } = useSession();
  const { simpleMode } = useDeviceSettings().settings;
  const status = <CallDuration connectedAtMs={connectedAtMs} />;
  const notice = <CallNotice call={call} media={media} connectedAtMs={connectedAtMs} peer={peer} />;
  const actions = (
    <CallActions>
      {!(isSenior && simpleMode) && <CallControls media={media} />}
      <HangUpButton />
    </CallActions>
  );

  if (call.kind === 'voice') {
    return (
      <CallLayout member={peer} status={status} actions={actions}>
        {notice}
      </CallLayout>
    );
  }
  return (
    <VideoCallLayout media={media} peer={peer} status={status} notice={notice} actions={actions} />
  );
}
