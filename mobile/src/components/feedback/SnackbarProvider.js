import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { FooterRegistrationContext, SnackbarContext } from '../../context/SnackbarContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { radius, sizes, spacing } from '../../theme';
import Button from '../buttons/Button';
import FadeInView from '../surfaces/FadeInView';
import IconText from '../text/IconText';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 12_000;
// Keeps the snackbar above the floating tab bar.
const MIN_BOTTOM_OFFSET = 104;

const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
};

/** The message that useSnackbar() shows. Without an action, touches pass through it. */
function Snackbar({ message, tone = 'success', action, footers, onDismiss }) {
  const palette = usePalette();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useAnnouncement(message);
  const bottom = Math.max(
    Math.max(safeArea.bottom, keyboardHeight) + MIN_BOTTOM_OFFSET,
    ...footers.map(({ height }) => keyboardHeight + height + spacing.sm),
  );
  const colors = { backgroundColor: palette.inverseBackground, boxShadow: palette.floatingShadow };

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View
      testID="snackbar"
      style={[styles.container, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <FadeInView role="status" style={[styles.snackbar, colors]}>
        <IconText icon={TONE_ICONS[tone]} color="inverseText" weight="medium" maxScale={1.5}>
          {message}
        </IconText>
        {action && (
          <Button
            variant="tinted"
            shape="compact"
            label={action.label}
            onPress={handleActionPress}
          />
        )}
      </FadeInView>
    </View>
  );
}

export default function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [footers, setFooters] = useState([]);

  const registerFooter = useCallback((footer) => {
    setFooters((current) => [...current, footer]);
    return () => setFooters((current) => current.filter((other) => other !== footer));
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutMs = snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      <FooterRegistrationContext value={registerFooter}>{children}</FooterRegistrationContext>
      {snackbar && <Snackbar {...snackbar} footers={footers} onDismiss={() => setSnackbar(null)} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  snackbar: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.button,
  },
});
