import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { LISTENING_DURATION_MS, RINGTONE_DURATION_MS } from '../../../src/hooks/calls/useRingCycle';
import { createPermissionsStandIn, createSpeechStandIn } from '../../standIns';
import { advanceTime } from '../../support/dataRuntime';
import { advanceSeconds, setAppState } from '../../support/playback';
import { getCurrentRoute, pressControl, renderSeniorApp } from '../../support/renderApp';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

const CALLER_ID = randomUUID();
const AUTO_ANSWER_SETTINGS = { autoAnswerUserIds: [CALLER_ID] };

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T14:00:00-05:00'));
});

async function renderIncomingCall(options) {
  const app = await renderSeniorApp({
    family: { ...FAMILY_WITH_PLAN, owner: { ...FAMILY_WITH_PLAN.owner, id: CALLER_ID } },
    services: { speech: createSpeechStandIn({ finishesImmediately: true }) },
    ...options,
  });
  const { server, owner, senior } = app;
  const call = await runAndFlush(() => server.ringCall(owner, senior));
  return { ...app, call };
}

async function finishRingtone() {
  await advanceTime(RINGTONE_DURATION_MS);
  await advanceTime(0);
}

test('the caller is shown with the relationship', async () => {
  await renderIncomingCall();
  expect(screen.getByText('Your daughter is calling')).toBeOnTheScreen();
});

test('Answer requests the microphone if setup skipped it', async () => {
  const permissions = createPermissionsStandIn({ statuses: { microphone: 'undetermined' } });
  await renderIncomingCall({ services: { permissions } });
  expect(permissions.requestedNames).toEqual([]);

  await pressControl('Answer');

  expect(permissions.requestedNames).toContain('microphone');
});

test('the caller is named aloud', async () => {
  const { services } = await renderIncomingCall();
  await finishRingtone();
  expect(services.speech.utterances.at(-1).text).toMatch(/^Claire, your daughter, is calling\./);
});

test('the caller’s name is repeated without "Say answer" once the recognizer has failed', async () => {
  const { speech, recognition } = (await renderIncomingCall()).services;
  recognition.isFailing = true;

  await advanceSeconds(10);

  expect(speech.utterances.map(({ text }) => text.includes('Say'))).toEqual([true, false]);
});

test('the ringtone and the listening alternate', async () => {
  const { callMedia, recognition } = (await renderIncomingCall()).services;
  const getAudioState = () => [callMedia.activeTone, recognition.isListening()];
  expect(getAudioState()).toEqual(['ringtone', false]);

  await finishRingtone();
  expect(getAudioState()).toEqual([null, true]);

  await advanceTime(LISTENING_DURATION_MS);
  expect(getAudioState()).toEqual(['ringtone', false]);
});

test.each([
  ['answer', 'active'],
  ['decline', 'declined'],
])('saying "%s" makes the call %s', async (transcript, expectedState) => {
  const { services, call } = await renderIncomingCall();
  await finishRingtone();

  await act(async () => services.recognition.emitTranscript(transcript));
  await advanceTime(0);

  expect(call.state).toBe(expectedState);
});

test.each(['answer', 'decline'])('saying "%s" stops the listening', async (transcript) => {
  const { services } = await renderIncomingCall();
  await finishRingtone();

  await act(async () => services.recognition.emitTranscript(transcript));
  await advanceTime(0);

  expect(services.recognition.isListening()).toBe(false);
});

test('a call in the background raises a notification', async () => {
  AppState.currentState = 'background';
  const { services } = await renderIncomingCall();
  expect(services.notifications.presentedNotifications).toMatchObject([
    { title: 'Claire is calling' },
  ]);
});

test.each([
  ['the call ends', ({ server, call }) => runAndFlush(() => server.endCall(call, 'no_answer'))],
  ['the app opens', () => setAppState('active')],
])('the notification is dismissed when %s', async (_description, changeState) => {
  AppState.currentState = 'background';
  const app = await renderIncomingCall();

  await changeState(app);

  expect(app.services.notifications.presentedNotifications).toEqual([]);
});

test('a call keeps the screen awake', async () => {
  const { services } = await renderIncomingCall();

  await pressControl('Answer');

  expect(services.keepAwake.getActiveTags()).toContain('call');
});

test('a call suspends auto-return', async () => {
  await renderIncomingCall({ route: 'Contacts', settings: { autoReturnSec: 30 } });
  await pressControl('Answer');

  await advanceTime(40_000);

  expect(getCurrentRoute().name).toBe('Contacts');
});

if (Platform.OS === 'android') {
  test('Back does not end a call', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { call } = await renderIncomingCall();
    await pressControl('Answer');
    const [, handleBack] = addListener.mock.lastCall;

    expect(await runAndFlush(handleBack)).toBe(true);
    expect(call.state).toBe('active');
  });
}

describe('auto-answer', () => {
  test('answers ten seconds after announcing it', async () => {
    const { services, call } = await renderIncomingCall({ settings: AUTO_ANSWER_SETTINGS });
    await finishRingtone();
    expect(services.speech.utterances.at(-1).text).toMatch(/Answering in 10\sseconds/);

    await advanceSeconds(9);
    expect(call.state).toBe('ringing');
    await advanceSeconds(1);
    expect(call.state).toBe('active');
  });

  test('can be declined during the countdown', async () => {
    const { services, call } = await renderIncomingCall({ settings: AUTO_ANSWER_SETTINGS });
    await advanceSeconds(8);

    await pressControl('Decline');
    await advanceSeconds(8);

    expect(call.state).toBe('declined');
    expect(services.callMedia.session).toBeNull();
  });

  test('stays declined when Decline is pressed during a short outage', async () => {
    const { device, services, call } = await renderIncomingCall({ settings: AUTO_ANSWER_SETTINGS });
    await runAndFlush(() => device.setOnline(false));
    await pressControl('Decline');
    await advanceSeconds(1);

    await runAndFlush(() => device.setOnline(true));
    await advanceSeconds(16);

    expect(call.state).toBe('declined');
    expect(services.callMedia.session).toBeNull();
  });

  test.each([
    ['for another member', { autoAnswerUserIds: ['marc'] }],
    ['in quiet hours', { ...AUTO_ANSWER_SETTINGS, quietHours: { start: '13:00', end: '15:00' } }],
  ])('is off %s', async (_description, settings) => {
    const { call } = await renderIncomingCall({ settings });
    await advanceSeconds(16);
    expect(call.state).toBe('ringing');
  });
});
