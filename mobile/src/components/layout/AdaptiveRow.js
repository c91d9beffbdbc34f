import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';

/** Lays children out in equal columns, or stacks them when the text is too large for a row. */
export default function AdaptiveRow({ gap = spacing.md, style, children }) {
  const { shouldStack } = useLayout();
  return (
    <View style={[!shouldStack && styles.row, { gap }, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!shouldStack && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
