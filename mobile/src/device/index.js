import { Image } from 'expo-image';
import { createAudioPlayerAdapter } from './audio/audioPlayer';
import { createAudioRecorder } from './audio/audioRecorder';
import { createRecognition } from './audio/recognition';
import { createSpeech } from './audio/speech';
import { billing } from './billing';
import { callMedia } from './calls';
import { createServerConnection } from './connection';
import { crypto, generateUuid } from './crypto';
import DateTimePicker from './DateTimePicker';
import { createFiles } from './files';
import { localization } from './localization';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { gallery } from './photos/gallery';
import { incomingShares } from './photos/incomingShares';
import { mediaPicker } from './photos/mediaPicker';
import { keyValueStorage, secureStorage } from './storage';
import { createBacklight } from './system/backlight';
import { battery } from './system/battery';
import { homeApp } from './system/homeApp';
import { location } from './system/location';
import { phoneCalendar } from './system/phoneCalendar';
import { pinning } from './system/pinning';
import { screenReader } from './system/screenReader';
import { createSplashScreen, keepAwake, sharing } from './system/systemUi';

/** Builds the services that <App> receives on a phone. Call it once, before the first render. */
export function createDeviceServices(serverUrl) {
  return {
    ...createServerConnection(serverUrl),
    audioPlayer: createAudioPlayerAdapter(),
    audioRecorder: createAudioRecorder(),
    backlight: createBacklight(keyValueStorage),
    battery,
    billing,
    callMedia,
    crypto,
    DateTimePicker,
    files: createFiles(),
    generateUuid,
    homeApp,
    // expo-image stores each remote photo that it displays, outside the account's directory.
    imageCache: { clearCache: () => Image.clearDiskCache() },
    incomingShares,
    keepAwake,
    keyValueStorage,
    localization,
    location,
    mediaPicker,
    network: createNetwork(),
    notifications: createNotifications(),
    permissions,
    phoneCalendar,
    photoSources: { local: gallery },
    pinning,
    recognition: createRecognition(),
    screenReader,
    secureStorage,
    sharing,
    speech: createSpeech(),
    splashScreen: createSplashScreen(),
  };
}
