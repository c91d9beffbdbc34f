import { act, screen } from '@testing-library/react-native';
import { createPermissionsStandIn, createRecognitionStandIn } from '../../standIns';
import { flushPromises, getCurrentRoute } from '../../support/controls';
import { advanceSeconds, pressAndWait, setActivity } from '../../support/playback';
import { queryPrompt, renderBeforeSchedule, renderSpokenPrompt, waitUntilDue } from './support';

const ONLINE_CONSENT = { allowsServerRecognition: true };

const queryHint = () => screen.queryByText('Say “yes” or “no”');

function emitTranscript({ recognition }, transcript, options) {
  return act(async () => recognition.emitTranscript(transcript, options));
}

test('the microphone opens only after the question has been spoken', async () => {
  const { services, finishSpeaking, listSpokenTexts } = await renderBeforeSchedule();
  await waitUntilDue();
  expect(listSpokenTexts()).toEqual([
    expect.stringMatching(/Watch a story now\? Say “yes” or “no”$/),
  ]);
  expect(services.recognition.isListening()).toBe(false);
  await finishSpeaking();
  expect(services.recognition.isListening()).toBe(true);
});

test('"oui" opens the story 40 seconds in, after the recognizer stopped by itself', async () => {
  const { services } = await renderSpokenPrompt({ settings: { language: 'fr' } });
  services.recognition.emitEnd();
  await advanceSeconds(40);
  await emitTranscript(services, 'Oui');
  expect(services.recognition.sessionLanguages).toEqual(['fr', 'fr']);
  expect(getCurrentRoute()).toMatchObject({
    name: 'StoryPlayer',
    params: { trigger: 'schedule', autoplay: true },
  });
});

test('the microphone is off before the story speaks, so that the playback mode holds', async () => {
  const { services } = await renderSpokenPrompt();
  const listeningStates = [];
  jest.spyOn(services.speech, 'speakText').mockImplementation(async () => {
    listeningStates.push(services.recognition.isListening());
    return 'done';
  });
  await emitTranscript(services, 'yes');
  expect(listeningStates).toEqual([false]);
});

test('a spoken no closes the prompt', async () => {
  const { services } = await renderSpokenPrompt();
  await emitTranscript(services, 'not now');
  expect(queryPrompt()).toBeNull();
});

test('a spoken no turns the microphone off', async () => {
  const { services } = await renderSpokenPrompt();
  await emitTranscript(services, 'not now');
  expect(services.recognition.isListening()).toBe(false);
});

test('an echo of "Say yes or no", heard word by word, is no answer', async () => {
  const { services } = await renderSpokenPrompt();
  await emitTranscript(services, 'yes', { isFinal: false });
  await emitTranscript(services, 'yes or', { isFinal: false });
  await emitTranscript(services, 'yes or no');
  await advanceSeconds(3);
  expect(queryPrompt()).toBeOnTheScreen();
});

test('an interim result counts once it stops changing', async () => {
  const { services } = await renderSpokenPrompt();
  await emitTranscript(services, 'yes please', { isFinal: false });
  await advanceSeconds(2);
  expect(getCurrentRoute().name).toBe('StoryPlayer');
});

test('the microphone is off while a reminder covers the prompt', async () => {
  const { services } = await renderSpokenPrompt();
  await setActivity('reminder');
  expect(services.recognition.isListening()).toBe(false);
});

test('the voice hint disappears when the recognizer cannot restart', async () => {
  const { services } = await renderSpokenPrompt();
  expect(queryHint()).toBeOnTheScreen();
  act(() => services.recognition.emitEnd({ canRestart: false }));
  expect(queryHint()).toBeNull();
});

test.each([
  ['voice commands are off', { settings: { voiceEnabled: false } }],
  [
    'the microphone is denied',
    { services: { permissions: createPermissionsStandIn({ statuses: { microphone: 'denied' } }) } },
  ],
  [
    'the device has no model, and nobody agreed to online recognition',
    { services: { recognition: createRecognitionStandIn({ isOnDevice: false }) } },
  ],
  [
    'there is no recognizer',
    { services: { recognition: createRecognitionStandIn({ isSupported: false }) } },
  ],
])('only the buttons answer when %s', async (_condition, options) => {
  const { services, listSpokenTexts } = await renderSpokenPrompt(options);
  expect(listSpokenTexts()).toEqual([expect.stringMatching(/now\?$/)]);
  expect(services.recognition.sessionLanguages).toEqual([]);
  expect(queryHint()).toBeNull();
  await pressAndWait('Yes');
  expect(getCurrentRoute().name).toBe('StoryPlayer');
});

test('the hint shows only once the question has been spoken and the recognizer has started', async () => {
  const { finishSpeaking } = await renderBeforeSchedule();
  await waitUntilDue();
  expect(queryHint()).toBeNull();

  await finishSpeaking();

  expect(queryHint()).toBeOnTheScreen();
});

test('the hint is hidden after an error, until a restarted recognizer has kept running', async () => {
  const { services } = await renderSpokenPrompt();

  act(() => services.recognition.emitEnd({ hasFailed: true }));
  await advanceSeconds(1);
  expect(queryHint()).toBeNull();

  await advanceSeconds(1);
  expect(queryHint()).toBeOnTheScreen();
});

describe('online recognition that a relative agreed to', () => {
  const buildOptions = () => ({
    settings: ONLINE_CONSENT,
    services: { recognition: createRecognitionStandIn({ isOnDevice: false }) },
  });

  test('takes a spoken yes', async () => {
    const { services } = await renderSpokenPrompt(buildOptions());

    await emitTranscript(services, 'yes');

    expect(getCurrentRoute().name).toBe('StoryPlayer');
  });

  test('is not offered while offline', async () => {
    const { device, listSpokenTexts } = await renderBeforeSchedule(buildOptions());
    await act(async () => device.setOnline(false));

    await waitUntilDue();

    expect(listSpokenTexts()).toEqual([expect.stringMatching(/now\?$/)]);
  });
});

describe('a recognizer that needs a trial', () => {
  const renderUntried = (options) =>
    renderSpokenPrompt({
      services: { recognition: createRecognitionStandIn({ needsTrial: true, ...options }) },
    });

  test('is not mentioned in the spoken question, and shows no hint when it fails', async () => {
    const { listSpokenTexts } = await renderUntried({ isFailing: true });
    await flushPromises();

    expect(listSpokenTexts()).toEqual([expect.stringMatching(/now\?$/)]);
    expect(queryHint()).toBeNull();
  });

  test('shows the hint once it has kept running, without repeating the question', async () => {
    const { listSpokenTexts } = await renderUntried();
    expect(queryHint()).toBeNull();

    await advanceSeconds(1);

    expect(queryHint()).toBeOnTheScreen();
    expect(listSpokenTexts()).toHaveLength(1);
  });
});
