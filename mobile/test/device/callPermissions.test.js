import './native';
import { PermissionsAndroid, Platform } from 'react-native';
import { permissions } from '../../src/device/permissions';

const { ExpoAudio, ExpoSpeechRecognition } = globalThis.expo.modules;
const PROMPTS = {
  microphone: [ExpoAudio, 'RecordingPermissionsAsync'],
  speechRecognition: [ExpoSpeechRecognition, 'PermissionsAsync'],
};

afterEach(() => jest.restoreAllMocks());

/** Returns the status, and the permissions that were requested from PermissionsAndroid. */
async function answerPrompt({ name = 'microphone', answer = 'granted', apiLevel = 31 }) {
  const [nativeModule, methodSuffix] = PROMPTS[name];
  nativeModule[`get${methodSuffix}`].mockResolvedValueOnce({ status: 'undetermined' });
  nativeModule[`request${methodSuffix}`].mockResolvedValueOnce({ status: answer });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const status = await permissions.requestPermission(name);
  return { status, requestedNames: request.mock.calls.flat() };
}

test.each(Object.keys(PROMPTS))('only Android asks for Bluetooth after %s', async (name) => {
  const { requestedNames } = await answerPrompt({ name });

  expect(requestedNames).toEqual(
    Platform.select({ android: ['android.permission.BLUETOOTH_CONNECT'], ios: [] }),
  );
});

if (Platform.OS === 'ios') {
  test.each([
    ['granted', 1],
    ['denied', 0],
  ])('a %s microphone asks for local network access %i times', async (answer, expectedCount) => {
    await answerPrompt({ answer });

    const { requestLocalNetworkAccess } = globalThis.expo.modules.CallCapabilities;
    expect(requestLocalNetworkAccess).toHaveBeenCalledTimes(expectedCount);
  });
}

test('a denial of Bluetooth leaves the microphone granted', async () => {
  expect((await answerPrompt({})).status).toBe('granted');
});

test('Bluetooth is not requested after a denial of the microphone', async () => {
  expect((await answerPrompt({ answer: 'denied' })).requestedNames).toEqual([]);
});

test('Bluetooth is not requested before Android 12', async () => {
  expect((await answerPrompt({ apiLevel: 30 })).requestedNames).toEqual([]);
});
