import { StyleSheet } from 'react-native';
import FadeInView from '../surfaces/FadeInView';
import OverlayPortal from './OverlayPortal';

/**
 * Covers the navigator and open sheets for the active prompt. Android's Back button and VoiceOver's
 * escape gesture call the optional onBack.
 */
export default function FullScreenOverlay({ label, onBack, children }) {
  return (
    <OverlayPortal onBack={onBack}>
      <FadeInView
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onBack}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </FadeInView>
    </OverlayPortal>
  );
}
