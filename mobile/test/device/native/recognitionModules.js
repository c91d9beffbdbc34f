// Follows ExpoSpeechRecognitionModule and ExpoSpeechRecognizer.swift, and ExpoSpeechService.kt.
import { Platform } from 'react-native';

const SUPPORTED_LOCALES = ['en-GB', 'en-US', 'fr-CA', 'fr-FR'];

/**
 * modelLocales can be recognized on the device; with isModelUsable false,
 * such a session fails after it has started, as on iOS with Dictation off. serverLocales records
 * each session whose audio was sent to the vendor.
 */
export const recognizerState = {};

export function resetRecognizerState() {
  Object.assign(recognizerState, { modelLocales: [], isModelUsable: true, serverLocales: [] });
}

const isIos = () => Platform.OS === 'ios';
const hasAndroidOnDeviceApi = () => Platform.Version >= 33;

function emitDeferred(...events) {
  setTimeout(() =>
    events.forEach((event) => globalThis.expo.modules.ExpoSpeechRecognition.emit(...event)),
  );
}

function startRecognition({ lang, requiresOnDeviceRecognition }) {
  const hasModel = recognizerState.modelLocales.includes(lang);
  // iOS drops the option for a locale without on-device support. Before Android 13 it is a hint.
  const isOnDevice = requiresOnDeviceRecognition && (isIos() ? hasModel : hasAndroidOnDeviceApi());
  if (!isOnDevice) {
    recognizerState.serverLocales.push(lang);
    emitDeferred(['start']);
  } else if (!hasModel) {
    emitDeferred(['error', { error: 'language-not-supported' }], ['end']);
  } else if (!recognizerState.isModelUsable) {
    emitDeferred(['start'], ['error', { error: 'service-not-allowed' }], ['end']);
  } else {
    emitDeferred(['start']);
  }
}

async function getSupportedLocales() {
  if (isIos()) return { locales: SUPPORTED_LOCALES, installedLocales: SUPPORTED_LOCALES };
  if (!hasAndroidOnDeviceApi()) return { locales: [], installedLocales: [] };
  return { locales: SUPPORTED_LOCALES, installedLocales: recognizerState.modelLocales };
}

export function buildRecognitionModules() {
  return {
    ExpoSpeechRecognition: {
      start: jest.fn(startRecognition),
      abort: jest.fn(),
      isRecognitionAvailable: () => true,
      supportsOnDeviceRecognition: () => isIos() || Platform.Version >= 31,
      getSupportedLocales: jest.fn(getSupportedLocales),
      androidTriggerOfflineModelDownload: jest.fn(async ({ locale }) => {
        recognizerState.modelLocales.push(locale);
        return { status: 'download_success' };
      }),
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
    },
    ...(isIos() && {
      OnDeviceSpeech: {
        listLocales: async (language) =>
          recognizerState.modelLocales.filter((locale) => locale.startsWith(`${language}-`)),
      },
    }),
  };
}
