import './native';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createSpeech } from '../../src/device/audio/speech';

const { ExpoAudio, ExpoSpeech } = globalThis.expo.modules;

function listUtterances() {
  return ExpoSpeech.speak.mock.calls.map(([id, text, options]) => ({ id, text, ...options }));
}

async function startSpeaking(text, speech = createSpeech()) {
  const onOutcome = jest.fn();
  speech.speakText(text, { language: 'fr' }).then(onOutcome);
  await jest.advanceTimersByTimeAsync(0);
  return { speech, onOutcome };
}

async function emitUtteranceEvent(eventName, utteranceIndex = 0) {
  ExpoSpeech.emit(`Exponent.${eventName}`, { id: listUtterances()[utteranceIndex].id });
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['speakingDone', 'done'],
  ['speakingStopped', 'stopped'],
  ['speakingError', 'failed'],
])('the %s event resolves with %s', async (eventName, expectedOutcome) => {
  const { onOutcome } = await startSpeaking('Bonjour');
  await emitUtteranceEvent(eventName);
  expect(onOutcome).toHaveBeenCalledWith(expectedOutcome);
});

test('applies the playback mode before every utterance, since recognition changes it', async () => {
  const { speech } = await startSpeaking('Regarder une histoire ?');
  await startSpeaking('Voici le jardin.', speech);

  const expectedCall = [
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  ];
  expect(ExpoAudio.setAudioModeAsync.mock.calls).toEqual([expectedCall, expectedCall]);
  expect(ExpoAudio.setAudioModeAsync.mock.invocationCallOrder[1]).toBeLessThan(
    ExpoSpeech.speak.mock.invocationCallOrder[1],
  );
});

test('a new utterance stops the previous one without waiting for the engine', async () => {
  const { speech, onOutcome } = await startSpeaking('Un');
  await startSpeaking('Deux', speech);
  expect(onOutcome).toHaveBeenCalledWith('stopped');
  expect(ExpoSpeech.stop).toHaveBeenCalledTimes(1);
});

test('a late event of a replaced utterance does not end the current one', async () => {
  const { speech } = await startSpeaking('Un');
  const { onOutcome } = await startSpeaking('Deux', speech);
  await emitUtteranceEvent('speakingStopped', 0);
  expect(onOutcome).not.toHaveBeenCalled();
});

test('stays silent when stopped while the audio mode is being applied', async () => {
  const speech = createSpeech();
  const outcome = speech.speakText('Bonjour', { language: 'fr' });
  speech.stopSpeaking();
  await jest.advanceTimersByTimeAsync(0);
  expect(await outcome).toBe('stopped');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

test('resolves with failed when the audio session is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  ExpoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  const { onOutcome } = await startSpeaking('Bonjour');
  expect(onOutcome).toHaveBeenCalledWith('failed');
});

test('starts the Android engine before the first utterance', () => {
  createSpeech();
  expect(ExpoSpeech.isSpeaking).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('blank text is done without reaching the engine', async () => {
  const { onOutcome } = await startSpeaking(' \n');
  expect(onOutcome).toHaveBeenCalledWith('done');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

test('splits text over the engine limit between words', async () => {
  const text = Array(1000).fill('jardin').join(' ');
  await startSpeaking(text);
  const chunks = listUtterances().map((utterance) => utterance.text);
  expect(chunks.join(' ')).toBe(text);
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(4000);
});

test('split text is done only after its last chunk', async () => {
  const { onOutcome } = await startSpeaking('jardin '.repeat(1000));
  await emitUtteranceEvent('speakingDone', 0);
  expect(onOutcome).not.toHaveBeenCalled();
  await emitUtteranceEvent('speakingDone', 1);
  expect(onOutcome).toHaveBeenCalledWith('done');
});

test.each([
  ['en', 'CA', { ios: 'fr-CA', android: 'fr' }],
  ['en', 'GB', { ios: 'fr-FR', android: 'fr' }],
  ['fr', 'CA', { ios: 'fr-CA', android: undefined }],
])('selects a French voice on a %s-%s device', async (languageCode, regionCode, expected) => {
  getLocales.mockReturnValue([{ languageCode, regionCode }]);
  await startSpeaking('Bonjour');
  expect(listUtterances()[0].language).toBe(expected[Platform.OS]);
});
