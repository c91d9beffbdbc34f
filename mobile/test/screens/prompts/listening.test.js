import { act, screen } from '@testing-library/react-native';
import { createPermissionsStandIn, createRecognitionStandIn } from '../../standIns';
import { advanceSeconds, pressAndWait, setActivity } from '../../support/playback';
import { getCurrentRoute } from '../../support/renderApp';
import { queryPrompt, renderBeforeSchedule, renderSpokenPrompt, waitUntilDue } from './support';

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
  expect(screen.getByText('Say “yes” or “no”')).toBeOnTheScreen();
  act(() => services.recognition.emitEnd({ canRestart: false }));
  expect(screen.queryByText('Say “yes” or “no”')).toBeNull();
});

test.each([
  ['voice commands are off', { settings: { voiceEnabled: false } }],
  [
    'the microphone is denied',
    { services: { permissions: createPermissionsStandIn({ statuses: { microphone: 'denied' } }) } },
  ],
  [
    'there is no recognizer',
    { services: { recognition: createRecognitionStandIn({ isSupported: false }) } },
  ],
])('only the buttons answer when %s', async (_condition, options) => {
  const { services } = await renderSpokenPrompt(options);
  expect(services.recognition.sessionLanguages).toEqual([]);
  expect(screen.queryByText('Say “yes” or “no”')).toBeNull();
  await pressAndWait('Yes');
  expect(getCurrentRoute().name).toBe('StoryPlayer');
});
