import { StyleSheet, View } from 'react-native';
import { BasePressable, Icon, KeepTogetherView, ScaledText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useRoutineLine } from '../../hooks/routines/useRoutineLine';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, sizes, spacing } from '../../theme';
import { STATUS_STYLES } from './statusStyles';

/** "Morning pills: done at 8:04 a.m." on the senior's Home. It is a button while a routine is due. */
export default function RoutineLine({ variant = 'secondary', style }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const line = useRoutineLine();
  const [{ width }, handleTextLayout] = useMeasuredSize();
  if (!line) return null;

  const { icon, tone } = STATUS_STYLES[line.status];
  const color = `${tone}Text`;
  const lineStyle = [styles.line, { backgroundColor: palette[`${tone}Background`] }, style];
  const content = (
    <>
      <Icon name={icon} size={24} color={color} />
      <View onLayout={handleTextLayout} style={styles.text}>
        <ScaledText variant={variant} weight="medium" color={color} availableWidth={width}>
          {line.text}
        </ScaledText>
      </View>
    </>
  );

  if (!line.onOpen) return <KeepTogetherView style={lineStyle}>{content}</KeepTogetherView>;
  return (
    <BasePressable
      label={line.text}
      accessibilityHint={translate('routines.line.hint')}
      style={[lineStyle, styles.button]}
      onPress={line.onOpen}
    >
      {content}
      <Icon name="chevron-forward" size={24} color={color} />
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  button: { minHeight: sizes.touchTarget },
  text: { flex: 1 },
});
