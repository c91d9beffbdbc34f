export function getPeerId(call, userId) {
  return call.callerId === userId ? call.calleeId : call.callerId;
}

export function isMissedBy(call, userId) {
  return call.state === 'missed' && call.calleeId === userId;
}

/**
 * Counts the calls that userId missed after the call lastSeenCallId, except those followed by another
 * call with the same member. calls are ordered newest first.
 */
export function countMissedCalls(calls, userId, lastSeenCallId) {
  const contactedIds = new Set();
  let missedCount = 0;
  for (const call of calls) {
    if (call.id === lastSeenCallId) break;
    if (!isMissedBy(call, userId)) {
      contactedIds.add(getPeerId(call, userId));
    } else if (!contactedIds.has(call.callerId)) {
      missedCount += 1;
    }
  }
  return missedCount;
}
