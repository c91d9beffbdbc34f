import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import ScaledText from './ScaledText';

/** A short line with a leading icon of the same color, such as "Rose loved this story". */
export default function IconText({
  icon,
  color = 'secondaryText',
  variant = 'secondary',
  style,
  ...textProps
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={22} color={color} />
      <ScaledText variant={variant} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
