import './native';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import NativeHeadlessJsTaskSupport from 'react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport';
import { callMedia } from '../../src/device/calls';
import { setAppState } from '../support/playback';

jest.mock('react-native-webrtc/lib/commonjs/Logger');
jest.mock('react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport', () => ({
  __esModule: true,
  default: { notifyTaskFinished: jest.fn() },
}));

const { OngoingCall } = globalThis.expo.modules;
const TASK_ID = 1;

function openSession() {
  return callMedia.openSession({ hasVideo: true, onChange: jest.fn(), onSignal: jest.fn() });
}

/** Does what OngoingCallService does once it has started. */
function startHeadlessTask() {
  const [taskName] = OngoingCall.startService.mock.lastCall;
  AppRegistry.startHeadlessTask(TASK_ID, taskName, {});
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

describe('the camera', () => {
  test('turns off in the background', async () => {
    const session = await openSession();
    await setAppState('background');
    expect(session.getState().isCameraOn).toBe(false);
  });

  test.each([true, false])('returns to isCameraOn %s in the foreground', async (isCameraOn) => {
    const session = await openSession();
    session.setCameraOn(isCameraOn);
    await setAppState('background');
    await setAppState('active');
    expect(session.getState().isCameraOn).toBe(isCameraOn);
  });

  test('stays off when the call ended in the background', async () => {
    const session = await openSession();
    await setAppState('background');
    session.close();
    await setAppState('active');
    expect(session.getState().isCameraOn).toBe(false);
  });
});

if (Platform.OS === 'android') {
  test('the headless task runs while the session is open', async () => {
    await openSession();
    await startHeadlessTask();
    expect(NativeHeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();
  });

  test('close finishes the headless task', async () => {
    const session = await openSession();
    await startHeadlessTask();
    session.close();
    await jest.advanceTimersByTimeAsync(0);
    expect(NativeHeadlessJsTaskSupport.notifyTaskFinished).toHaveBeenCalledWith(TASK_ID);
  });

  test('a headless task that starts after close finishes at once', async () => {
    (await openSession()).close();
    await startHeadlessTask();
    expect(NativeHeadlessJsTaskSupport.notifyTaskFinished).toHaveBeenCalledWith(TASK_ID);
  });

  test('a refused service does not prevent the call', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    OngoingCall.startService.mockRejectedValueOnce(new Error('Not allowed to start service'));
    expect((await openSession()).getState().localStream).toBeDefined();
  });
}
