import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, MemberAvatar, ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useCaptionPaging } from '../../../hooks/player/useCaptionPaging';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius, resolveTextStyle, sizes, spacing } from '../../../theme';

const TEXT_STYLES = {
  regular: { variant: 'caption' },
  compact: { variant: 'subheading', weight: 'medium', maxScale: 1.4 },
};

/**
 * A slide's text with its author, a group member. action is an optional IconButton. In portrait,
 * callToAction replaces the author. useCaptionPaging documents narrationMs.
 */
export default function CaptionPanel({ author, text, narrationMs = null, action, callToAction }) {
  const { translate, describeMember } = useLocale();
  const palette = usePalette();
  const { width, sizeClass, isLandscape, isTablet, textScale } = useLayout();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const isCompact = sizeClass === 'compact' || (isLandscape && !isTablet);
  const textStyle = resolveTextStyle({
    ...TEXT_STYLES[isCompact ? 'compact' : 'regular'],
    textScale,
    isTablet,
    text,
    availableWidth: textSize.width || width,
  });
  const { hasPages, isLastPage, showNextPage, scrollProps } = useCaptionPaging({
    text,
    textHeight: textSize.height,
    lineHeight: textStyle.lineHeight,
    narrationMs,
  });

  const captionText = text ? (
    <ScrollView key={text} tabIndex={0} alwaysBounceVertical={false} {...scrollProps}>
      <ScaledText onLayout={handleTextLayout} style={textStyle}>
        {text}
      </ScaledText>
    </ScrollView>
  ) : null;
  const pageButton = hasPages && (
    <IconButton
      icon={isLastPage ? 'arrow-up' : 'arrow-down'}
      label={translate(isLastPage ? 'common.scrollToTop' : 'common.scrollDown')}
      hasRepeatGuard
      onPress={showNextPage}
    />
  );
  const authorName = (
    <ScaledText color="secondaryText" maxScale={1.15} style={styles.shrinking}>
      {hasPages && !isTablet ? author.displayName : describeMember(author)}
    </ScaledText>
  );
  const avatar = <MemberAvatar member={author} size={isTablet ? 56 : 44} />;

  if (isLandscape) {
    if (!text && !action) return null;
    return (
      <View style={[styles.row, styles.card, { backgroundColor: palette.screenBackground }]}>
        {avatar}
        <View style={styles.fill}>{captionText ?? authorName}</View>
        {pageButton}
        {action}
      </View>
    );
  }

  return (
    <View style={[styles.shrinking, styles.column]}>
      <View style={styles.row}>
        <View style={styles.fill}>
          {callToAction || (
            <View style={styles.row}>
              {avatar}
              {authorName}
            </View>
          )}
        </View>
        {pageButton}
        {action}
      </View>
      {captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.button },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
