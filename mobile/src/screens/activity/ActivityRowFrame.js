import { StyleSheet, View } from 'react-native';
import { BasePressable, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';

/**
 * A title and a subtitle, which are one button with onPress, beside action, which is another
 * control. Unlike in a Row, large text moves action below them. trailing is not a control.
 */
export default function ActivityRowFrame({
  leading,
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  badge,
  trailing,
  action,
  isHighlighted = false,
  label = [title, subtitle].join(', '),
  ...pressableProps
}) {
  const palette = usePalette();
  const { shouldStack } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const Content = pressableProps.onPress ? BasePressable : View;
  const contentProps = pressableProps.onPress ? { label, ...pressableProps } : { accessible: true };

  return (
    <View
      style={[
        styles.frame,
        !shouldStack && styles.row,
        isHighlighted && { backgroundColor: palette.warningBackground },
      ]}
    >
      <Content style={[styles.row, styles.content, !shouldStack && styles.text]} {...contentProps}>
        {!shouldStack && leading}
        <View onLayout={handleLayout} style={styles.text}>
          <ScaledText weight="semibold" availableWidth={width}>
            {title}
          </ScaledText>
          <ScaledText variant="secondary" color={subtitleColor} availableWidth={width}>
            {subtitle}
          </ScaledText>
          {badge && <View style={styles.badge}>{badge}</View>}
        </View>
        {trailing}
      </Content>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: spacing.md, minHeight: 56 },
  text: { flex: 1 },
  badge: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
