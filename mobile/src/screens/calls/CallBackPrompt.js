import { AnswerButtons, FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useDescribeCallTime } from '../../hooks/calls/useDescribeCallTime';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { useSpokenPrompt } from '../../hooks/prompts/useSpokenPrompt';
import { getCallBackKind } from '../../utils/calls/callHistory';
import CallLayout from './CallLayout';

/** "Call back now?" for call, which the senior missed. */
export default function CallBackPrompt({ caller, call, onClose }) {
  const { translate, describeMember } = useLocale();
  const startCall = useStartCall();
  const time = useDescribeCallTime()(call);
  const question = translate('calls.callBackPrompt.question');
  const name = caller.relationship ? `${describeMember(caller)},` : caller.displayName;
  const summary = translate('calls.callBackPrompt.spoken', { name, time });

  function returnCall() {
    onClose();
    startCall(caller, getCallBackKind(call));
  }

  const answers = { onAccept: returnCall, onDecline: onClose };
  const { isListening, voiceHint } = useSpokenPrompt({
    // summary already ends in a full stop when time is in English ("p.m.").
    text: `${summary.replace(/\.?$/, '.')} ${question}`,
    onTimeout: onClose,
    ...answers,
  });

  return (
    <FullScreenOverlay label={question} onBack={onClose}>
      <CallLayout
        member={caller}
        status={translate('calls.contacts.missed', { time })}
        question={question}
        voiceHint={voiceHint}
        isListening={isListening}
        actions={<AnswerButtons {...answers} />}
      />
    </FullScreenOverlay>
  );
}
