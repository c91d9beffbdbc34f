import { differenceInMinutes } from 'date-fns';

export function getPeerId(call, userId) {
  return call.callerId === userId ? call.calleeId : call.callerId;
}

export function getCallBackKind({ kind }) {
  return kind === 'voice' ? 'voice' : 'video';
}

// The category of a call that was never answered, by endReason. Every other reason is a failure.
const UNANSWERED_CATEGORIES = {
  declined: { caller: 'declinedByCallee', callee: 'declined' },
  no_answer: { caller: 'unanswered', callee: 'missed' },
  hung_up: { caller: 'cancelled', callee: 'missed' },
  busy: { caller: 'busy', callee: 'missedWhileBusy' },
};

/** Returns what a finished call was for userId, as a key of the translations in `calls.history`. */
export function classifyCall({ state, endReason, calleeId }, userId) {
  const isIncoming = calleeId === userId;
  if (state !== 'ended') {
    return UNANSWERED_CATEGORIES[endReason]?.[isIncoming ? 'callee' : 'caller'] ?? 'failed';
  }
  if (endReason === 'connection_lost') return 'dropped';
  return isIncoming ? 'incoming' : 'outgoing';
}

export function isMissedBy({ state, calleeId }, userId) {
  return state === 'missed' && calleeId === userId;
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
    if (!isMissedBy(call, userId)) {
      contactedIds.add(getPeerId(call, userId));
    } else if (!contactedIds.has(call.callerId)) {
      missedCalls.push(call);
    }
  }
  return missedCalls;
}
