import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';
import { createFakeServer } from '../../support/fakeServer';
import {
  getCurrentRoute,
  pressControl,
  renderApp,
  renderFamilyApp,
  renderSeniorApp,
} from '../../support/renderApp';
import { serveSeniorDevice } from '../../support/seniorDevice';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

const CONTACTS_OPTIONS = { family: FAMILY_WITH_PLAN, route: 'Contacts' };

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-13T04:40:00Z'));
});

test('calling without the plan opens the offer and starts no call', async () => {
  const family = { ...FAMILY_WITH_PLAN, group: { plan: 'none', planStatus: 'none' } };
  const { server } = await renderFamilyApp({ ...CONTACTS_OPTIONS, family });

  await pressControl('Video call to Rose');

  expect(getCurrentRoute().name).toBe('PlanOffer');
  expect(server.calls).toEqual([]);
});

test.each([
  ['a family member', renderFamilyApp, 'PlanOffer'],
  ['the senior', renderSeniorApp, 'Contacts'],
])(
  'plan_required from the server is handled for %s',
  async (_description, renderMemberApp, expectedRoute) => {
    const { server } = await renderMemberApp(CONTACTS_OPTIONS);
    server.socketHandlers.set('call:ring', () => ({ code: 'plan_required' }));

    await pressControl(/^Call (Rose|Claire)/);
    await advanceTime(0);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  },
);

test('calling offline shows "No connection"', async () => {
  const { device } = await renderFamilyApp(CONTACTS_OPTIONS);
  await screen.findByRole('button', { name: 'Voice call to Rose' });
  await runAndFlush(() => device.setOnline(false));

  await pressControl('Voice call to Rose');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test.each([
  ['busy', 'Claire is on another call.'],
  ['declined', 'Claire can’t talk right now.'],
])('a caller whose call ends as %s hears "%s"', async (endReason, expectedText) => {
  const { server, services } = await renderSeniorApp(CONTACTS_OPTIONS);
  await pressControl('Call Claire, Your daughter');
  await advanceTime(0);

  await runAndFlush(() => server.endCall(server.calls[0], endReason));

  expect(services.speech.utterances).toMatchObject([{ text: expectedText }]);
});

test('in quiet hours the caller sees the time of the senior and confirms first', async () => {
  const family = {
    ...FAMILY_WITH_PLAN,
    group: { ...FAMILY_WITH_PLAN.group, timeZone: 'America/Toronto' },
  };
  const { server, group } = await renderFamilyApp({ ...CONTACTS_OPTIONS, family });
  const values = { quietHours: { start: '22:00', end: '07:00' } };
  await runAndFlush(() => serveSeniorDevice(server, group, { values }));
  await advanceTime(1000);

  await pressControl('Voice call to Rose');
  expect(screen.getByText('It’s 11:40 p.m. for Rose')).toBeOnTheScreen();
  expect(server.calls).toEqual([]);

  await pressControl('Call anyway');
  await advanceTime(0);
  expect(server.calls).toMatchObject([{ state: 'ringing' }]);
});

test('a call that is placed before the quiet hours have loaded still asks first', async () => {
  const server = createFakeServer();
  const { owner, group } = server.addFamily(FAMILY_WITH_PLAN);
  const values = { quietHours: { start: '22:00', end: '07:00' } };
  serveSeniorDevice(server, group, { values });
  const device = server.createDevice({ user: owner });
  const releaseResponse = device.holdNextResponse('GET /group/senior-device');
  await renderApp({ server, device, route: 'Contacts' });

  await pressControl('Voice call to Rose');
  await runAndFlush(releaseResponse);

  expect(screen.getByText('Call anyway')).toBeOnTheScreen();
});

test('pressing a missed call calls back in the same kind', async () => {
  const { server, owner, senior } = await renderFamilyApp(CONTACTS_OPTIONS);
  await runAndFlush(() =>
    server.endCall(server.ringCall(senior, owner, { kind: 'voice' }), 'no_answer', 'missed'),
  );

  await pressControl(/^Call Rose back, Missed call/);
  await advanceTime(0);

  expect(server.calls[0]).toMatchObject({ calleeId: senior.id, kind: 'voice', state: 'ringing' });
});

test('each in-call control changes the media session', async () => {
  const { server, services } = await renderFamilyApp(CONTACTS_OPTIONS);
  await pressControl('Video call to Rose');
  await advanceTime(0);
  await runAndFlush(() => server.answerCall(server.calls[0]));

  await pressControl('Switch camera');
  for (const name of ['Microphone', 'Camera', 'Speaker']) await pressControl(name, 'switch');

  expect(services.callMedia.session.getState()).toMatchObject({
    isFrontCamera: false,
    isMuted: true,
    isCameraOn: false,
    isSpeakerOn: false,
  });
});

test('the host of a guided session picks a story and shares each slide', async () => {
  const { server, owner } = await renderFamilyApp(CONTACTS_OPTIONS);
  await runAndFlush(() => {
    server.addStory(owner, { title: 'Picnic', slideCount: 3 });
    server.notifyChange(owner.groupId, 'stories');
  });
  await pressControl('Watch together');
  await pressControl('Picnic, 3 photos');
  await advanceTime(0);
  await runAndFlush(() => server.answerCall(server.calls[0]));

  await pressControl('Next');

  expect(server.getSockets(owner)[0].sentEvents.at(-1)).toMatchObject({
    eventName: 'guided:state',
    payload: { slideIndex: 1 },
  });
});
