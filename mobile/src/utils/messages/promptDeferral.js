import { addHours, differenceInDays } from 'date-fns';
import { isRepeatDue } from '../prompts/repeatTime';

// An unread message is offered again after these delays.
const REPEAT_DELAY_HOURS = { accepted: 1, unanswered: 1, declined: 24 };
const MAX_MESSAGE_AGE_DAYS = 7;

/** Postpones the unread ones among messages, after a prompt that ended with outcome. */
export function buildDeferral(messages, outcome, now) {
  return {
    messageIds: messages.filter(({ isRead }) => !isRead).map(({ id }) => id),
    repeatAtMs: addHours(now, REPEAT_DELAY_HOURS[outcome]).getTime(),
  };
}

function listDeferredIds(deferral, now) {
  return !deferral || isRepeatDue(deferral.repeatAtMs, now) ? [] : deferral.messageIds;
}

/**
 * Returns the oldest unread one of messages, which are newest first, when any unread one is recent
 * and not deferred. Otherwise it returns null.
 */
export function findMessageToOffer(messages, deferral, now) {
  const deferredIds = listDeferredIds(deferral, now);
  const canOffer = ({ id, isRead, receivedAt }) =>
    !isRead &&
    !deferredIds.includes(id) &&
    differenceInDays(now, receivedAt) < MAX_MESSAGE_AGE_DAYS;
  return messages.some(canOffer) ? messages.findLast(({ isRead }) => !isRead) : null;
}
