import { AnswerButtons } from '../../components';
import { useCallController } from '../../context/CallContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useRingCycle } from '../../hooks/calls/useRingCycle';
import { capitalizeFirstLetter } from '../../utils/text';
import VoiceHint from '../prompts/VoiceHint';
import CallLayout from './CallLayout';

export default function IncomingCall({ call, peer }) {
  const { translate, describeRelationship } = useLocale();
  const { isSenior } = useSession();
  const { answerCall, declineCall } = useCallController();
  const name = peer.displayName;
  // A relationship describes the member to the senior only.
  const relative = isSenior && peer.relationship && describeRelationship(peer.relationship);
  const { voiceHint, isListening, remainingSec } = useRingCycle({
    callerId: call.callerId,
    announcement: relative
      ? translate('calls.incoming.spokenWithRelative', { name, relative })
      : translate('calls.incoming.spoken', { name }),
  });

  function describeStatus() {
    if (remainingSec !== null)
      return translate('calls.incoming.countdown', { count: remainingSec });
    if (call.kind === 'guided' || !relative) return translate(`calls.incoming.kinds.${call.kind}`);
    return translate('calls.incoming.title', { name: capitalizeFirstLetter(relative) });
  }

  const actions = (
    <AnswerButtons
      onDecline={declineCall}
      onAccept={answerCall}
      decline={{ variant: 'danger', label: translate('calls.decline') }}
      accept={{
        variant: 'success',
        icon: call.kind === 'voice' ? 'call' : 'videocam',
        label: translate('calls.answer'),
      }}
    />
  );

  return (
    <CallLayout member={peer} status={describeStatus()} actions={actions} isRinging>
      {voiceHint ? <VoiceHint text={voiceHint} isListening={isListening} /> : null}
    </CallLayout>
  );
}
