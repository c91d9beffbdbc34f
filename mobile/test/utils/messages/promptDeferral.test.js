import { addDays, addHours } from 'date-fns';
import { buildDeferral, findMessageToOffer } from '../../../src/utils/messages/promptDeferral';

const NOON = new Date(2027, 0, 12, 12);
const MESSAGE = { id: 'first', isRead: false, receivedAt: NOON.toISOString() };

test.each([
  ['unanswered', 0.5, null],
  ['unanswered', 1, MESSAGE],
  ['declined', 23, null],
  ['declined', 24, MESSAGE],
])(
  'the deferral of outcome %s decides the offer after %d hours',
  (outcome, hourCount, expectedMessage) => {
    const deferral = buildDeferral([MESSAGE], outcome, NOON);

    expect(findMessageToOffer([MESSAGE], deferral, addHours(NOON, hourCount))).toBe(
      expectedMessage,
    );
  },
);

test.each([8, 20])('a prompt does not repeat at night, %d hours after noon', (hourCount) => {
  const deferral = buildDeferral([MESSAGE], 'unanswered', NOON);

  expect(findMessageToOffer([MESSAGE], deferral, addHours(NOON, hourCount))).toBeNull();
});

test('a new message ends a deferral, and the oldest unread one is offered', () => {
  const deferral = buildDeferral([MESSAGE], 'declined', NOON);
  const newMessage = { ...MESSAGE, id: 'second' };

  expect(findMessageToOffer([newMessage, MESSAGE], deferral, NOON)).toBe(MESSAGE);
});

test('a read message is not offered', () => {
  expect(findMessageToOffer([{ ...MESSAGE, isRead: true }], null, NOON)).toBeNull();
});

test('a message is not offered after 7 days', () => {
  expect(findMessageToOffer([MESSAGE], null, addDays(NOON, 7))).toBeNull();
});
