import Ionicons from '@expo/vector-icons/Ionicons';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';

const MAX_ICON_SCALE = 1.3;
const TABLET_ICON_SCALE = 1.15;

/** A decorative Ionicons glyph that grows with the text. color is a palette token. */
export default function Icon({ name, size = 26, color = 'primaryText', style }) {
  const palette = usePalette();
  const { textScale, isTablet } = useLayout();
  const scale = Math.min(MAX_ICON_SCALE, textScale * (isTablet ? TABLET_ICON_SCALE : 1));
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      color={palette[color]}
      style={style}
    />
  );
}
