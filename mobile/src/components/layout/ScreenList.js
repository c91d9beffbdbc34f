import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import ListCell from './ListCell';
import { useBodyLayout } from './ScreenFrame';

// FlashList's default keeps the first visible row in position, which hides a row added above it.
const UNANCHORED_POSITION = { disabled: true };

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function FormScrollView(scrollProps) {
  const { keyboardOffset } = useBodyLayout();
  return <KeyboardAwareScrollView bottomOffset={keyboardOffset} {...scrollProps} />;
}

/**
 * A FlashList as the last child of `<ScreenFrame body="fixed">`. It scrolls edge to edge and under
 * the tab bar. With hasTextFields, the focused field stays above the keyboard.
 */
export default function ScreenList({ hasTextFields = false, ...listProps }) {
  const { paddingHorizontal, paddingBottom } = useBodyLayout().padding;
  // Centres the empty state, as a ScreenFrame without a list does.
  const flexGrow = listProps.data.length === 0 ? 1 : 0;
  return (
    <View
      style={[styles.list, { marginHorizontal: -paddingHorizontal, marginBottom: -paddingBottom }]}
    >
      <FlashList
        tabIndex={0}
        contentContainerStyle={{ flexGrow, paddingHorizontal, paddingBottom }}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemSeparator}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        renderScrollComponent={hasTextFields ? FormScrollView : undefined}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  separator: { height: spacing.md },
});
