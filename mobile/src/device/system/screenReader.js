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

  /** On iOS, text waits for what is being spoken. React Native has no such option on Android. */
  announceText(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },

  /** view is the ref of a visible, `accessible` view. */
  focusView(view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
};
