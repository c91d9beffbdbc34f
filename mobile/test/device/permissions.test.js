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

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('a denial with canAskAgain %s is read as %s', async (canAskAgain, expectedStatus) => {
    const response = { status: 'denied', granted: false, canAskAgain };
    modules[moduleName][`get${methodSuffix}`].mockResolvedValueOnce(response);
    expect(await permissions.getStatus(name)).toBe(expectedStatus);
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
