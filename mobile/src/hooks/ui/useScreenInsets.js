import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../context/LayoutContext';
import { spacing } from '../../theme';

/**
 * Returns the padding that keeps content clear of the safe areas and the floating tab bar, and
 * centres it within maxWidth. contentWidth is the width that remains.
 */
export function useScreenInsets(maxWidth = Infinity) {
  const safeArea = useSafeAreaInsets();
  const { width, screenPadding } = useLayout();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const horizontal = Math.max(screenPadding, safeArea.left, safeArea.right, (width - maxWidth) / 2);
  return {
    top: Math.max(safeArea.top + spacing.xs, screenPadding),
    bottom: tabBarHeight
      ? tabBarHeight + spacing.md
      : Math.max(safeArea.bottom + spacing.xs, screenPadding),
    horizontal,
    contentWidth: width - 2 * horizontal,
  };
}
