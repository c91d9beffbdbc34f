import { createAudioPlayer } from 'expo-audio';
import { createPlaybackController } from './playbackController';

/**
 * Plays source in the current audio mode, and returns a function that releases the player. It calls
 * the optional settle with `done` or `failed`. Throws when iOS refuses to activate the session.
 */
export function startPlayer(source, { offsetMs = 0, isLooping = false, settle }) {
  // By default iOS deactivates the session 100 ms after a player stops, which would silence the
  // speech or video of the next slide.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = isLooping;
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (error) {
      settle?.('failed');
    } else if (didJustFinish) {
      settle?.('done');
    }
  });
  if (offsetMs > 0) {
    player.seekTo(offsetMs / 1000).catch(() => settle?.('failed'));
  }

  function releasePlayer() {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  try {
    player.play();
  } catch (error) {
    releasePlayer();
    throw error;
  }
  return releasePlayer;
}

export function createAudioPlayerAdapter() {
  const { startPlayback, stopPlayback } = createPlaybackController();

  return {
    /**
     * Stops the previous audio and plays the file or URL at `uri` from `offsetMs` to its end.
     * @returns {Promise<import('./playbackController').PlaybackOutcome>} Never rejects.
     */
    playAudio: (uri, { offsetMs = 0 } = {}) =>
      startPlayback((settle) => startPlayer({ uri }, { offsetMs, settle })),
    stopAudio: stopPlayback,
  };
}
