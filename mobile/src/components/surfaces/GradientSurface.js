import { LinearGradient } from 'expo-linear-gradient';
import { usePalette } from '../../context/PaletteContext';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A diagonal gradient; gradient is a palette token. Text on the default uses `actionText`. */
export default function GradientSurface({ gradient = 'actionGradient', ...viewProps }) {
  const palette = usePalette();
  return <LinearGradient colors={palette[gradient]} start={START} end={END} {...viewProps} />;
}
