import { audioSession } from './audioSession';

class AudioPlayer extends globalThis.expo.SharedObject {
  static lastInstance = null;
  // AudioModule.swift activates the session in this synchronous function.
  play = jest.fn(() => {
    if (!audioSession.canActivate) throw new Error('Session activation failed');
  });
  pause = jest.fn();
  remove = jest.fn();
  seekTo = jest.fn().mockResolvedValue();
  isReleased = false;

  constructor(source, updateInterval, keepAudioSessionActive) {
    super();
    Object.assign(this, { source, updateInterval, keepAudioSessionActive });
    AudioPlayer.lastInstance = this;
  }

  release() {
    this.isReleased = true;
  }
}

class AudioRecorder {
  static lastInstance = null;
  uri = 'file:///cache/recording-1.m4a';
  status = { durationMillis: 0 };
  state = 'idle';

  constructor(options) {
    this.options = options;
    AudioRecorder.lastInstance = this;
  }

  async prepareToRecordAsync() {
    this.state = 'prepared';
  }

  record() {
    this.state = 'recording';
  }

  async stop() {
    this.status = { durationMillis: 0 };
  }

  getStatus() {
    return this.status;
  }

  release() {
    this.state = 'released';
  }
}

export function buildAudioModules() {
  return {
    ExpoAudio: {
      AudioPlayer,
      AudioRecorder,
      setAudioModeAsync: jest.fn(async ({ allowsRecording }) => {
        audioSession.category = allowsRecording ? 'playAndRecord' : 'playback';
      }),
      getRecordingPermissionsAsync: jest.fn(),
      requestRecordingPermissionsAsync: jest.fn(),
    },
    ExpoSpeech: {
      isSpeaking: jest.fn(),
      speak: jest.fn(() => {
        audioSession.isSpeechAudible = true;
      }),
      stop: jest.fn(),
    },
  };
}
