import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';
import IconTile from '../surfaces/IconTile';
import ScaledText from '../text/ScaledText';

function RowText({ title, titleWeight, subtitle, value, tone }) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const secondaryProps = { variant: 'secondary', color: 'secondaryText', availableWidth: width };
  return (
    <View onLayout={handleLayout} style={styles.text}>
      <View style={styles.titleLine}>
        <ScaledText
          weight={titleWeight}
          color={tone === 'danger' ? 'dangerText' : 'primaryText'}
          availableWidth={width}
          style={styles.wrappingText}
        >
          {title}
        </ScaledText>
        {value ? (
          <ScaledText {...secondaryProps} style={styles.wrappingText}>
            {value}
          </ScaledText>
        ) : null}
      </View>
      {subtitle ? <ScaledText {...secondaryProps}>{subtitle}</ScaledText> : null}
    </View>
  );
}

/**
 * One row of a RowGroup: an icon tile or a leading element, a title with an optional subtitle and
 * value, and a trailing element. It is a button when it has onPress.
 */
export default function Row({
  icon,
  tone,
  leading,
  title,
  titleWeight,
  subtitle,
  value,
  trailing,
  ...pressableProps
}) {
  const { shouldStack } = useLayout();
  const content = (
    <>
      {leading}
      {icon && !shouldStack && <IconTile icon={icon} tone={tone} />}
      <RowText
        title={title}
        titleWeight={titleWeight}
        subtitle={subtitle}
        value={value}
        tone={tone}
      />
      {trailing}
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <BasePressable
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      style={styles.row}
      {...pressableProps}
    >
      {content}
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
});
