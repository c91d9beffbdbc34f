import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { PaneLayoutProvider, useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';
import { useBodyLayout } from './ScreenFrame';
import ScreenList from './ScreenList';

const SIDE_PANE_FRACTION = 0.42;
const SIDE_PANE_GAP = spacing.lg;

// The scroll view clips its content, so it extends this far past the cards for their shadows.
const SHADOW_MARGIN = spacing.sm;

/** A scrolling column at the side of a ScreenFrame's fixed body. */
function SidePane({ width, children }) {
  const {
    padding: { paddingBottom },
    keyboardOffset,
  } = useBodyLayout();
  return (
    // KeyboardAwareScrollView has a wrapper that grows and ignores its style.
    <View style={[styles.pane, { width: width + 2 * SHADOW_MARGIN, marginBottom: -paddingBottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={keyboardOffset}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <PaneLayoutProvider width={width + 2 * spacing.lg}>{children}</PaneLayoutProvider>
      </KeyboardAwareScrollView>
    </View>
  );
}

/**
 * A ScreenList with as many equal columns of at least minColumnWidth as fit. renderItem also
 * receives `columnWidth`. In a short window, ListHeaderComponent (an element) would push the first
 * row off screen, so it is beside the grid.
 */
export default function ScreenGrid({
  minColumnWidth,
  gap = spacing.md,
  renderItem,
  ListHeaderComponent: header,
  ...listProps
}) {
  const { width, isShort } = useLayout();
  const bodyWidth = width - 2 * useBodyLayout().padding.paddingHorizontal;
  const hasSidePane = isShort && Boolean(header);
  const sidePaneWidth = Math.round(bodyWidth * SIDE_PANE_FRACTION);
  const gridWidth = hasSidePane ? bodyWidth - sidePaneWidth - SIDE_PANE_GAP : bodyWidth;
  const columnCount = Math.max(1, Math.floor((gridWidth + gap) / (minColumnWidth + gap)));
  const columnWidth = (gridWidth + gap) / columnCount - gap;

  function renderCell({ item, index }) {
    // FlashList has no column gap, so each item is narrower than its cell and shifted within it.
    const marginLeft = (gap * (index % columnCount)) / columnCount;
    return (
      <View style={[styles.cell, { width: columnWidth, marginLeft, paddingBottom: gap }]}>
        {renderItem({ item, index, columnWidth })}
      </View>
    );
  }

  return (
    <View style={styles.panes}>
      {hasSidePane && <SidePane width={sidePaneWidth}>{header}</SidePane>}
      <ScreenList
        numColumns={columnCount}
        ItemSeparatorComponent={undefined}
        renderItem={renderCell}
        ListHeaderComponent={hasSidePane ? null : header}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SIDE_PANE_GAP },
  cell: { flexGrow: 1 },
  // The body's list extends under the pane, into the screen's padding.
  pane: { zIndex: 1, marginHorizontal: -SHADOW_MARGIN },
  content: { paddingHorizontal: SHADOW_MARGIN },
});
