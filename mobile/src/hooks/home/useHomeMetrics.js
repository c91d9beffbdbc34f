import { useLayout } from '../../context/LayoutContext';
import { resolveTextStyle, spacing } from '../../theme';

// Less than spacing.md, which would not fit all of Home on a 390 × 844 phone.
const PHONE_GAP = spacing.sm;

/** Returns the body text's font size, `em`, and the `gap` between Home's sections. */
export function useHomeMetrics() {
  const { textScale, isTablet } = useLayout();
  return {
    em: resolveTextStyle({ variant: 'body', textScale, isTablet }).fontSize,
    gap: isTablet ? spacing.md : PHONE_GAP,
  };
}
