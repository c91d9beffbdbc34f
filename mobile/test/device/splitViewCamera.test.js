import './native';
import { PermissionsAndroid, Platform } from 'react-native';
import { callMedia } from '../../src/device/calls';
import { camera } from './native/callModules';

jest.mock('react-native-webrtc/lib/commonjs/Logger');

let session;
let signals;

beforeEach(async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  signals = [];
  const onSignal = (signal) => signals.push(signal);
  session = await callMedia.openSession({ hasVideo: true, onChange: jest.fn(), onSignal });
  session.connectPeer({ isOfferer: false, getIceServers: () => [] });
});

afterEach(() => session.close());

test('the camera starts uninterrupted', () => {
  expect(session.getState()).toMatchObject({ isCameraOn: true, isCameraInterrupted: false });
});

if (Platform.OS === 'ios') {
  test('the camera keeps capturing in split view', () => {
    camera.setSplitView(true);

    expect(camera.isCapturing).toBe(true);
  });

  test('a camera that iOS interrupts is shown as off on both devices', () => {
    camera.setSplitView(true, { canMultitask: false });

    expect(session.getState()).toMatchObject({ isCameraOn: false, isCameraInterrupted: true });
    expect(signals.at(-1)).toMatchObject({ type: 'track_state', isCameraOn: false });
  });

  test('the camera is shown as on again after the interruption', () => {
    camera.setSplitView(true, { canMultitask: false });

    camera.setSplitView(false, { canMultitask: false });

    expect(signals.at(-1)).toMatchObject({ type: 'track_state', isCameraOn: true });
  });
}
