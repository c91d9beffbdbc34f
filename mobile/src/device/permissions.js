import * as Audio from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

const GALLERY_MEDIA_TYPES = ['photo', 'video'];

const PERMISSION_APIS = {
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
    return parseStatus(await PERMISSION_APIS[name].request());
  },
  openSystemSettings: openSettings,
};
