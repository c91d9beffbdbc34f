import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import CallNotice from './active/CallNotice';
import HangUpButton from './active/HangUpButton';
import CallActions from './CallActions';
import CallLayout from './CallLayout';

/** The wait for an answer, and the callee's short wait after pressing Answer. */
export default function OutgoingCall({ phase, call, media, peer, isCaller }) {
  const { translate } = useLocale();
  const status = translate(isCaller ? 'calls.status.calling' : 'calls.status.connecting');
  useAnnouncement(status);
  const actions = (
    <CallActions>
      <HangUpButton />
    </CallActions>
  );

  return (
    <CallLayout member={peer} status={status} actions={actions} isRinging={phase === 'outgoing'}>
      {media && <CallNotice call={call} media={media} peer={peer} />}
    </CallLayout>
  );
}
