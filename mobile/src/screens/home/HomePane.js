import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CuedScrollView } from '../../components';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { spacing } from '../../theme';

// The scroll view clips its content, so it extends this far past the cards for their shadows.
const SHADOW_MARGIN = spacing.sm;

const PaneWidthContext = createContext(0);

/** Returns the enclosing HomePane's width, which is known before the first layout. */
export function usePaneWidth() {
  return useContext(PaneWidthContext);
}

/** A column of sections that scrolls, with a cue, when they overflow. footer does not scroll. */
export default function HomePane({ width, footer, children }) {
  const { gap } = useHomeMetrics();
  return (
    <PaneWidthContext value={width}>
      <View style={{ width, gap }}>
        <CuedScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[styles.content, { gap }]}
        >
          {children}
        </CuedScrollView>
        {footer}
      </View>
    </PaneWidthContext>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SHADOW_MARGIN },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SHADOW_MARGIN },
});
