import { LinearGradient } from 'expo-linear-gradient';
import { usePalette } from '../../context/PaletteContext';

const GRADIENT_LOCATIONS = [0, 0.7];

/** Fades scrolling content into the screen's background, above a footer or behind the tab bar. */
export default function BottomFade({ style }) {
  const { screenBackground } = usePalette();
  // iOS interpolates `transparent` through grey, so the first stop is the background at alpha 0.
  const colors = [`${screenBackground}00`, screenBackground];
  return <LinearGradient colors={colors} locations={GRADIENT_LOCATIONS} style={style} />;
}
