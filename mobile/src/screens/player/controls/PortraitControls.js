import { StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';

/** Below the photo: the caption, which shrinks to leave the photo its area, and the buttons. */
export default function PortraitControls({
  caption,
  callToAction,
  backButton,
  middleButton,
  nextButton,
}) {
  const { bottom, horizontal } = useScreenInsets();
  return (
    <View style={[styles.column, { paddingBottom: bottom, paddingHorizontal: horizontal }]}>
      {caption}
      {callToAction}
      <View style={styles.row}>
        {backButton}
        {middleButton}
        {nextButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, gap: spacing.md, paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
