import * as Audio from 'expo-audio';
import * as Calendar from 'expo-calendar';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { PermissionsAndroid, Platform } from 'react-native';
import CallCapabilities from '../../modules/call-capabilities';

const GALLERY_MEDIA_TYPES = ['photo', 'video'];
const MICROPHONE_PERMISSION_NAMES = ['microphone', 'speechRecognition'];
const ANDROID_12_API_LEVEL = 31;

const PERMISSION_APIS = {
  // On Android the library also asks for write access, in the same dialog. Nothing is written.
  calendar: {
    get: () => Calendar.getCalendarPermissions(),
    request: () => Calendar.requestCalendarPermissions(),
  },
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  microphone: {
    get: Audio.getRecordingPermissionsAsync,
    request: Audio.requestRecordingPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
  photos: {
    get: () => MediaLibrary.getPermissionsAsync(false, GALLERY_MEDIA_TYPES),
    request: () => MediaLibrary.requestPermissionsAsync(false, GALLERY_MEDIA_TYPES),
  },
  // Includes the microphone on both platforms.
  speechRecognition: {
    get: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    request: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
};

function parseStatus({ status, accessPrivileges }) {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

/**
 * Without Bluetooth, react-native-incall-manager ignores headsets on Android. Without the local
 * network, iOS sends a call within one home through the TURN server.
 */
async function requestCallPermissions() {
  await CallCapabilities?.requestLocalNetworkAccess();
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

/** A status is `granted`, `limited` (photos only), `denied` or `undetermined`. */
export const permissions = {
  async getStatus(name) {
    const response = await PERMISSION_APIS[name].get();
    const status = parseStatus(response);
    // Android also reports `denied` when a request can still succeed: after a one-time grant has
    // expired, after it has reset an unused app, and for notifications before the first request.
    const canRequest = status === 'denied' && !response.granted && response.canAskAgain;
    return canRequest ? 'undetermined' : status;
  },
  async requestPermission(name) {
    // On Android a request pauses the activity even when it shows no dialog.
    if ((await permissions.getStatus(name)) === 'granted') return 'granted';
    const status = parseStatus(await PERMISSION_APIS[name].request());
    // Asking with the microphone puts the dialogs in the setup of the senior's device, not in a call.
    if (status === 'granted' && MICROPHONE_PERMISSION_NAMES.includes(name)) {
      await requestCallPermissions();
    }
    return status;
  },
  openSystemSettings: openSettings,
};
