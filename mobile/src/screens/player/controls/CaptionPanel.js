import { ScrollView, StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useCaptionPaging } from '../../../hooks/player/useCaptionPaging';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { resolveTextStyle, spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';
import ToolButton from './ToolButton';

const TEXT_STYLES = {
  regular: { variant: 'caption' },
  compact: { variant: 'subheading', weight: 'medium', maxScale: 1.4 },
};
// On a phone in portrait, a longer text needs the avatar's width too.
const MAX_SHORT_TEXT_LENGTH = 60;

/**
 * A slide's text with its author, a group member. With isAuthorNamed, a heading above already names
 * the author. insets replaces the author. tools are ToolButtons for a narrow window. hasToolRow
 * overrides whether the buttons are in a row below the text. useCaptionPaging documents narrationMs.
 */
export default function CaptionPanel({
  author,
  text,
  narrationMs = null,
  tools,
  isAuthorNamed = false,
  insets,
  hasToolRow,
}) {
  const { translate, describeMember } = useLocale();
  const { width, isSmall, isLandscape, isShort, isTablet, textScale } = useLayout();
  const { isNarrow } = usePlayerMetrics();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const textStyle = resolveTextStyle({
    ...TEXT_STYLES[isSmall ? 'compact' : 'regular'],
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
    <ToolButton
      icon={isLastPage ? 'arrow-up' : 'arrow-down'}
      label={translate(isLastPage ? 'player.captionStart' : 'player.captionMore')}
      onPress={showNextPage}
    />
  );
  const authorName = (
    <ScaledText color="secondaryText" maxScale={isNarrow && !isSmall ? 1.4 : 1.15}>
      {hasPages ? author.displayName : describeMember(author)}
    </ScaledText>
  );
  const avatar = <MemberAvatar member={author} size={isTablet ? 68 : 48} />;
  const isShortText = (text?.length ?? 0) <= MAX_SHORT_TEXT_LENGTH;
  const fitsBesideAvatar = !isNarrow && (isLandscape || isTablet || isShortText);

  if (fitsBesideAvatar && !insets) {
    if (!text && isAuthorNamed) return null;
    return (
      <View style={[styles.shrinking, styles.row]}>
        {!(isShort && hasPages) && avatar}
        <View style={styles.fill}>{captionText ?? authorName}</View>
        {pageButton}
      </View>
    );
  }

  const isToolRowShown = hasToolRow ?? (isNarrow || isAuthorNamed);
  return (
    <View style={[styles.shrinking, styles.column]}>
      {!isAuthorNamed && (
        <View style={styles.row}>
          {!insets && avatar}
          <View style={styles.fill}>{insets || authorName}</View>
          {!isToolRowShown && pageButton}
        </View>
      )}
      {captionText}
      {isToolRowShown && (hasPages || tools) && (
        <View style={[styles.row, styles.toolRow]}>
          {tools}
          {pageButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  toolRow: { justifyContent: 'flex-end', gap: spacing.lg },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
