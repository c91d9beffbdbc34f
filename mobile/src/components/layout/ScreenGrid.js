import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';
import { useBodyLayout } from './ScreenFrame';
import ScreenList from './ScreenList';

/**
 * A ScreenList with as many equal columns of at least minColumnWidth as fit. renderItem also
 * receives `columnWidth`.
 */
export default function ScreenGrid({ minColumnWidth, gap = spacing.md, renderItem, ...listProps }) {
  const gridWidth = useLayout().width - 2 * useBodyLayout().padding.paddingHorizontal;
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
    <ScreenList
      numColumns={columnCount}
      ItemSeparatorComponent={undefined}
      renderItem={renderCell}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
});
