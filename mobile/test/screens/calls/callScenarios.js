import { act } from '@testing-library/react-native';

export const FAMILY_WITH_PLAN = {
  owner: { displayName: 'Claire' },
  senior: { displayName: 'Rose', language: 'en' },
  group: { plan: 'share', planStatus: 'active' },
};

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs action, and flushes the socket events and renders that it causes. */
export async function runAndFlush(action) {
  let result;
  await act(async () => {
    result = action();
  });
  await advanceTime();
  return result;
}
