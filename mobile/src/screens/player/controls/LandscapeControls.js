import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { usePalette } from '../../../context/PaletteContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { radius, spacing } from '../../../theme';

const BUTTON_WIDTHS = { phone: 104, tablet: 148 };
// Wider buttons would leave the caption too little of the row.
const MAX_WIDTH_SCALES = { phone: 1.25, tablet: 1.5 };
const MAX_COVERED_HEIGHT_RATIO = 0.24;

/**
 * Floats the buttons at the sides of the photo, and the caption at its foot. A caption that would
 * cover more than MAX_COVERED_HEIGHT_RATIO moves the photo up, through onPhotoInsetChange(height).
 */
export default function LandscapeControls({
  caption,
  callToAction,
  sideButton,
  backButton,
  middleButton,
  nextButton,
  onPhotoInsetChange,
}) {
  const { height, isTablet, textScale } = useLayout();
  const { bottom, horizontal } = useScreenInsets();
  const deviceClass = isTablet ? 'tablet' : 'phone';
  const width = BUTTON_WIDTHS[deviceClass] * Math.min(textScale, MAX_WIDTH_SCALES[deviceClass]);
  // The background keeps the photo from showing through a pressed or disabled button.
  const slotStyle = [styles.slot, { width, backgroundColor: usePalette().screenBackground }];

  function handleCenterLayout({ nativeEvent: { layout } }) {
    const hidesPhoto = layout.height > height * MAX_COVERED_HEIGHT_RATIO;
    onPhotoInsetChange(hidesPhoto ? layout.height + bottom + spacing.sm : 0);
  }

  return (
    <View style={[styles.row, { paddingBottom: bottom, paddingHorizontal: horizontal }]}>
      <View style={styles.column}>
        <View style={slotStyle}>{sideButton}</View>
        <View style={slotStyle}>{backButton}</View>
      </View>
      <View onLayout={handleCenterLayout} style={[styles.center, { maxHeight: height / 2 }]}>
        {caption}
        {callToAction}
      </View>
      <View style={styles.column}>
        <View style={slotStyle}>{middleButton}</View>
        <View style={slotStyle}>{nextButton}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
  center: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  column: { gap: spacing.md },
  slot: { flexDirection: 'row', borderRadius: radius.button },
});
