import { useEffect, useState } from 'react';
import { useCallController } from '../../context/CallContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { usePermission } from '../permissions/usePermission';
import { useSpokenPrompt } from '../prompts/useSpokenPrompt';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useIsForeground } from '../ui/useIsForeground';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';

export const RINGTONE_DURATION_MS = 3000;
export const LISTENING_DURATION_MS = 9000;
const SILENCE_DURATION_MS = 1500;
const AUTO_ANSWER_DELAY_SEC = 10;

/** Returns whether this device answers a call from callerId by itself. */
function useCanAutoAnswer(callerId) {
  const { autoAnswerUserIds } = useDeviceSettings().settings;
  const isQuietHours = useIsQuietHours();
  const isForeground = useIsForeground();
  const hasMicrophone = usePermission('microphone').status === 'granted';
  return autoAnswerUserIds.includes(callerId) && !isQuietHours && isForeground && hasMicrophone;
}

/**
 * Rings, speaks announcement, listens for an answer, and repeats; the three never overlap. With
 * auto-answer it rings once, and then counts remainingSec down while it listens. onRefusal cancels
 * the countdown, and the call keeps ringing unless onDecline follows.
 * @returns {{voiceHint: string|null, isListening: boolean, remainingSec: number|null}}
 */
export function useRingCycle({ callerId, announcement }) {
  const { callMedia } = useServices();
  const { translate } = useLocale();
  const { answerCall, declineCall } = useCallController();
  const isAutoAnswerOn = useCanAutoAnswer(callerId);
  const [hasHeardRefusal, setHasHeardRefusal] = useState(false);
  const canAutoAnswer = isAutoAnswerOn && !hasHeardRefusal;
  const [isRinging, setIsRinging] = useState(true);
  // A refusal changes the text only at the next ring, because a new text would stop the listening.
  const [speaksCountdown] = useKeyedState(`${isRinging}:${isAutoAnswerOn}`, canAutoAnswer);
  const [remainingSec, setRemainingSec] = useKeyedState(canAutoAnswer, AUTO_ANSWER_DELAY_SEC);
  const countdown = translate('calls.incoming.countdown', { count: AUTO_ANSWER_DELAY_SEC });

  const { isSpeaking, isListening, voiceHint } = useSpokenPrompt({
    vocabulary: 'call',
    text: speaksCountdown ? `${announcement} ${countdown}.` : announcement,
    isPaused: isRinging,
    onAccept: answerCall,
    onDecline: declineCall,
    onRefusal: () => setHasHeardRefusal(true),
  });
  const isSilent = !isRinging && !isSpeaking;
  const silenceDurationMs = voiceHint ? LISTENING_DURATION_MS : SILENCE_DURATION_MS;

  function advanceCountdown() {
    if (remainingSec > 1) setRemainingSec(remainingSec - 1);
    else answerCall();
  }

  useEffect(() => {
    if (!isRinging) return undefined;
    callMedia.startRingtone();
    return () => callMedia.stopRingtone();
  }, [callMedia, isRinging]);
  useTimeout(() => setIsRinging(false), isRinging ? RINGTONE_DURATION_MS : null);
  useTimeout(() => setIsRinging(true), isSilent && !canAutoAnswer ? silenceDurationMs : null);
  useTimeout(advanceCountdown, isSilent && canAutoAnswer ? 1000 : null, remainingSec);

  return { voiceHint, isListening, remainingSec: canAutoAnswer ? remainingSec : null };
}
