import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getVoiceLocale } from '../localization';

const ANDROID_13_API_LEVEL = 33;
const FATAL_ERRORS = ['language-not-supported', 'network', 'not-allowed', 'service-not-allowed'];

async function listOnDeviceLocales() {
  try {
    return (await Recognizer.getSupportedLocales({})).installedLocales;
  } catch {
    // Some Android recognition services reject the query; they still recognize online.
    return [];
  }
}

async function buildRecognizerOptions(language, phrases) {
  const preferredLocale = getVoiceLocale(language);
  const onDeviceLocales = await listOnDeviceLocales();
  const onDeviceLocale = onDeviceLocales.includes(preferredLocale)
    ? preferredLocale
    : onDeviceLocales.find((locale) => locale.startsWith(`${language}-`));
  return {
    lang: onDeviceLocale ?? preferredLocale,
    requiresOnDeviceRecognition: onDeviceLocale !== undefined,
    contextualStrings: phrases,
    interimResults: true,
    maxAlternatives: 1,
    // Android beeps at each start unless it is continuous. On iOS, a continuous session would
    // join separate answers into one transcript.
    continuous: Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL,
    iosTaskHint: 'confirmation',
  };
}

export function createRecognition() {
  // Native events carry no session id, and those of an aborted session arrive late. A session
  // ignores results and `end` until its own `start` or `error` event has set isAcknowledged.
  let session = null;

  function endSession(canRestart) {
    const { onEnd } = session;
    session = null;
    onEnd({ canRestart });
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
    // iOS sends no `end` after it fails to create a recognizer.
    if (FATAL_ERRORS.includes(error)) {
      endSession(false);
    }
  });

  Recognizer.addListener('end', () => {
    if (session?.isAcknowledged) {
      endSession(true);
    }
  });

  return {
    isAvailable: async () => Recognizer.isRecognitionAvailable(),

    /**
     * Starts one session, which needs the `speechRecognition` permission. `phrases` are the
     * expected answers. It calls `onTranscript({transcript, isFinal})` for each result, and
     * `onEnd({canRestart})` when the recognizer stops by itself, as it does after a silence.
     */
    async startListening({ language, phrases = [], onTranscript, onEnd }) {
      abortSession();
      const newSession = { onTranscript, onEnd, isAcknowledged: false };
      session = newSession;
      const options = await buildRecognizerOptions(language, phrases);
      if (session === newSession) {
        Recognizer.start(options);
      }
    },

    /** Turns the microphone off. The session's callbacks are not called again. */
    stopListening: async () => abortSession(),
  };
}
