import './native';
import { Platform } from 'react-native';
import { createRecognition } from '../../src/device/audio/recognition';
import { recognizerState } from './native/recognitionModules';

const { ExpoSpeechRecognition: recognizer } = globalThis.expo.modules;
const recognition = createRecognition();

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  setApiLevel(34);
  recognizerState.modelLocales = ['fr-CA'];
});

afterEach(() => {
  jest.clearAllTimers();
  return recognition.stopListening();
});

async function startListening(options) {
  const callbacks = { onStart: jest.fn(), onTranscript: jest.fn(), onEnd: jest.fn() };
  await recognition.startListening({ language: 'fr', ...options, ...callbacks });
  return callbacks;
}

test.each([
  [['fr-FR', 'fr-CA'], 'fr-CA'],
  [['en-US', 'fr-FR'], 'fr-FR'],
])('with models for %j it recognizes %s on the device', async (modelLocales, expectedLocale) => {
  recognizerState.modelLocales = modelLocales;

  await startListening({ allowsServer: true });

  expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: expectedLocale }));
  expect(recognizerState.serverLocales).toEqual([]);
});

describe('without a model for the language', () => {
  beforeEach(() => {
    recognizerState.modelLocales = ['en-US'];
  });

  test('getSupport reports isOnDevice false', async () => {
    expect(await recognition.getSupport('fr')).toMatchObject({ isOnDevice: false });
  });

  test('no audio is sent to the vendor', async () => {
    const { onEnd } = await startListening();

    expect(recognizerState.serverLocales).toEqual([]);
    expect(onEnd).toHaveBeenCalledWith({ canRestart: false, hasFailed: true });
  });

  test('allowsServer uses the vendor', async () => {
    await startListening({ allowsServer: true });

    expect(recognizerState.serverLocales).toEqual(['fr-CA']);
  });
});

describe('with a model that fails once it is used', () => {
  beforeEach(() => {
    recognizerState.isModelUsable = false;
  });

  test('the session cannot restart', async () => {
    const { onEnd } = await startListening();
    jest.runAllTimers();

    expect(onEnd.mock.calls).toEqual([[{ canRestart: false, hasFailed: true }]]);
  });

  test('allowsServer restarts on the vendor’s servers', async () => {
    const { onEnd } = await startListening({ allowsServer: true });
    jest.runAllTimers();
    await startListening({ allowsServer: true });

    expect(onEnd.mock.calls).toEqual([[{ canRestart: true, hasFailed: false }]]);
    expect(recognizerState.serverLocales).toEqual(['fr-CA']);
  });
});

if (Platform.OS === 'android') {
  test('downloadModel installs the language’s model', async () => {
    recognizerState.modelLocales = [];

    await recognition.downloadModel('fr');

    expect(await recognition.getSupport('fr')).toMatchObject({ isOnDevice: true });
  });

  test('Android 12 has no recognition that is certain to stay on the device', async () => {
    setApiLevel(32);

    expect(await recognition.getSupport('fr')).toMatchObject({
      isOnDevice: false,
      canDownloadModel: false,
    });
  });

  test('getSupport resolves when the locale query times out', async () => {
    recognizer.getSupportedLocales.mockReturnValueOnce(new Promise(() => {}));

    const support = recognition.getSupport('fr');
    jest.runAllTimers();

    expect(await support).toMatchObject({ isOnDevice: false });
  });

  test('no audio is sent to the vendor when the locale query rejects', async () => {
    recognizer.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));

    await startListening();

    expect(recognizer.start).not.toHaveBeenCalled();
  });
}

test('reports the start only once the recognizer has started', async () => {
  const { onStart } = await startListening();
  expect(onStart).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(onStart).toHaveBeenCalledTimes(1);
});

test('reports a transcript', async () => {
  const { onTranscript } = await startListening();
  recognizer.emit('start');
  recognizer.emit('result', { isFinal: true, results: [{ transcript: ' oui' }] });
  expect(onTranscript).toHaveBeenCalledWith({ transcript: 'oui', isFinal: true });
});

test.each([
  ['no-speech', { canRestart: true, hasFailed: false }],
  ['audio-capture', { canRestart: true, hasFailed: true }],
  ['not-allowed', { canRestart: false, hasFailed: true }],
])('the error %s ends the session once, with %j', async (error, expectedOutcome) => {
  const { onEnd } = await startListening();
  recognizer.emit('error', { error });
  recognizer.emit('end');
  expect(onEnd.mock.calls).toEqual([[expectedOutcome]]);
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
