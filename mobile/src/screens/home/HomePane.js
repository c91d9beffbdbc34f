import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { spacing } from '../../theme';
import SeniorScrollView from './SeniorScrollView';

// The scroll view clips its content, so it extends this far past the cards for their shadows.
const SHADOW_MARGIN = spacing.sm;

const PaneWidthContext = createContext(0);

/** Returns the enclosing HomePane's width, which is known before the first layout. */
export function usePaneWidth() {
  return useContext(PaneWidthContext);
}

/**
 * A column of sections above a footer. When they overflow, the senior gets a "More" button, and
 * on a family phone they scroll under the tab bar.
 */
export default function HomePane({ width, footer, children }) {
  const { isSenior } = useSession();
  const { gap } = useHomeMetrics();
  const { bottom } = useScreenInsets();
  const ScrollContainer = isSenior ? SeniorScrollView : ScrollView;
  const tabBarOverlap = isSenior ? 0 : bottom;
  return (
    <PaneWidthContext value={width}>
      <View style={{ width, gap, marginBottom: -tabBarOverlap }}>
        <ScrollContainer
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[styles.content, { gap, paddingBottom: tabBarOverlap }]}
        >
          {children}
        </ScrollContainer>
        {footer}
      </View>
    </PaneWidthContext>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SHADOW_MARGIN },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SHADOW_MARGIN },
});
