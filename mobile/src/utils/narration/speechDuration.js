const TYPICAL_MS_PER_CHARACTER = 70;
const TIMEOUT_MARGIN_MS = 5000;

export function estimateSpeechDurationMs(text) {
  return text.length * TYPICAL_MS_PER_CHARACTER;
}

export function estimateNarrationMs({ text, recording }) {
  return recording?.durationMs ?? estimateSpeechDurationMs(text ?? '');
}

/** Returns a duration that even a slow voice does not exceed. */
export function computeSpeechTimeoutMs(text) {
  return TIMEOUT_MARGIN_MS + 2 * estimateSpeechDurationMs(text);
}
