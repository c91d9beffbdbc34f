const EXPECTED_END = { hasHint: false, canRetry: false, displayDurationMs: 2500 };
const FINAL_FAILURE = { hasHint: true, canRetry: false, displayDurationMs: 12_000 };
const TRANSIENT_FAILURE = { ...FINAL_FAILURE, canRetry: true };

// With isSpoken, the text completes a sentence that begins with the callee's name, and is spoken.
const OUTCOMES = {
  hung_up: EXPECTED_END,
  declined_locally: EXPECTED_END,
  call_not_ringing: EXPECTED_END,
  declined: { ...FINAL_FAILURE, isSpoken: true },
  already_in_call: FINAL_FAILURE,
  microphone_denied: FINAL_FAILURE,
  callee_microphone_denied: { ...FINAL_FAILURE, isSpoken: true },
  plan_expired: FINAL_FAILURE,
  unavailable: FINAL_FAILURE,
  no_answer: TRANSIENT_FAILURE,
  busy: { ...TRANSIENT_FAILURE, isSpoken: true },
  connection_lost: TRANSIENT_FAILURE,
  network_error: TRANSIENT_FAILURE,
  microphone_unavailable: TRANSIENT_FAILURE,
  callee_microphone_unavailable: { ...TRANSIENT_FAILURE, isSpoken: true },
  failed: TRANSIENT_FAILURE,
};

function getOutcomeName(outcome, { isCaller, isSenior }) {
  if (outcome === 'declined' && !isCaller) return 'declined_locally';
  // The callee gets these only for a failure on another of their devices.
  if (outcome.startsWith('callee_') && !isCaller) return 'failed';
  if (outcome.startsWith('plan_') && isSenior) return 'unavailable';
  return outcome in OUTCOMES ? outcome : 'failed';
}

/** Returns how to present outcome, which is an endReason or an error code. */
export function describeOutcome(outcome, { isCaller, isSenior }) {
  const name = getOutcomeName(outcome, { isCaller, isSenior });
  return { ...OUTCOMES[name], name, canRetry: isCaller && OUTCOMES[name].canRetry };
}
