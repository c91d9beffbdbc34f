import { logWarning } from '../logWarning';
import { containsRefusal, listExpectedPhrases, parseVoiceAnswer } from './voiceAnswers';

// Prevents a busy loop when the recognizer ends as soon as it starts.
const RESTART_DELAY_MS = 250;
// iOS finalizes a result seconds late, so an interim result counts once it has stopped changing. The
// delay outlasts a slow speaker's pause in "okay… but not now", and is longer for doneLater, whose
// false accept records a completion.
const INTERIM_DEBOUNCE_MS = 1800;
const DONE_LATER_DEBOUNCE_MS = 3000;
// iOS reports a missing model, or that Dictation is off, just after its `start` event.
const CONFIRMATION_DELAY_MS = 1000;

/**
 * Listens until one answer is recognized, and restarts the recognizer whenever it stops by itself.
 * Returns a function that turns the microphone off.
 *
 * @param {object} options
 * @param {() => void} options.onStart Called each time the microphone has opened.
 * @param {() => void} [options.onConfirm] Called each time a session has kept running.
 * @param {(answer: 'accept'|'decline') => void} options.onAnswer
 * @param {() => void} [options.onRefusal] Called at once for each result, interim too, that has a
 *   declining phrase anywhere in it.
 * @param {(failure: {canRestart: boolean}) => void} options.onFailure Called for each error.
 */
export function listenForAnswer(
  recognition,
  { language, allowsServer, vocabulary, onStart, onConfirm, onAnswer, onRefusal, onFailure },
) {
  const debounceMs = vocabulary === 'doneLater' ? DONE_LATER_DEBOUNCE_MS : INTERIM_DEBOUNCE_MS;
  let restartTimeoutId;
  let interimTimeoutId;
  let confirmationTimeoutId;

  function stopListening() {
    clearTimeout(restartTimeoutId);
    clearTimeout(interimTimeoutId);
    clearTimeout(confirmationTimeoutId);
    recognition.stopListening();
  }

  function submitAnswer(answer) {
    stopListening();
    onAnswer(answer);
  }

  function handleTranscript({ transcript, isFinal }) {
    if (!transcript) return;
    clearTimeout(interimTimeoutId);
    if (onRefusal && containsRefusal(transcript, vocabulary)) onRefusal();
    const answer = parseVoiceAnswer(transcript, vocabulary);
    if (answer && isFinal) {
      submitAnswer(answer);
    } else if (answer) {
      interimTimeoutId = setTimeout(() => submitAnswer(answer), debounceMs);
    }
  }

  function handleStart() {
    clearTimeout(confirmationTimeoutId);
    confirmationTimeoutId = setTimeout(() => onConfirm?.(), CONFIRMATION_DELAY_MS);
    onStart();
  }

  function handleEnd({ canRestart, hasFailed }) {
    clearTimeout(confirmationTimeoutId);
    if (canRestart) restartTimeoutId = setTimeout(startSession, RESTART_DELAY_MS);
    if (hasFailed) onFailure({ canRestart });
  }

  async function startSession() {
    try {
      await recognition.startListening({
        language,
        allowsServer,
        phrases: listExpectedPhrases(vocabulary, language),
        onStart: handleStart,
        onTranscript: handleTranscript,
        onEnd: handleEnd,
      });
    } catch (error) {
      logWarning('Speech recognition failed to start', error);
      onFailure({ canRestart: false });
    }
  }

  startSession();
  return stopListening;
}
