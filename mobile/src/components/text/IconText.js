import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { resolveTextStyle, spacing } from '../../theme';
import Icon from './Icon';
import ScaledText from './ScaledText';

/** A text with an icon of the same color before its first line, such as "Rose loved this story". */
export default function IconText({
  icon,
  color = 'secondaryText',
  variant = 'secondary',
  maxScale,
  style,
  ...textProps
}) {
  const { textScale, isTablet } = useLayout();
  const { lineHeight } = resolveTextStyle({ variant, textScale, maxScale, isTablet });
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { maxHeight: lineHeight }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <ScaledText
        variant={variant}
        color={color}
        maxScale={maxScale}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { alignSelf: 'stretch', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
