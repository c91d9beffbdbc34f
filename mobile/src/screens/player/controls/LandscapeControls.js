import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';

const BUTTON_WIDTHS = { phone: 88, tablet: 136 };
// Wider buttons would leave the caption too little of the row.
const MAX_WIDTH_SCALE = 1.3;

function ButtonSlots({ children }) {
  const { isTablet, textScale } = useLayout();
  const width = BUTTON_WIDTHS[isTablet ? 'tablet' : 'phone'] * Math.min(textScale, MAX_WIDTH_SCALE);
  return Children.map(
    children,
    (button) => button && <View style={[styles.slot, { width }]}>{button}</View>,
  );
}

/** One band below the photo: the optional heading, above Back, the caption, then the other buttons. */
export default function LandscapeControls({
  heading,
  caption,
  callToAction,
  backButton,
  middleButton,
  nextButton,
}) {
  const { height, isTablet } = useLayout();
  const { bottom, horizontal } = useScreenInsets();
  const bandStyle = {
    gap: isTablet ? spacing.md : spacing.xs,
    paddingTop: isTablet ? spacing.lg : spacing.sm,
    paddingBottom: bottom,
    paddingHorizontal: horizontal,
  };

  return (
    <View style={bandStyle}>
      {heading}
      <View style={[styles.row, { gap: isTablet ? spacing.xl : spacing.lg }]}>
        <ButtonSlots>{backButton}</ButtonSlots>
        <View style={[styles.center, { maxHeight: height / 2 }]}>
          {caption}
          {callToAction}
        </View>
        <ButtonSlots>
          {middleButton}
          {nextButton}
        </ButtonSlots>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons keep their position when the caption's height changes.
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  center: { flex: 1, alignSelf: 'center', gap: spacing.sm },
  slot: { flexDirection: 'row' },
});
