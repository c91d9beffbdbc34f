const AUDIO_REWIND_MS = 3000;
// Slower than real voices, so that the estimate repeats a sentence and never skips one.
const SPEECH_MS_PER_CHARACTER = 100;
const COMPLETE_SENTENCES_PATTERN = /^[\s\S]*(?:[.!?…]\s|\n)/;

/** Android's speech engine cannot pause, so the spoken length is estimated from elapsedMs. */
function removeSpokenSentences(text, elapsedMs) {
  const spokenText = text.trimEnd().slice(0, elapsedMs / SPEECH_MS_PER_CHARACTER);
  const [completeSentences = ''] = spokenText.match(COMPLETE_SENTENCES_PATTERN) ?? [];
  return text.slice(completeSentences.length);
}

/**
 * Returns where a narration resumes after it ran for elapsedMs: a recording shortly before the
 * pause, and speech at the start of the interrupted sentence.
 */
export function computeResumePosition({ offsetMs, unspokenText }, elapsedMs) {
  return {
    offsetMs: offsetMs + Math.max(0, elapsedMs - AUDIO_REWIND_MS),
    unspokenText: unspokenText && removeSpokenSentences(unspokenText, elapsedMs),
  };
}
