import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /** Resolves with `{isEnabled}`, which is true while VoiceOver or TalkBack runs. */
  async getState() {
    return { isEnabled: await AccessibilityInfo.isScreenReaderEnabled() };
  },

  /** Calls `listener({isEnabled})` on each change. */
  subscribe(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', (isEnabled) =>
      listener({ isEnabled }),
    );
    return () => subscription.remove();
  },
};
