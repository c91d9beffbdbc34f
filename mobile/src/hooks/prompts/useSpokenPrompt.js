import { useEffect, useEffectEvent } from 'react';
import { useActivity, useIsPreempted } from '../../context/ActivityContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { listenForAnswer } from '../../utils/prompts/answerListener';
import { PROMPT_TIMEOUT_MS } from '../../utils/prompts/promptTimeout';
import { useIsSuspended } from '../narration/useIsSuspended';
import { useNarration } from '../narration/useNarration';
import { useKeyedState } from '../ui/useKeyedState';
import { useTimeout } from '../ui/useTimeout';
import { useCanListen } from './useCanListen';

/**
 * While the caller is mounted: registers `activity`, speaks text, then listens for one answer.
 * It is silent, with the microphone off, in the background and while `activity` is preempted.
 *
 * @param {object} options
 * @param {'call'|'reminder'|'prompt'} [options.activity]
 * @param {string} options.text Followed by "Say yes or no" when voice commands can run.
 * @param {'yesNo'|'acknowledge'|'call'} [options.vocabulary]
 * @param {boolean} [options.isPaused] Stops speaking and listening; text is repeated afterwards.
 * @param {() => void} options.onAccept
 * @param {() => void} [options.onDecline]
 * @param {() => void} [options.onTimeout] Called after PROMPT_TIMEOUT_MS without preemption.
 * @returns {{isSpeaking: boolean, isListening: boolean, voiceHint: string|null}} voiceHint is for
 *   PromptLayout, and is null when only the buttons work.
 */
export function useSpokenPrompt({
  activity = 'prompt',
  text,
  vocabulary = 'yesNo',
  isPaused = false,
  onAccept,
  onDecline,
  onTimeout,
}) {
  const { recognition } = useServices();
  const { language, translate } = useLocale();
  const canListen = useCanListen();
  const isPreempted = useIsPreempted(activity);
  const isSuspended = useIsSuspended(activity);
  const [hasStoppedListening, setHasStoppedListening] = useKeyedState(text, false);
  const instruction = translate(`prompts.voiceHints.${vocabulary}`);

  useActivity(activity);
  useTimeout(onTimeout, onTimeout && !isPreempted ? PROMPT_TIMEOUT_MS : null);
  const { isSpeaking, isFinished } = useNarration({
    text: canListen ? `${text} ${instruction}` : text,
    activity,
    replayKey: String(isPaused),
    isPaused: isPaused || canListen === null,
  });

  const acceptsVoice = Boolean(canListen) && !hasStoppedListening;
  const isListening = acceptsVoice && isFinished && !isSuspended;

  const handleAnswer = useEffectEvent((answer) => {
    setHasStoppedListening(true);
    if (answer === 'accept') onAccept();
    else onDecline?.();
  });

  useEffect(() => {
    if (!isListening) return undefined;
    return listenForAnswer(recognition, {
      language,
      vocabulary,
      onAnswer: (answer) => handleAnswer(answer),
      onFailure: () => setHasStoppedListening(true),
    });
  }, [isListening, recognition, language, vocabulary, setHasStoppedListening]);

  return { isSpeaking, isListening, voiceHint: acceptsVoice ? instruction : null };
}
