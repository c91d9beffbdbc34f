import { act } from '@testing-library/react-native';
import { HOUR_MS } from '../../support/dataRuntime';
import { advanceSeconds } from '../../support/playback';

/** Moves the clock without running the skipped timers, then runs the next minute tick. */
export async function advanceClockByHours(hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await advanceSeconds(61);
}

export function listReplies(server) {
  return server.getRequests('PUT /replies/:id').map(({ body }) => body);
}

/** Reports half a second of microphone samples at level, ending at durationMs. */
export function emitSound({ audioRecorder }, { level = 0.6, durationMs = 3000 } = {}) {
  return act(async () => {
    for (const offsetMs of [400, 300, 200, 100, 0]) {
      audioRecorder.emitProgress({ durationMs: durationMs - offsetMs, level });
    }
  });
}
