import './native';
import { createRecognition } from '../../src/device/audio/recognition';

const { ExpoSpeechRecognition: recognizer } = globalThis.expo.modules;
const recognition = createRecognition();

afterEach(() => recognition.stopListening());

async function startListening() {
  const callbacks = { onTranscript: jest.fn(), onEnd: jest.fn() };
  await recognition.startListening({ language: 'fr', phrases: ['oui', 'non'], ...callbacks });
  return callbacks;
}

test.each([
  [['fr-FR', 'fr-CA'], { lang: 'fr-CA', requiresOnDeviceRecognition: true }],
  [['en-US', 'fr-FR'], { lang: 'fr-FR', requiresOnDeviceRecognition: true }],
  [['en-US'], { lang: 'fr-CA', requiresOnDeviceRecognition: false }],
])('with the installed locales %j it starts with %j', async (installedLocales, expected) => {
  recognizer.getSupportedLocales.mockResolvedValueOnce({ installedLocales });
  await startListening();
  expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test('starts when the locale query rejects', async () => {
  recognizer.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));
  await startListening();
  expect(recognizer.start).toHaveBeenCalledTimes(1);
});

test('reports a transcript', async () => {
  const { onTranscript } = await startListening();
  recognizer.emit('start');
  recognizer.emit('result', { isFinal: true, results: [{ transcript: ' oui' }] });
  expect(onTranscript).toHaveBeenCalledWith({ transcript: 'oui', isFinal: true });
});

test.each([
  ['no-speech', true],
  ['not-allowed', false],
])('the error %s ends the session once, with canRestart %s', async (error, canRestart) => {
  const { onEnd } = await startListening();
  recognizer.emit('error', { error });
  recognizer.emit('end');
  expect(onEnd.mock.calls).toEqual([[{ canRestart }]]);
});

test('late events of an aborted session do not reach the next one', async () => {
  await startListening();
  recognizer.emit('start');
  const { onEnd, onTranscript } = await startListening();

  recognizer.emit('result', { isFinal: true, results: [{ transcript: 'oui' }] });
  recognizer.emit('error', { error: 'aborted' });
  recognizer.emit('end');

  expect(onTranscript).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

test('a stop during the locale query never starts the recognizer', async () => {
  await Promise.all([startListening(), recognition.stopListening()]);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('aborts a recognizer that starts after it was stopped', async () => {
  await startListening();
  await recognition.stopListening();
  recognizer.abort.mockClear();
  recognizer.emit('start');
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});
