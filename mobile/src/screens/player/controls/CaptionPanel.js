import { StyleSheet, View } from 'react-native';
import { CuedScrollView, MemberAvatar, ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius, sizes, spacing } from '../../../theme';

// Fractions of the window's height, beyond which the text scrolls.
const MAX_HEIGHT_RATIOS = { regular: 0.3, compact: 0.38 };

function CaptionText({ text, isCompact }) {
  const { height } = useLayout();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const maxHeight = height * MAX_HEIGHT_RATIOS[isCompact ? 'compact' : 'regular'];
  return (
    <View style={[styles.shrinking, { height: Math.min(textSize.height, maxHeight) }]}>
      {/* The key resets the scroll position for each caption. */}
      <CuedScrollView key={text} tabIndex={0} alwaysBounceVertical={false}>
        <ScaledText
          variant={isCompact ? 'subheading' : 'caption'}
          weight="medium"
          maxScale={isCompact ? 1.4 : undefined}
          availableWidth={textSize.width}
          onLayout={handleTextLayout}
        >
          {text}
        </ScaledText>
      </CuedScrollView>
    </View>
  );
}

/** A slide's text with its author, a group member. action is an optional IconButton. */
export default function CaptionPanel({ author, text, action }) {
  const { describeMember } = useLocale();
  const palette = usePalette();
  const { isLandscape, isTablet } = useLayout();
  const captionText = text ? (
    <CaptionText text={text} isCompact={isLandscape && !isTablet} />
  ) : null;
  const authorName = (
    <ScaledText color="secondaryText" maxScale={1.15}>
      {describeMember(author)}
    </ScaledText>
  );

  if (isLandscape) {
    if (!text && !action) return null;
    return (
      <View style={[styles.card, { backgroundColor: palette.screenBackground }]}>
        <View style={styles.centered}>
          <MemberAvatar member={author} />
        </View>
        <View style={[styles.centered, styles.fill]}>{captionText ?? authorName}</View>
        <View style={styles.centered}>{action}</View>
      </View>
    );
  }

  return (
    <View style={styles.shrinking}>
      <View style={styles.authorRow}>
        <MemberAvatar member={author} size={isTablet ? 56 : 44} />
        <View style={styles.fill}>{authorName}</View>
        {action}
      </View>
      {captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1, gap: spacing.xs },
  authorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  centered: { justifyContent: 'center' },
  fill: { flex: 1 },
});
