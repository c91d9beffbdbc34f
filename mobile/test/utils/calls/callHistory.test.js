import { classifyCall, listNewMissedCalls } from '../../../src/utils/calls/callHistory';

const buildCall = (id, state, callerId, calleeId) => ({ id, state, callerId, calleeId });

test.each([
  ['ended', 'hung_up', 'outgoing', 'incoming'],
  ['ended', 'connection_lost', 'dropped', 'dropped'],
  ['declined', 'declined', 'declinedByCallee', 'declined'],
  ['missed', 'no_answer', 'unanswered', 'missed'],
  ['missed', 'hung_up', 'cancelled', 'missed'],
  ['missed', 'busy', 'busy', 'missedWhileBusy'],
  ['missed', 'connection_lost', 'failed', 'failed'],
  ['missed', 'callee_microphone_denied', 'failed', 'failed'],
  ['missed', 'plan_expired', 'failed', 'failed'],
])(
  'a call %s as %s is %s for its caller and %s for its callee',
  (state, endReason, ...expected) => {
    const call = { ...buildCall(1, state, 'claire', 'rose'), endReason };

    expect([classifyCall(call, 'claire'), classifyCall(call, 'rose')]).toEqual(expected);
  },
);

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
