import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { getVoiceLocale } from '../localization';
import { createPlaybackController } from './playbackController';

const SPEECH_RATE = 0.9;

// Android rejects an utterance of over 4000 characters. A chunk ends at whitespace where possible.
const CHUNK_PATTERN = /\S[\s\S]{0,3900}(?=\s|$)|\S{1,3900}/g;

function getEngineLanguage(language) {
  if (Platform.OS === 'ios') {
    return getVoiceLocale(language);
  }
  // Android's module cannot parse a region. Without a language it uses the device's whole locale.
  return getLocales()[0].languageCode === language ? undefined : language;
}

function queueUtterances(chunks, language, settle) {
  chunks.forEach((chunk, index) =>
    Speech.speak(chunk, {
      language: getEngineLanguage(language),
      rate: SPEECH_RATE,
      onDone: index === chunks.length - 1 ? () => settle('done') : undefined,
      onStopped: () => settle('stopped'),
      onError: () => settle('failed'),
    }),
  );
  return Speech.stop;
}

export function createSpeech() {
  const { startPlayback, stopPlayback } = createPlaybackController();
  // Android starts its engine on first use, and cannot stop an utterance queued before it is ready.
  if (Platform.OS === 'android') Speech.isSpeakingAsync();

  return {
    /**
     * Stops the previous utterance and reads `text` in `language` (`en` or `fr`). The engine can
     * omit its final event, so a caller that waits needs a timeout. Do not call it during a call
     * or a recording: the playback audio mode turns the microphone off on iOS.
     * @returns {Promise<import('./playbackController').PlaybackOutcome>} Never rejects.
     */
    async speakText(text, { language }) {
      const chunks = text.match(CHUNK_PATTERN);
      if (!chunks) {
        await stopPlayback();
        return 'done';
      }
      return startPlayback((settle) => queueUtterances(chunks, language, settle));
    },
    stopSpeaking: stopPlayback,
  };
}
