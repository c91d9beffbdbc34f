import './native';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';
import RINGBACK from '../../assets/tones/ringback.wav';
import RINGTONE from '../../assets/tones/ringtone.wav';
import { createSpeech } from '../../src/device/audio/speech';
import { callMedia } from '../../src/device/calls';
import { audioSession } from './native/audioSession';

jest.mock('react-native-webrtc/lib/commonjs/Logger');
// The preset gives every asset the same value.
jest.mock('../../assets/tones/ringback.wav', () => ({ uri: 'file:///ringback.wav' }));
jest.mock('../../assets/tones/ringtone.wav', () => ({ uri: 'file:///ringtone.wav' }));

const { AudioPlayer } = globalThis.expo.modules.ExpoAudio;

const flushNativeQueue = () => jest.advanceTimersByTimeAsync(100);

async function startRingback() {
  const session = await callMedia.openSession({ onChange: jest.fn(), onSignal: jest.fn() });
  await flushNativeQueue();
  session.startRingback();
  await flushNativeQueue();
  return session;
}

async function startRingtone() {
  callMedia.startRingtone();
  await flushNativeQueue();
}

beforeEach(() => {
  AudioPlayer.lastInstance = null;
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(async () => {
  callMedia.stopRingtone();
  await flushNativeQueue();
});

describe('the ringtone', () => {
  test('plays the bundled tone, and vibrates', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');

    await startRingtone();

    expect(AudioPlayer.lastInstance).toMatchObject({ source: RINGTONE });
    expect(vibrate).toHaveBeenCalled();
  });

  test('does not silence the caller’s name when it stops', async () => {
    await startRingtone();

    callMedia.stopRingtone();
    createSpeech().speakText('Claire is calling.', { language: 'en' });
    await flushNativeQueue();

    expect(audioSession.isSpeechAudible).toBe(true);
  });

  test('repeats for about a minute when no timer stops it', async () => {
    await startRingtone();
    let playCount = 0;

    while (!AudioPlayer.lastInstance.isReleased) {
      playCount += 1;
      AudioPlayer.lastInstance.emit('playbackStatusUpdate', { didJustFinish: true });
      await flushNativeQueue();
    }

    expect(playCount).toBe(17);
  });
});

describe('the ringback', () => {
  test('plays the bundled tone in a loop', async () => {
    const session = await startRingback();

    expect(AudioPlayer.lastInstance).toMatchObject({ source: RINGBACK, loop: true });
    session.close();
  });

  test.each([
    ['an answer', (session) => session.connectPeer({ isOfferer: true, getIceServers: () => [] })],
    ['the end of the call', (session) => session.close()],
  ])('stops at %s', async (_description, stopRinging) => {
    const session = await startRingback();

    stopRinging(session);

    expect(AudioPlayer.lastInstance.isReleased).toBe(true);
    session.close();
  });

  if (Platform.OS === 'ios') {
    test('does not fail the call when it cannot activate the audio session', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      const session = await callMedia.openSession({ onChange: jest.fn(), onSignal: jest.fn() });
      audioSession.canActivate = false;

      expect(session.startRingback).not.toThrow();
      session.close();
    });

    test('keeps the playAndRecord category', async () => {
      const session = await startRingback();

      expect(audioSession.category).toBe('playAndRecord');
      session.close();
    });
  }
});

test('the end of a call does not silence its spoken outcome', async () => {
  const session = await startRingback();

  session.close();
  createSpeech().speakText('Rose is on another call.', { language: 'en' });
  await flushNativeQueue();

  expect(audioSession).toMatchObject({ category: 'playback', isSpeechAudible: true });
});
