import {
  createAudioPlayerStandIn,
  createAudioRecorderStandIn,
  createRecognitionStandIn,
  createSpeechStandIn,
} from './audio';
import { createBillingStandIn } from './billing';
import { createCallMediaStandIn } from './callMedia';
import DateTimePickerStandIn from './DateTimePickerStandIn';
import { createFilesStandIn } from './files';
import { createNotificationsStandIn } from './notifications';
import { createPermissionsStandIn } from './permissions';
import { createPhoneCalendarStandIn } from './phoneCalendar';
import {
  createIncomingSharesStandIn,
  createMediaPickerStandIn,
  createPhotoSourceStandIn,
} from './photos';
import { ANDROID_MAX_VALUE_LENGTH, createStorageStandIn } from './storage';
import {
  createBacklightStandIn,
  createBatteryStandIn,
  createCryptoStandIn,
  createHomeAppStandIn,
  createKeepAwakeStandIn,
  createLocalizationStandIn,
  createLocationStandIn,
  createNetworkStandIn,
  createPinningStandIn,
  createScreenReaderStandIn,
  createSharingStandIn,
  createSplashScreenStandIn,
} from './system';

export * from './audio';
export * from './billing';
export * from './callMedia';
export * from './files';
export * from './notifications';
export * from './permissions';
export * from './photos';
export * from './storage';
export * from './system';

/**
 * Builds in-memory services for <App>; the adapters in src/device document each interface. The
 * caller supplies `httpAdapter` and `createSocket` in `overrides`. This directory uses no Jest
 * global, because the dev entry also imports it.
 */
export function createStandInServices(overrides) {
  return {
    serverUrl: 'http://veranda.test',
    generateUuid: () => crypto.randomUUID(),
    audioPlayer: createAudioPlayerStandIn(),
    audioRecorder: createAudioRecorderStandIn(),
    backlight: createBacklightStandIn(),
    battery: createBatteryStandIn(),
    billing: createBillingStandIn(),
    callMedia: createCallMediaStandIn(),
    crypto: createCryptoStandIn(),
    DateTimePicker: DateTimePickerStandIn,
    files: createFilesStandIn(),
    homeApp: createHomeAppStandIn(),
    imageCache: { clearCache: async () => true },
    incomingShares: createIncomingSharesStandIn(),
    keepAwake: createKeepAwakeStandIn(),
    keyValueStorage: createStorageStandIn({ maxValueLength: ANDROID_MAX_VALUE_LENGTH }),
    localization: createLocalizationStandIn(),
    location: createLocationStandIn(),
    mediaPicker: createMediaPickerStandIn(),
    network: createNetworkStandIn(),
    notifications: createNotificationsStandIn(),
    permissions: createPermissionsStandIn(),
    phoneCalendar: createPhoneCalendarStandIn(),
    photoSources: { local: createPhotoSourceStandIn() },
    pinning: createPinningStandIn(),
    recognition: createRecognitionStandIn(),
    screenReader: createScreenReaderStandIn(),
    secureStorage: createStorageStandIn(),
    sharing: createSharingStandIn(),
    speech: createSpeechStandIn(),
    splashScreen: createSplashScreenStandIn(),
    ...overrides,
  };
}
