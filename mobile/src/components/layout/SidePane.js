import { ScrollView, StyleSheet } from 'react-native';
import { PaneLayoutProvider } from '../../context/LayoutContext';
import { spacing } from '../../theme';
import { useBodyLayout } from './ScreenFrame';

// The scroll view clips its content, so it extends this far past the cards for their shadows.
const SHADOW_MARGIN = spacing.sm;

/** A scrolling column at the side of a ScreenFrame's fixed body. */
export default function SidePane({ width, children }) {
  const { paddingBottom } = useBodyLayout().padding;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.pane, { width: width + 2 * SHADOW_MARGIN, marginBottom: -paddingBottom }]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <PaneLayoutProvider width={width + 2 * spacing.lg}>{children}</PaneLayoutProvider>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The body's list extends under the pane, into the screen's padding.
  pane: { flexGrow: 0, zIndex: 1, marginHorizontal: -SHADOW_MARGIN },
  content: { paddingHorizontal: SHADOW_MARGIN },
});
