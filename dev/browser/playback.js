import { createAudioPlayerStandIn, createSpeechStandIn } from 'veranda-mobile/test/standIns';

const SIMULATED_MS_PER_CHARACTER = 60;

function startUtterance(text, language, settle) {
  const voice = speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && lang.startsWith(language));
  if (!voice) {
    const timeoutId = setTimeout(() => settle('done'), text.length * SIMULATED_MS_PER_CHARACTER);
    return () => clearTimeout(timeoutId);
  }
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang });
  utterance.onend = () => settle('done');
  utterance.onerror = () => settle('failed');
  speechSynthesis.speak(utterance);
  return () => speechSynthesis.cancel();
}

function startAudio(uri, settle) {
  const audio = new Audio(uri);
  audio.onended = () => settle('done');
  audio.onerror = () => settle('failed');
  audio.play().catch(() => settle('failed'));
  return () => audio.pause();
}

/** Runs a browser engine until the stand-in's `outcome` settles, by `finishPlayback` or a stop. */
async function runEngine(outcome, finishPlayback, startEngine) {
  let isSettled = false;
  // Yields once, so that the engine of the playback that this one replaced stops first.
  await Promise.resolve();
  const stopEngine = startEngine((engineOutcome) => isSettled || finishPlayback(engineOutcome));
  await outcome;
  isSettled = true;
  stopEngine();
}

/**
 * Speaks with a local browser voice, or waits for the time that speaking would take. While
 * `isManual` is true, an utterance ends only through `finishSpeaking` or `stopSpeaking`.
 */
export function createBrowserSpeech({ finishesImmediately = false, isManual = false } = {}) {
  const speech = createSpeechStandIn({ finishesImmediately });
  const { speakText } = speech;
  // The first call starts loading the voices.
  speechSynthesis.getVoices();

  return Object.assign(speech, {
    isManual,
    speakText(text, { language }) {
      const outcome = speakText(text, { language });
      if (!speech.isManual) {
        runEngine(outcome, speech.finishSpeaking, (settle) =>
          startUtterance(text, language, settle),
        );
      }
      return outcome;
    },
  });
}

export function createBrowserAudioPlayer({ finishesImmediately = false } = {}) {
  const audioPlayer = createAudioPlayerStandIn({ finishesImmediately });
  const { playAudio } = audioPlayer;

  return Object.assign(audioPlayer, {
    playAudio(uri) {
      const outcome = playAudio(uri);
      runEngine(outcome, audioPlayer.finishAudio, (settle) => startAudio(uri, settle));
      return outcome;
    },
  });
}
