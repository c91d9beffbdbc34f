import { logWarning } from '../logWarning';
import { listExpectedPhrases, parseVoiceAnswer } from './voiceAnswers';

// Prevents a busy loop when the recognizer ends as soon as it starts.
const RESTART_DELAY_MS = 250;
// iOS finalizes a result seconds late, so an interim result counts once it has stopped changing.
const INTERIM_DEBOUNCE_MS = 1200;

/**
 * Listens until one answer is recognized, and restarts the recognizer whenever it stops by itself.
 * Calls onFailure when it cannot run. Returns a function that turns the microphone off.
 */
export function listenForAnswer(recognition, { language, vocabulary, onAnswer, onFailure }) {
  let restartTimeoutId;
  let interimTimeoutId;

  function stopListening() {
    clearTimeout(restartTimeoutId);
    clearTimeout(interimTimeoutId);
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

  function handleEnd({ canRestart }) {
    if (canRestart) {
      restartTimeoutId = setTimeout(startSession, RESTART_DELAY_MS);
    } else {
      onFailure();
    }
  }

  async function startSession() {
    try {
      await recognition.startListening({
        language,
        phrases: listExpectedPhrases(vocabulary, language),
        onTranscript: handleTranscript,
        onEnd: handleEnd,
      });
    } catch (error) {
      logWarning('Speech recognition failed to start', error);
      onFailure();
    }
  }

  startSession();
  return stopListening;
}
