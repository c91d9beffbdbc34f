const TIMEOUT_MARGIN_MS = 5000;
// A slow voice takes about 90 ms per character.
const SPEECH_TIMEOUT_MS_PER_CHARACTER = 130;
const MAX_RECORDING_DURATION_MS = 300_000;

export function computeSpeechTimeoutMs(text) {
  return TIMEOUT_MARGIN_MS + text.length * SPEECH_TIMEOUT_MS_PER_CHARACTER;
}

/**
 * Runs one voice at a time across the speech engine and the audio player. Each start function
 * calls `onEnd(outcome)` once, and returns a cancel function that never stops a later narration.
 */
export function createNarrator({ speech, audioPlayer }) {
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

    startAudio: ({ uri, durationMs, offsetMs }, onEnd) =>
      startNarration(
        {
          startEngine: () => audioPlayer.playAudio(uri, { offsetMs }),
          stopEngine: audioPlayer.stopAudio,
          timeoutMs: (durationMs ?? MAX_RECORDING_DURATION_MS) - offsetMs + 2 * TIMEOUT_MARGIN_MS,
        },
        onEnd,
      ),
  };
}
