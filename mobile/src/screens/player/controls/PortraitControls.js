import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';

/** Below the photo: the caption, which shrinks to leave the photo its area, and the buttons. */
export default function PortraitControls({
  heading,
  caption,
  callToAction,
  backButton,
  middleButton,
  nextButton,
}) {
  const { bottom, horizontal } = useScreenInsets();
  const gap = usePlayerMetrics().isNarrow ? spacing.sm : spacing.md;
  const buttonGap = useLayout().isTablet ? spacing.xxl : spacing.lg;
  return (
    <View
      style={[
        styles.column,
        { gap, paddingTop: gap, paddingBottom: bottom, paddingHorizontal: horizontal },
      ]}
    >
      {heading}
      {caption}
      {callToAction}
      <View style={[styles.row, { gap: buttonGap }]}>
        {backButton}
        {middleButton}
        {nextButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
  row: { flexDirection: 'row' },
});
