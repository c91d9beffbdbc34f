import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { LISTENING_DURATION_MS, RINGTONE_DURATION_MS } from '../../../src/hooks/calls/useRingCycle';
import { RECONNECT_TIMEOUT_MS } from '../../../src/sync/calls/mediaConnection';
import { createSpeechStandIn } from '../../standIns';
import { advanceTime } from '../../support/dataRuntime';
import { advanceSeconds } from '../../support/playback';
import { getCurrentRoute, pressControl, renderSeniorApp } from '../../support/renderApp';
import { FAMILY_WITH_PLAN, runAndFlush } from './callScenarios';

const CALLER_ID = 'claire';
const AUTO_ANSWER_SETTINGS = { autoAnswerUserIds: [CALLER_ID] };

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 12, 14));
});

async function renderIncomingCall({ isGuided = false, ...options } = {}) {
  const app = await renderSeniorApp({
    family: { ...FAMILY_WITH_PLAN, owner: { ...FAMILY_WITH_PLAN.owner, id: CALLER_ID } },
    services: { speech: createSpeechStandIn({ finishesImmediately: true }) },
    ...options,
  });
  const { server, owner, senior } = app;
  const call = await runAndFlush(() => {
    if (!isGuided) return server.ringCall(owner, senior);
    const story = server.addStory(owner, { slideCount: 3, mode: 'album', narration: 'A picnic' });
    return server.ringCall(owner, senior, { kind: 'guided', storyId: story.id });
  });
  return { ...app, call };
}

async function finishRingtone() {
  await advanceTime(RINGTONE_DURATION_MS);
  await advanceTime(0);
}

test('the caller is shown and named aloud', async () => {
  const { services } = await renderIncomingCall();
  await finishRingtone();
  expect(screen.getByText('Your daughter is calling')).toBeOnTheScreen();
  expect(services.speech.utterances.at(-1).text).toMatch(/^Claire, your daughter, is calling\./);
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
])('saying "%s" makes the call %s and stops the listening', async (transcript, expectedState) => {
  const { services, call } = await renderIncomingCall();
  await finishRingtone();

  await act(async () => services.recognition.emitTranscript(transcript));
  await advanceTime(0);

  expect(call.state).toBe(expectedState);
  expect(services.recognition.isListening()).toBe(false);
});

test('a call in the background raises a notification', async () => {
  AppState.currentState = 'background';
  const { services } = await renderIncomingCall();
  expect(services.notifications.presentedNotifications).toMatchObject([
    { title: 'Claire is calling' },
  ]);
});

test('a call keeps the screen awake and suspends auto-return', async () => {
  const { services } = await renderIncomingCall({
    route: 'Contacts',
    settings: { autoReturnSec: 30 },
  });
  await pressControl('Answer');

  await advanceTime(40_000);

  expect(getCurrentRoute().name).toBe('Contacts');
  expect(services.keepAwake.getActiveTags()).toContain('call');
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

  test.each([
    ['for another member', { autoAnswerUserIds: ['marc'] }],
    ['in quiet hours', { ...AUTO_ANSWER_SETTINGS, quietHours: { start: '13:00', end: '15:00' } }],
  ])('is off %s', async (_description, settings) => {
    const { call } = await renderIncomingCall({ settings });
    await advanceSeconds(16);
    expect(call.state).toBe('ringing');
  });
});

describe('a guided session', () => {
  test('follows the host in silence, with no controls for the slides', async () => {
    const { server, senior, services, call } = await renderIncomingCall({ isGuided: true });
    await pressControl('Answer');
    const state = {
      callId: call.id,
      sequenceNumber: 1,
      slideIndex: 2,
      zoom: 1,
      panX: 0.5,
      panY: 0.5,
    };

    await runAndFlush(() => server.emitToUser(senior, 'guided:state', state));

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    expect(services.speech.utterances).toEqual([]);
  });

  test('logs one guided play', async () => {
    const { server, call } = await renderIncomingCall({ isGuided: true });
    await pressControl('Answer');
    await screen.findByText('1 of 3');
    await advanceTime(15_000);

    await runAndFlush(() => server.endCall(call, 'hung_up'));
    await advanceSeconds(2);

    expect(server.getRequests('PUT /play-logs/:id')).toMatchObject([
      { body: { storyId: call.storyId, trigger: 'guided' } },
    ]);
  });

  test('returns to Home after losing the host', async () => {
    const { services } = await renderIncomingCall({ isGuided: true, route: 'Contacts' });
    await pressControl('Answer');
    await screen.findByText('1 of 3');

    act(() => services.callMedia.session.updateState({ isConnected: false }));
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await advanceTime(RECONNECT_TIMEOUT_MS);
    expect(screen.getByText('The call was cut off')).toBeOnTheScreen();
    await advanceTime(12_000);

    expect(getCurrentRoute().name).toBe('Home');
  });
});
