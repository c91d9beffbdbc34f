import { StyleSheet } from 'react-native';
import FadeInView from '../surfaces/FadeInView';
import OverlayPortal from './OverlayPortal';

const LAYER_PRIORITIES = { night: 1, prompt: 2, reminder: 3, call: 4 };

/**
 * Covers the navigator, open sheets and lower layers while it is mounted. layer is night, prompt,
 * reminder or call. Android's Back button and VoiceOver's escape gesture call the optional onBack.
 */
export default function FullScreenOverlay({ layer, label, onBack, children }) {
  return (
    <OverlayPortal key={layer} priority={LAYER_PRIORITIES[layer]} onBack={onBack}>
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
