import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaneLayoutProvider, useLayout } from '../../context/LayoutContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';

function ActionCell({ children }) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const { width: windowWidth } = useLayout();
  return (
    <View onLayout={handleLayout} style={styles.cell}>
      <PaneLayoutProvider width={width ? width + 2 * spacing.xxl : windowWidth}>
        {children}
      </PaneLayoutProvider>
    </View>
  );
}

/** A column of buttons on a phone. On a tablet, a row of equal cells. */
export default function CallActions({ children }) {
  const { isTablet } = useLayout();
  if (!isTablet) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <ActionCell key={child.key}>{child}</ActionCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  cell: { flex: 1, maxWidth: 560 },
});
