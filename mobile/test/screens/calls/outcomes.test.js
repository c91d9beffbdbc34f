import { screen } from '@testing-library/react-native';
import { getCurrentRoute, pressControl } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';
import { renderPrompts } from '../../support/renderScreen';
import { serveSeniorDevice } from '../../support/seniorDevice';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

/** Renders Contacts for member, who calls the other one. endCall(endReason, state) ends the call. */
async function renderOutgoingCall(member = 'owner') {
  const family = { ...FAMILY_WITH_PLAN, group: { ...FAMILY_WITH_PLAN.group, timeZone: 'UTC' } };
  const app = await renderPrompts({ family, member, route: 'Contacts' });
  const { server } = app;
  await pressControl(/^Call (Rose|Claire)/);
  await advanceTime(0);
  const endCall = (endReason, state = 'missed') =>
    runAndFlush(() => server.endCall(server.calls[0], endReason, state));
  return { ...app, endCall };
}

test.each([
  ['callee_microphone_denied', /Rose tried to answer, but .* allowed to use its microphone/],
  ['callee_microphone_unavailable', /Rose tried to answer, but the microphone isn’t working/],
  ['plan_expired', /The Share Plan ended/],
])('the caller learns the cause of %s', async (endReason, expectedText) => {
  const { endCall } = await renderOutgoingCall();

  await endCall(endReason);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a family member can open the plans after the plan ended a ring', async () => {
  const { endCall } = await renderOutgoingCall();
  await endCall('plan_expired');

  await pressControl('See the plans');

  expect(getCurrentRoute().name).toBe('PlanOffer');
});

test('the senior is not told about the plan', async () => {
  const { endCall } = await renderOutgoingCall('senior');

  await endCall('plan_expired');

  expect(screen.getByText('Calls aren’t available right now')).toBeOnTheScreen();
  expect(screen.queryByText(/plan/i)).toBeNull();
});

test.each([
  ['declined', 'declined', 'Declined'],
  ['busy', 'missed', 'On another call'],
])('Recent calls names a call that ended as %s', async (endReason, state, expectedText) => {
  const { endCall } = await renderOutgoingCall();
  await endCall(endReason, state);

  await pressControl('Close');

  expect(await screen.findByText(new RegExp(`^${expectedText}`))).toBeOnTheScreen();
});

test('Recent calls names a dropped call, with its duration', async () => {
  const { server, endCall } = await renderOutgoingCall();
  await runAndFlush(() => server.answerCall(server.calls[0]));
  await endCall('connection_lost', 'ended');

  await pressControl('Close');

  expect(await screen.findByText(/^Cut off · 1\smin/)).toBeOnTheScreen();
});

test('Call again places the same kind of call', async () => {
  const { server, senior, endCall } = await renderOutgoingCall();
  await endCall('no_answer');

  await pressControl('Call again');
  await advanceTime(0);

  expect(server.calls[0]).toMatchObject({ calleeId: senior.id, kind: 'video', state: 'ringing' });
});

test('Call again asks first when quiet hours began during the ring', async () => {
  jest.setSystemTime(new Date('2027-01-12T21:59:30Z'));
  const { server, group, endCall } = await renderOutgoingCall();
  const values = { quietHours: { start: '22:00', end: '07:00' } };
  await runAndFlush(() => serveSeniorDevice(server, group, { values }));
  await advanceTime(59_000);
  await endCall('no_answer');

  await pressControl('Call again');
  await advanceTime(0);

  expect(screen.getByText('It’s 10:00 p.m. for Rose')).toBeOnTheScreen();
  expect(server.calls).toHaveLength(1);
});
