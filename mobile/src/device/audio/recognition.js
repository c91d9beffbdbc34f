import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import OnDeviceSpeech from '../../../modules/on-device-speech';
import { getVoiceLocale } from '../localization';

const ANDROID_13_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 3000;
const FATAL_ERRORS = ['language-not-supported', 'network', 'not-allowed', 'service-not-allowed'];
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

// Before Android 13 the library can only ask a recognizer to prefer the device.
const isAndroid13OrLater = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

async function listOnDeviceLocales(language) {
  // On iOS, installedLocales lists every supported locale, and for one without on-device support
  // the library ignores requiresOnDeviceRecognition and sends the audio to Apple.
  if (Platform.OS === 'ios') return OnDeviceSpeech.listLocales(language);
  const { installedLocales } = await Recognizer.getSupportedLocales({});
  return installedLocales.filter((locale) => locale.startsWith(`${language}-`));
}

/**
 * Resolves with undefined when the device has no model for language. So does a query that a
 * recognition service rejects or leaves unanswered, because a prompt waits for it before speaking.
 */
async function findOnDeviceLocale(language) {
  const locales = await new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, LOCALE_QUERY_TIMEOUT_MS, []);
    listOnDeviceLocales(language)
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timeoutId));
  });
  return locales.find((locale) => locale === getVoiceLocale(language)) ?? locales[0];
}

function buildRecognizerOptions({ language, onDeviceLocale, phrases }) {
  return {
    lang: onDeviceLocale ?? getVoiceLocale(language),
    requiresOnDeviceRecognition: onDeviceLocale !== undefined,
    contextualStrings: phrases,
    interimResults: true,
    maxAlternatives: 1,
    // Android beeps at each start unless it is continuous. On iOS, a continuous session would
    // join separate answers into one transcript.
    continuous: isAndroid13OrLater(),
    iosTaskHint: 'confirmation',
  };
}

export function createRecognition() {
  // Native events carry no session id, and those of an aborted session arrive late. A session
  // ignores results and `end` until its own `start` or `error` event has set isAcknowledged.
  let session = null;
  // Until stopListening(), sessions with allowsServer skip a model that has just failed.
  let hasModelFailed = false;

  function endSession(outcome) {
    const { onEnd } = session;
    session = null;
    onEnd(outcome);
  }

  function abortSession() {
    if (session) {
      session = null;
      Recognizer.abort();
    }
  }

  Recognizer.addListener('start', () => {
    if (session) {
      session.isAcknowledged = true;
      session.onStart();
    } else {
      // iOS ignores an abort that arrives while the recognizer is starting.
      Recognizer.abort();
    }
  });

  Recognizer.addListener('result', ({ results, isFinal }) => {
    if (session?.isAcknowledged && results.length > 0) {
      session.onTranscript({ transcript: results[0].transcript.trim(), isFinal });
    }
  });

  Recognizer.addListener('error', ({ error }) => {
    if (!session || error === 'aborted') {
      return;
    }
    session.isAcknowledged = true;
    session.hasFailed = !SILENCE_ERRORS.includes(error);
    // iOS sends no `end` after it fails to create a recognizer.
    if (FATAL_ERRORS.includes(error)) {
      hasModelFailed = session.canUseServerInstead;
      endSession({ canRestart: hasModelFailed, hasFailed: !hasModelFailed });
    }
  });

  Recognizer.addListener('end', () => {
    if (session?.isAcknowledged) {
      endSession({ canRestart: true, hasFailed: session.hasFailed });
    }
  });

  return {
    /**
     * `isOnDevice`: the device has a model for language. `hasServer`: the provider's online
     * recognition exists. `needsTrial`: only a session can tell whether either works, because iOS
     * does not report that Dictation is off.
     */
    getSupport: async (language) => ({
      provider: Platform.OS === 'ios' ? 'apple' : 'android',
      isOnDevice: (await findOnDeviceLocale(language)) !== undefined,
      hasServer: Recognizer.isRecognitionAvailable(),
      canDownloadModel: isAndroid13OrLater() && Recognizer.supportsOnDeviceRecognition(),
      needsTrial: Platform.OS === 'ios',
    }),

    /** Needs `canDownloadModel`. Android can finish the download after this has resolved. */
    downloadModel: (language) =>
      Recognizer.androidTriggerOfflineModelDownload({ locale: getVoiceLocale(language) }),

    /**
     * Starts one session, which needs the `speechRecognition` permission. Its audio leaves the
     * device only with `allowsServer`, and only when the device has no working model. `phrases` are
     * the expected answers. It calls `onStart()` when the microphone is open,
     * `onTranscript({transcript, isFinal})` for each result, and `onEnd({canRestart, hasFailed})`
     * when the recognizer stops by itself, as it does after a silence.
     */
    async startListening({ language, allowsServer = false, phrases = [], ...callbacks }) {
      abortSession();
      const newSession = {
        ...callbacks,
        isAcknowledged: false,
        hasFailed: false,
        canUseServerInstead: false,
      };
      session = newSession;
      const skipsModel = allowsServer && hasModelFailed;
      const onDeviceLocale = skipsModel ? undefined : await findOnDeviceLocale(language);
      if (session !== newSession) return;
      if (onDeviceLocale || allowsServer) {
        session.canUseServerInstead = allowsServer && onDeviceLocale !== undefined;
        Recognizer.start(buildRecognizerOptions({ language, onDeviceLocale, phrases }));
      } else {
        endSession({ canRestart: false, hasFailed: true });
      }
    },

    /** Turns the microphone off. The session's callbacks are not called again. */
    async stopListening() {
      hasModelFailed = false;
      abortSession();
    },
  };
}
