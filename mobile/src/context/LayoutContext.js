import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { computeLayout } from '../theme/layout';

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

/** @returns {ReturnType<typeof computeLayout>} */
export function useLayout() {
  return useContext(LayoutContext);
}
