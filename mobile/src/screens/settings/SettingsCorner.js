import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';

const CORNER_SIZE = 80;
const LONG_PRESS_DELAY_MS = 2000;

/**
 * The invisible target over the top left corner of Home, where the clock is. A long press or a
 * screen reader's action opens Settings. Its parent must fill the window.
 */
export default function SettingsCorner() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { top, left } = useSafeAreaInsets();
  const label = translate('settings.title');

  function openSettings() {
    impactAsync(ImpactFeedbackStyle.Medium);
    openRoute('Settings');
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate', label }]}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onAccessibilityAction={openSettings}
      // VoiceOver's double tap does not perform the `activate` action.
      onAccessibilityTap={openSettings}
      onLongPress={openSettings}
      style={[styles.corner, { top, left }]}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', zIndex: 2, width: CORNER_SIZE, height: CORNER_SIZE },
});
