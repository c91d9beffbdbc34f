import { logWarning } from '../logWarning';
import { listExpectedPhrases, parseVoiceAnswer } from './voiceAnswers';

// Prevents a busy loop when the recognizer ends as soon as it starts.
const RESTART_DELAY_MS = 250;
// iOS finalizes a result seconds late, so an interim result counts once it has stopped changing.
const INTERIM_DEBOUNCE_MS = 1200;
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
 * @param {(failure: {canRestart: boolean}) => void} options.onFailure Called for each error.
 */
export function listenForAnswer(
  recognition,
  { language, allowsServer, vocabulary, onStart, onConfirm, onAnswer, onFailure },
) {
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
    clearTimeout(interimTimeoutId);
    const answer = parseVoiceAnswer(transcript, vocabulary);
    if (answer && isFinal) {
      submitAnswer(answer);
    } else if (answer) {
      interimTimeoutId = setTimeout(() => submitAnswer(answer), INTERIM_DEBOUNCE_MS);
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
