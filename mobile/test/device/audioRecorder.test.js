import './native';
import { Platform } from 'react-native';
import { createAudioRecorder } from '../../src/device/audio/audioRecorder';

const { AudioRecorder, setAudioModeAsync } = globalThis.expo.modules.ExpoAudio;

afterEach(() => jest.clearAllTimers());

async function startRecording() {
  const audioRecorder = createAudioRecorder();
  const onProgress = jest.fn();
  await audioRecorder.startRecording({ onProgress });
  return { audioRecorder, onProgress, nativeRecorder: AudioRecorder.lastInstance };
}

test('records AAC', async () => {
  const { nativeRecorder } = await startRecording();
  expect(nativeRecorder.state).toBe('recording');
  expect(nativeRecorder.options).toMatchObject(
    Platform.select({ ios: { outputFormat: 'aac ' }, android: { audioEncoder: 'aac' } }),
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [undefined, 0],
])('reports metering %s as level %s', async (metering, expectedLevel) => {
  const { onProgress, nativeRecorder } = await startRecording();
  nativeRecorder.status = { durationMillis: 100, metering };
  jest.advanceTimersByTime(100);
  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level: expectedLevel });
});

test('stopRecording returns the file with its duration', async () => {
  const { audioRecorder, nativeRecorder } = await startRecording();
  nativeRecorder.status = { durationMillis: 4200 };
  expect(await audioRecorder.stopRecording()).toMatchObject({
    uri: nativeRecorder.uri,
    mimeType: 'audio/mp4',
    durationMs: 4200,
  });
});

test('stopRecording restores the playback mode', async () => {
  const { audioRecorder } = await startRecording();
  await audioRecorder.stopRecording();
  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual(
    Platform.select({ ios: [true, false], android: [undefined, undefined] }),
  );
});

test('a stop during the start leaves the microphone off', async () => {
  const audioRecorder = createAudioRecorder();
  audioRecorder.startRecording({ onProgress: jest.fn() });
  await audioRecorder.stopRecording();
  expect(AudioRecorder.lastInstance.state).toBe('released');
  expect(jest.getTimerCount()).toBe(0);
});

test('a failed start rejects and releases the recorder', async () => {
  jest
    .spyOn(AudioRecorder.prototype, 'prepareToRecordAsync')
    .mockRejectedValueOnce(new Error('Permission denied'));
  await expect(startRecording()).rejects.toThrow('Permission denied');
  expect(AudioRecorder.lastInstance.state).toBe('released');
});

test('stopRecording returns null when no recording is active', async () => {
  expect(await createAudioRecorder().stopRecording()).toBeNull();
});
