const MICROPHONE_ERRORS = { microphone_denied: 'denied', microphone_unavailable: 'unavailable' };

function buildEndRequest(callId, outcome) {
  if (outcome === 'declined') return ['call:decline', { callId }];
  const microphoneError = MICROPHONE_ERRORS[outcome];
  const isConnectionLost = outcome !== 'hung_up' && !microphoneError;
  return ['call:end', { callId, isConnectionLost, microphoneError }];
}

/** Keeps the end of each call, and its cause, until the server has acknowledged it. */
export function createEndRequests(trySendRequest) {
  const outcomesByCallId = new Map();

  return {
    addRequest: (callId, outcome) => outcomesByCallId.set(callId, outcome),
    hasRequest: (callId) => outcomesByCallId.has(callId),

    async sendRequests() {
      for (const [callId, outcome] of outcomesByCallId) {
        const response = await trySendRequest(...buildEndRequest(callId, outcome));
        if (response) outcomesByCallId.delete(callId);
      }
    },
  };
}
