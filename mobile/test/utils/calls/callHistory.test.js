import { classifyCall, listNewMissedCalls } from '../../../src/utils/calls/callHistory';

const buildCall = (id, state, callerId, calleeId) => ({ id, state, callerId, calleeId });

test.each([
  ['missed', 'rose', 'missed'],
  ['missed', 'claire', 'unanswered'],
  ['declined', 'rose', 'declined'],
  ['declined', 'claire', 'unanswered'],
  ['ended', 'rose', 'incoming'],
  ['ended', 'claire', 'outgoing'],
])('a call from claire to rose in state %s is, for %s, %s', (state, userId, expectedCategory) => {
  expect(classifyCall(buildCall(1, state, 'claire', 'rose'), userId)).toBe(expectedCategory);
});

test('calling a member back clears only their missed call', () => {
  const calls = [
    buildCall(3, 'ended', 'rose', 'claire'),
    buildCall(2, 'missed', 'claire', 'rose'),
    buildCall(1, 'missed', 'marc', 'rose'),
  ];
  expect(listNewMissedCalls(calls, 'rose', null)).toEqual([calls[2]]);
});

test('a missed call that has been seen is not new', () => {
  const calls = [buildCall(2, 'missed', 'claire', 'rose'), buildCall(1, 'missed', 'marc', 'rose')];
  expect(listNewMissedCalls(calls, 'rose', 1)).toEqual([calls[0]]);
});
