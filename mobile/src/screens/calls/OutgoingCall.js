import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import PromptLayout from '../prompts/PromptLayout';
import CallNotice from './active/CallNotice';
import HangUpButton from './active/HangUpButton';
import CallIdentity from './CallIdentity';

/** The wait for an answer, and the callee's short wait after pressing Answer. */
export default function OutgoingCall({ phase, call, media, peer, isCaller }) {
  const { translate } = useLocale();
  const status = translate(isCaller ? 'calls.status.calling' : 'calls.status.connecting');
  useAnnouncement(status);

  return (
    <PromptLayout actions={<HangUpButton />}>
      <CallIdentity member={peer} status={status} isRinging={phase === 'outgoing'}>
        {media && <CallNotice call={call} media={media} peer={peer} />}
      </CallIdentity>
    </PromptLayout>
  );
}
