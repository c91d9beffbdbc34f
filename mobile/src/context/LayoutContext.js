import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { computeLayout, computePaneLayout } from '../theme/layout';

const LayoutContext = createContext(null);

/** fontScale is the app's setting, 100 to 200. Nest the provider to preview another value. */
export function LayoutProvider({ fontScale, children }) {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const layout = useMemo(
    () => computeLayout({ width, height, fontScale, systemFontScale }),
    [width, height, fontScale, systemFontScale],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

/** Lays its children out for a pane that is width wide, instead of for the window. */
export function PaneLayoutProvider({ width, isLandscape, children }) {
  const windowLayout = useLayout();
  const layout = useMemo(
    () => ({
      ...computePaneLayout(windowLayout, width),
      isLandscape: isLandscape ?? windowLayout.isLandscape,
    }),
    [windowLayout, width, isLandscape],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

/** @returns {ReturnType<typeof computeLayout>} */
export function useLayout() {
  return useContext(LayoutContext);
}
