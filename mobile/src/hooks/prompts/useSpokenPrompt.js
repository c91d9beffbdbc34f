import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useInteractions } from '../../context/settings/InteractionContext';
import { PROMPT_TIMEOUT_MS } from '../../utils/prompts/promptTimeout';
import { useNarration } from '../narration/useNarration';
import { useIsForeground } from '../ui/useIsForeground';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';
import { useRecognition } from './useRecognition';

/**
 * Speaks text, then listens for one answer, in a component that PromptOutlet mounts while it is the
 * active prompt. In the background it is silent, with the microphone off.
 *
 * @param {object} options
 * @param {string} options.text Followed by "Say yes or no" when the recognizer can be relied on.
 * @param {import('../../utils/prompts/voiceAnswers').VocabularyName} [options.vocabulary]
 * @param {boolean} [options.isPaused] Stops speaking and listening; text is repeated afterwards.
 * @param {() => void} options.onAccept
 * @param {() => void} [options.onDecline]
 * @param {() => void} [options.onRefusal] Called for any "no", even one that is not an answer.
 * @param {() => void} [options.onTimeout] Called after PROMPT_TIMEOUT_MS.
 * @returns {{isSpeaking: boolean, isListening: boolean, voiceHint: string|null}} voiceHint is for
 *   PromptLayout, which shows it while isListening. It is null when only the buttons work.
 */
export function useSpokenPrompt({
  text,
  vocabulary = 'yesNo',
  isPaused = false,
  onAccept,
  onDecline,
  onRefusal,
  onTimeout,
}) {
  const { translate } = useLocale();
  const { status, support, hasWorked, recordResult, startListening } = useRecognition();
  const { reportSpokenAnswer } = useInteractions();
  const isForeground = useIsForeground();
  const [hasStoppedListening, setHasStoppedListening] = useKeyedState(text, false);
  const instruction = translate(`prompts.voiceHints.${vocabulary}`);
  // An untried or failed recognizer still listens, but without the spoken instruction.
  const isReliable = status === 'ready' && (hasWorked ?? !support.needsTrial);
  // Decided once for each reading, because a change of text would start the narration again.
  const [speaksInstruction] = useKeyedState(`${isPaused}:${status}:${text}`, isReliable);

  useTimeout(onTimeout, onTimeout ? PROMPT_TIMEOUT_MS : null);
  const { isSpeaking, isFinished } = useNarration({
    text: speaksInstruction ? `${text} ${instruction}` : text,
    activity: null,
    replayKey: String(isPaused),
    isPaused: isPaused || status === 'loading',
  });

  const acceptsVoice = status === 'ready' && !hasStoppedListening;
  const shouldListen = acceptsVoice && isFinished && isForeground;
  const [hasStarted, setHasStarted] = useKeyedState(shouldListen, false);

  const handleAnswer = useEffectEvent((answer) => {
    recordResult(true);
    setHasStoppedListening(true);
    reportSpokenAnswer();
    if (answer === 'accept') onAccept();
    else onDecline?.();
  });

  const handleRefusal = useEffectEvent(() => onRefusal?.());

  const handleFailure = useEffectEvent(({ canRestart }) => {
    recordResult(false);
    if (!canRestart) setHasStoppedListening(true);
  });

  useEffect(() => {
    if (!shouldListen) return undefined;
    return startListening({
      vocabulary,
      onStart: () => setHasStarted(true),
      onConfirm: () => recordResult(true),
      onAnswer: (answer) => handleAnswer(answer),
      onRefusal: () => handleRefusal(),
      onFailure: (failure) => handleFailure(failure),
    });
  }, [shouldListen, startListening, vocabulary, recordResult, setHasStarted]);

  return {
    isSpeaking,
    isListening: hasStarted && isReliable,
    voiceHint: acceptsVoice ? instruction : null,
  };
}
