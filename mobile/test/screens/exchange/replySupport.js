import { act } from '@testing-library/react-native';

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
