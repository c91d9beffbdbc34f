import { differenceInMinutes } from 'date-fns';

export function getPeerId(call, userId) {
  return call.callerId === userId ? call.calleeId : call.callerId;
}

/** Returns what a finished call was for userId: missed, declined, unanswered, incoming or outgoing. */
export function classifyCall({ state, calleeId }, userId) {
  const isIncoming = calleeId === userId;
  if (state === 'ended') return isIncoming ? 'incoming' : 'outgoing';
  return isIncoming ? state : 'unanswered';
}

/** Returns the whole minutes of an answered call, at least 1, or null. */
export function getDurationMin({ answeredAt, endedAt }) {
  return answeredAt && Math.max(1, differenceInMinutes(endedAt, answeredAt));
}

/**
 * Returns the calls that userId missed after the call lastSeenCallId, except those followed by
 * another call with the same member. calls are ordered newest first.
 */
export function listNewMissedCalls(calls, userId, lastSeenCallId) {
  const contactedIds = new Set();
  const missedCalls = [];
  for (const call of calls) {
    if (call.id === lastSeenCallId) break;
    if (classifyCall(call, userId) !== 'missed') {
      contactedIds.add(getPeerId(call, userId));
    } else if (!contactedIds.has(call.callerId)) {
      missedCalls.push(call);
    }
  }
  return missedCalls;
}
