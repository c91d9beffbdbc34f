import { useLayout } from '../../context/LayoutContext';
import { resolveTextStyle } from '../../theme';

// Below this width ÷ textScale, a row has no space for a name beside two labelled buttons.
const MIN_REGULAR_WIDTH = 340;
const TOOL_WIDTH_EM = 5;
// In a short window the caption shares its row with every button.
const MAX_SHORT_WINDOW_TOOL_WIDTH = 96;

/**
 * Returns toolWidth, the width of a ToolButton beside the caption or its author, and isNarrow:
 * the ToolButtons then take a row of their own.
 */
export function usePlayerMetrics() {
  const { width, textScale, isLandscape, isShort, isTablet } = useLayout();
  const { fontSize } = resolveTextStyle({ variant: 'label', textScale, isTablet });
  return {
    isNarrow: !isLandscape && width / textScale < MIN_REGULAR_WIDTH,
    toolWidth: Math.min(TOOL_WIDTH_EM * fontSize, isShort ? MAX_SHORT_WINDOW_TOOL_WIDTH : Infinity),
  };
}
