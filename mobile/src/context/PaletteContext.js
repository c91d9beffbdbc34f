import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../theme';

export const PaletteContext = createContext(palettes.light);

/**
 * Provides the palette for theme: system, light, dark or player.
 * Nest it to force a palette on a subtree, such as a call (dark) or the Story Player (player).
 */
export function PaletteProvider({ theme, children }) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettes[theme === 'system' ? systemTheme : theme];
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
