// Follows ExpoSpeechRecognitionModule and ExpoSpeechRecognizer.swift, and ExpoSpeechService.kt.
import { Platform } from 'react-native';

const SUPPORTED_LOCALES = ['en-GB', 'en-US', 'fr-CA', 'fr-FR'];

/**
 * The state of the phone. modelLocales can be recognized on the device; with isModelUsable false,
 * such a session fails after it has started, as on iOS with Dictation off. serverLocales records
 * each session whose sound went to the vendor.
 */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, { modelLocales: [], isModelUsable: true, serverLocales: [] });
}

const isIos = () => Platform.OS === 'ios';
const hasAndroidOnDeviceApi = () => Platform.Version >= 33;

function emitLater(...events) {
  setTimeout(() =>
    events.forEach((event) => globalThis.expo.modules.ExpoSpeechRecognition.emit(...event)),
  );
}

function start({ lang, requiresOnDeviceRecognition }) {
  const hasModel = phone.modelLocales.includes(lang);
  // iOS drops the option for a locale without on-device support. Before Android 13 it is a hint.
  const isOnDevice = requiresOnDeviceRecognition && (isIos() ? hasModel : hasAndroidOnDeviceApi());
  if (!isOnDevice) {
    phone.serverLocales.push(lang);
    emitLater(['start']);
  } else if (!hasModel) {
    emitLater(['error', { error: 'language-not-supported' }], ['end']);
  } else if (!phone.isModelUsable) {
    emitLater(['start'], ['error', { error: 'service-not-allowed' }], ['end']);
  } else {
    emitLater(['start']);
  }
}

async function getSupportedLocales() {
  if (isIos()) return { locales: SUPPORTED_LOCALES, installedLocales: SUPPORTED_LOCALES };
  if (!hasAndroidOnDeviceApi()) return { locales: [], installedLocales: [] };
  return { locales: SUPPORTED_LOCALES, installedLocales: phone.modelLocales };
}

export function buildRecognitionModules() {
  return {
    ExpoSpeechRecognition: {
      start: jest.fn(start),
      abort: jest.fn(),
      isRecognitionAvailable: () => true,
      supportsOnDeviceRecognition: () => isIos() || Platform.Version >= 31,
      getSupportedLocales: jest.fn(getSupportedLocales),
      androidTriggerOfflineModelDownload: jest.fn(async ({ locale }) => {
        phone.modelLocales.push(locale);
        return { status: 'download_success' };
      }),
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
    },
    ...(isIos() && {
      OnDeviceSpeech: {
        listLocales: async (language) =>
          phone.modelLocales.filter((locale) => locale.startsWith(`${language}-`)),
      },
    }),
  };
}
