import { act } from '@testing-library/react-native';
import { advanceTime } from '../../support/dataRuntime';

export const FAMILY_WITH_PLAN = {
  owner: { displayName: 'Claire' },
  senior: { displayName: 'Rose', language: 'en' },
  group: { plan: 'share', planStatus: 'active' },
};

/** Runs action, and flushes the socket events and renders that it causes. */
export async function runAndFlush(action) {
  let result;
  await act(async () => {
    result = action();
  });
  await advanceTime(0);
  return result;
}
