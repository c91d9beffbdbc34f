import { computeSpeechTimeoutMs, estimateSpeechDurationMs } from './speechDuration';

const AUDIO_TIMEOUT_MARGIN_MS = 10_000;
const MAX_RECORDING_DURATION_MS = 300_000;
// The time that a screen reader takes to name the control that has just received focus.
export const FOCUS_ANNOUNCEMENT_MS = 2000;

/**
 * Runs one voice at a time across the speech engine and the audio player. Each start function
 * calls `onEnd(outcome)` once, and returns a cancel function that never stops a later narration.
 */
export function createNarrator({ speech, audioPlayer, screenReader }) {
  let activeNarration = null;

  function startNarration({ startEngine, stopEngine, timeoutMs }, onEnd) {
    activeNarration?.stopEngine();
    const narration = { stopEngine, isSettled: false };
    activeNarration = narration;
    // An engine can omit its final event, and a download can stall.
    const timeoutId = setTimeout(() => settleNarration('stopped'), timeoutMs);

    function cancelNarration() {
      narration.isSettled = true;
      clearTimeout(timeoutId);
      if (activeNarration !== narration) return;
      activeNarration = null;
      stopEngine();
    }

    function settleNarration(outcome) {
      if (narration.isSettled) return;
      cancelNarration();
      onEnd(outcome);
    }

    startEngine().then(settleNarration);
    return cancelNarration;
  }

  return {
    startSpeech: ({ text, language }, onEnd) =>
      startNarration(
        {
          startEngine: () => speech.speakText(text, { language }),
          stopEngine: speech.stopSpeaking,
          timeoutMs: computeSpeechTimeoutMs(text),
        },
        onEnd,
      ),

    /** Has the screen reader speak text. Android reports no end, so the duration is estimated. */
    startAnnouncement({ text }, onEnd) {
      activeNarration?.stopEngine();
      screenReader.announceText(text);
      const durationMs = FOCUS_ANNOUNCEMENT_MS + estimateSpeechDurationMs(text);
      const timeoutId = setTimeout(() => onEnd('done'), durationMs);
      return () => clearTimeout(timeoutId);
    },

    startAudio: ({ uri, durationMs, offsetMs }, onEnd) =>
      startNarration(
        {
          startEngine: () => audioPlayer.playAudio(uri, { offsetMs }),
          stopEngine: audioPlayer.stopAudio,
          timeoutMs: (durationMs ?? MAX_RECORDING_DURATION_MS) - offsetMs + AUDIO_TIMEOUT_MARGIN_MS,
        },
        onEnd,
      ),
  };
}
