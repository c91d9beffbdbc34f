import { act } from '@testing-library/react-native';

// Long enough for query notifications and persisted writes.
const SETTLE_DURATION_MS = 1500;

/** Runs action, then advances the fake timers until its effects are applied. */
export async function runAndSettle(action) {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export function sendNotifications(server, user, count) {
  for (let index = 0; index < count; index += 1) {
    server.sendNotification(user, { kind: 'device_alert', title: `Alert ${index}` });
  }
}
