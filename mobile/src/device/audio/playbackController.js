import { applyPlaybackMode } from './audioMode';

/** @typedef {'done'|'stopped'|'failed'} PlaybackOutcome */

/** Runs one playback at a time, each in the playback audio mode. */
export function createPlaybackController() {
  let activePlayback = null;

  function settlePlayback(playback, outcome) {
    if (playback !== null && playback === activePlayback) {
      activePlayback = null;
      playback.releaseEngine?.();
      playback.resolve(outcome);
    }
  }

  async function runPlayback(playback, startEngine) {
    try {
      await applyPlaybackMode();
      if (playback === activePlayback) {
        playback.releaseEngine = startEngine((outcome) => settlePlayback(playback, outcome));
      }
    } catch (error) {
      console.warn('Playback failed to start', error);
      settlePlayback(playback, 'failed');
    }
  }

  return {
    /**
     * Stops the active playback and starts another. `startEngine(settle)` returns a function that
     * silences and releases the engine.
     * @returns {Promise<PlaybackOutcome>} Never rejects.
     */
    startPlayback(startEngine) {
      settlePlayback(activePlayback, 'stopped');
      return new Promise((resolve) => {
        activePlayback = { resolve };
        runPlayback(activePlayback, startEngine);
      });
    },
    stopPlayback: async () => settlePlayback(activePlayback, 'stopped'),
  };
}
