import './native';
import { createAudioPlayerAdapter } from '../../src/device/audio/audioPlayer';
import { audioSession } from './native/audioSession';

const { AudioPlayer } = globalThis.expo.modules.ExpoAudio;

async function startPlayback(options) {
  const audioPlayer = createAudioPlayerAdapter();
  const outcome = audioPlayer.playAudio('file:///media/voice.m4a', options);
  await jest.advanceTimersByTimeAsync(0);
  return { audioPlayer, outcome, nativePlayer: AudioPlayer.lastInstance };
}

test('plays the file', async () => {
  const { nativePlayer } = await startPlayback();
  expect(nativePlayer.play).toHaveBeenCalled();
  expect(nativePlayer.source).toEqual({ uri: 'file:///media/voice.m4a' });
});

test('keeps the audio session active for the next slide', async () => {
  const { nativePlayer } = await startPlayback();
  expect(nativePlayer.keepAudioSessionActive).toBe(true);
});

test('seeks to offsetMs, in seconds', async () => {
  const { nativePlayer } = await startPlayback({ offsetMs: 42_500 });
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(42.5);
});

describe.each([
  ['done', { didJustFinish: true, error: null }],
  ['failed', { didJustFinish: false, error: 'Source error' }],
])('when playback is %s', (expectedOutcome, status) => {
  test('playAudio resolves with that outcome', async () => {
    const { outcome, nativePlayer } = await startPlayback();
    nativePlayer.emit('playbackStatusUpdate', status);
    expect(await outcome).toBe(expectedOutcome);
  });

  test('the player is released', async () => {
    const { nativePlayer } = await startPlayback();
    nativePlayer.emit('playbackStatusUpdate', status);
    expect(nativePlayer.isReleased).toBe(true);
  });
});

test('a player that cannot activate the audio session is released', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  audioSession.canActivate = false;
  const { outcome, nativePlayer } = await startPlayback();
  expect(await outcome).toBe('failed');
  expect(nativePlayer.isReleased).toBe(true);
});

test('stopAudio silences the player and resolves with stopped', async () => {
  const { audioPlayer, outcome, nativePlayer } = await startPlayback();
  await audioPlayer.stopAudio();
  expect(await outcome).toBe('stopped');
  expect(nativePlayer.pause).toHaveBeenCalled();
});
