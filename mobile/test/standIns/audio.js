/** Tracks one playback at a time, and settles its promise with an outcome. */
function createPlaybackTracker() {
  let resolveOutcome = null;

  function settlePlayback(outcome) {
    resolveOutcome?.(outcome);
    resolveOutcome = null;
  }

  return {
    settlePlayback,
    isActive: () => resolveOutcome !== null,
    startPlayback() {
      settlePlayback('stopped');
      return new Promise((resolve) => {
        resolveOutcome = resolve;
      });
    },
  };
}

/**
 * Stands in for `speech`. With `finishesImmediately` false, an utterance stays pending until
 * `finishSpeaking` or `stopSpeaking` is called.
 */
export function createSpeechStandIn({ finishesImmediately = true } = {}) {
  const tracker = createPlaybackTracker();
  const speech = {
    finishesImmediately,
    utterances: [],
    speakText(text, { language }) {
      speech.utterances.push({ text, language });
      const outcome = tracker.startPlayback();
      if (speech.finishesImmediately) {
        tracker.settlePlayback('done');
      }
      return outcome;
    },
    stopSpeaking: async () => tracker.settlePlayback('stopped'),
    finishSpeaking: (outcome = 'done') => tracker.settlePlayback(outcome),
    isSpeaking: tracker.isActive,
  };
  return speech;
}

/** Stands in for `audioPlayer`, with the same controls as the speech stand-in. */
export function createAudioPlayerStandIn({ finishesImmediately = true } = {}) {
  const tracker = createPlaybackTracker();
  const audioPlayer = {
    finishesImmediately,
    playedUris: [],
    playAudio(uri) {
      audioPlayer.playedUris.push(uri);
      const outcome = tracker.startPlayback();
      if (audioPlayer.finishesImmediately) {
        tracker.settlePlayback('done');
      }
      return outcome;
    },
    stopAudio: async () => tracker.settlePlayback('stopped'),
    finishAudio: (outcome = 'done') => tracker.settlePlayback(outcome),
    isPlaying: tracker.isActive,
  };
  return audioPlayer;
}

/** Stands in for `audioRecorder`. `emitProgress` also sets the duration of the resulting file. */
export function createAudioRecorderStandIn() {
  let session = null;
  let recordingCount = 0;
  return {
    async startRecording({ onProgress }) {
      session = { onProgress, durationMs: 3000 };
    },
    async stopRecording() {
      if (!session) {
        return null;
      }
      const { durationMs } = session;
      session = null;
      recordingCount += 1;
      const fileName = `recording-${recordingCount}.m4a`;
      return { uri: `file:///cache/${fileName}`, fileName, mimeType: 'audio/mp4', durationMs };
    },
    emitProgress({ durationMs, level = 0.5 }) {
      session.durationMs = durationMs;
      session.onProgress({ durationMs, level });
    },
    isRecording: () => session !== null,
  };
}

/**
 * Stands in for `recognition`. `support` overrides the result of getSupport, and `emitEnd` simulates
 * the recognizer stopping by itself. With `isFailing`, each session ends in a fatal error.
 */
export function createRecognitionStandIn({
  isSupported = true,
  isFailing = false,
  ...support
} = {}) {
  let session = null;
  const recognition = {
    isFailing,
    support: {
      provider: 'apple',
      isOnDevice: isSupported,
      hasServer: isSupported,
      canDownloadModel: false,
      needsTrial: false,
      ...support,
    },
    sessionLanguages: [],
    serverSessionCount: 0,
    getSupport: async () => recognition.support,
    async downloadModel() {
      recognition.support = { ...recognition.support, isOnDevice: true };
    },
    async startListening(options) {
      session = options;
      recognition.sessionLanguages.push(options.language);
      const usesServer = !recognition.support.isOnDevice;
      if (usesServer && options.allowsServer) recognition.serverSessionCount += 1;
      options.onStart();
      if (recognition.isFailing || (usesServer && !options.allowsServer)) {
        recognition.emitEnd({ canRestart: false });
      }
    },
    async stopListening() {
      session = null;
    },
    emitTranscript(transcript, { isFinal = true } = {}) {
      session?.onTranscript({ transcript, isFinal });
    },
    emitEnd({ canRestart = true, hasFailed = !canRestart } = {}) {
      const endedSession = session;
      session = null;
      endedSession?.onEnd({ canRestart, hasFailed });
    },
    isListening: () => session !== null,
  };
  return recognition;
}
