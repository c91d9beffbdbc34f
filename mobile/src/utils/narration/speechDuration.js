const TYPICAL_MS_PER_CHARACTER = 70;
const TIMEOUT_MARGIN_MS = 5000;
const MIN_RECORDING_DURATION_MS = 1000;

/** Whether a recording is long enough to replace its text. An unknown durationMs counts as such. */
export function canHoldSpeech({ durationMs }) {
  return (durationMs ?? Infinity) >= MIN_RECORDING_DURATION_MS;
}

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
