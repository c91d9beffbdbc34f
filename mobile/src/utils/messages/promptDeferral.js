import { addHours, differenceInDays } from 'date-fns';

// Simple mode has no Messages button, so an unread message is offered again after these delays.
const REPEAT_DELAY_HOURS = { accepted: 1, unanswered: 1, declined: 24 };
const FIRST_REPEAT_HOUR = 9;
const LAST_REPEAT_HOUR = 19;
const MAX_MESSAGE_AGE_DAYS = 7;

/** Postpones the unread ones among messages, after a prompt that ended with outcome. */
export function buildDeferral(messages, outcome, now) {
  return {
    messageIds: messages.filter(({ isRead }) => !isRead).map(({ id }) => id),
    repeatAtMs: addHours(now, REPEAT_DELAY_HOURS[outcome]).getTime(),
  };
}

function listDeferredIds(deferral, now) {
  if (!deferral) return [];
  const isDaytime = now.getHours() >= FIRST_REPEAT_HOUR && now.getHours() <= LAST_REPEAT_HOUR;
  return isDaytime && now.getTime() >= deferral.repeatAtMs ? [] : deferral.messageIds;
}

/** Returns the first of messages that is unread, recent and not deferred, or null. */
export function findMessageToOffer(messages, deferral, now) {
  const deferredIds = listDeferredIds(deferral, now);
  const canOffer = ({ id, isRead, receivedAt }) =>
    !isRead &&
    !deferredIds.includes(id) &&
    differenceInDays(now, receivedAt) < MAX_MESSAGE_AGE_DAYS;
  return messages.find(canOffer) ?? null;
}
