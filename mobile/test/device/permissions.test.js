import './native';
import { permissions } from '../../src/device/permissions';

const { modules } = globalThis.expo;

describe.each([
  ['camera', 'ExponentImagePicker', 'CameraPermissionsAsync'],
  ['microphone', 'ExpoAudio', 'RecordingPermissionsAsync'],
  ['notifications', 'ExpoNotificationPermissionsModule', 'PermissionsAsync'],
  ['photos', 'ExpoMediaLibraryNext', 'PermissionsAsync'],
  ['speechRecognition', 'ExpoSpeechRecognition', 'PermissionsAsync'],
])('%s', (name, moduleName, methodSuffix) => {
  test('getStatus reads the status without prompting', async () => {
    modules[moduleName][`get${methodSuffix}`].mockResolvedValueOnce({ status: 'undetermined' });
    expect(await permissions.getStatus(name)).toBe('undetermined');
    expect(modules[moduleName][`request${methodSuffix}`]).not.toHaveBeenCalled();
  });

  test('requestPermission makes no request for a granted permission', async () => {
    modules[moduleName][`get${methodSuffix}`].mockResolvedValueOnce({ status: 'granted' });
    expect(await permissions.requestPermission(name)).toBe('granted');
    expect(modules[moduleName][`request${methodSuffix}`]).not.toHaveBeenCalled();
  });

  test('requestPermission returns the answer', async () => {
    modules[moduleName][`get${methodSuffix}`].mockResolvedValueOnce({ status: 'undetermined' });
    modules[moduleName][`request${methodSuffix}`].mockResolvedValueOnce({ status: 'denied' });
    expect(await permissions.requestPermission(name)).toBe('denied');
  });
});

test('access to selected photos is limited', async () => {
  modules.ExpoMediaLibraryNext.library.accessPrivileges = 'limited';
  expect(await permissions.getStatus('photos')).toBe('limited');
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('disabled notifications with canAskAgain %s are %s', async (canAskAgain, expectedStatus) => {
  modules.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain,
  });
  expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
});
