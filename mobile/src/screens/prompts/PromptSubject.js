import { StyleSheet, View } from 'react-native';
import { Badge, IconTile, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { isLongTitle } from '../../utils/home/isLongTitle';

const METRICS = {
  small: { iconSize: 0, captionVariant: 'body', titleVariant: 'title', noteVariant: 'body' },
  phone: {
    iconSize: 148,
    captionVariant: 'heading',
    titleVariant: 'prompt',
    noteVariant: 'caption',
  },
  tablet: { iconSize: 240, captionVariant: 'title', titleVariant: 'clock', noteVariant: 'prompt' },
};
const LONG_NOTE_LENGTH = 90;

/** With isLong, selects a smaller icon and variants, so that the text fits without scrolling. */
function selectMetrics({ isTablet, shouldStack, isSmall }, isLong) {
  if (isTablet) return isLong ? METRICS.phone : METRICS.tablet;
  return isLong || isSmall || shouldStack ? METRICS.small : METRICS.phone;
}

/**
 * What a prompt announces, as the child of a PromptLayout without a question: an icon, a caption
 * such as the time, a title and an optional note. badge holds the props of a Badge.
 */
export default function PromptSubject({ icon, badge, caption, title, note }) {
  const layout = useLayout();
  const palette = usePalette();
  const [{ width }, handleLayout] = useMeasuredSize();
  const metrics = selectMetrics(layout, isLongTitle(title) || note?.length > LONG_NOTE_LENGTH);
  const isRow = layout.isTablet && layout.isLandscape;
  const textProps = { align: isRow ? 'left' : 'center', availableWidth: width };
  const notePadding = layout.isTablet ? spacing.xxl : spacing.lg;

  return (
    <View style={isRow ? styles.row : styles.column}>
      {metrics.iconSize > 0 && <IconTile icon={icon} size={metrics.iconSize} />}
      <View
        onLayout={handleLayout}
        style={[styles.text, isRow ? styles.rowText : styles.stretched]}
      >
        {badge && (
          <Badge variant={metrics.captionVariant} style={!isRow && styles.centered} {...badge} />
        )}
        <ScaledText
          variant={metrics.captionVariant}
          weight="medium"
          color="secondaryText"
          {...textProps}
        >
          {caption}
        </ScaledText>
        <ScaledText role="heading" aria-level={1} variant={metrics.titleVariant} {...textProps}>
          {title}
        </ScaledText>
        {note ? (
          <View
            style={[
              styles.note,
              { padding: notePadding, backgroundColor: palette.warningBackground },
            ]}
          >
            <ScaledText
              variant={metrics.noteVariant}
              weight="regular"
              {...textProps}
              availableWidth={width - 2 * notePadding}
            >
              {note}
            </ScaledText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  text: { gap: spacing.sm },
  rowText: { flex: 1 },
  stretched: { alignSelf: 'stretch' },
  centered: { alignSelf: 'center' },
  note: { marginTop: spacing.sm, borderRadius: radius.card },
});
