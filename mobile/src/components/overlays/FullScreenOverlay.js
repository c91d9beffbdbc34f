import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenPrompt } from '../../context/ActivityContext';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenReaderEnabled } from '../../hooks/ui/useIsScreenReaderEnabled';
import { useTimeout } from '../../hooks/ui/useTimeout';
import { FADE_DURATION_MS } from '../../theme';
import FadeInView from '../surfaces/FadeInView';
import OverlayPortal from './OverlayPortal';

/**
 * Takes the screen reader's focus, which Android gives only to an accessible view and not to a
 * container. It waits for the fade, because a transparent view cannot have the focus.
 */
function FocusTarget({ label }) {
  const { screenReader } = useServices();
  const viewRef = useRef(null);
  useTimeout(() => screenReader.focusView(viewRef.current), FADE_DURATION_MS);
  return <View ref={viewRef} accessible aria-label={label} style={styles.focusTarget} />;
}

/**
 * Covers the navigator and open sheets for the active prompt. Unless that is an idle screen, a
 * screen reader moves to it and reads label. Android's Back button and VoiceOver's escape gesture
 * call the optional onBack.
 */
export default function FullScreenOverlay({ label, onBack, children }) {
  const hasScreenReader = useIsScreenReaderEnabled();
  const openPrompt = useOpenPrompt();
  return (
    <OverlayPortal onBack={onBack}>
      <FadeInView
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onBack}
        style={StyleSheet.absoluteFill}
      >
        {hasScreenReader && openPrompt && <FocusTarget label={label} />}
        {children}
      </FadeInView>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  focusTarget: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, zIndex: 1 },
});
