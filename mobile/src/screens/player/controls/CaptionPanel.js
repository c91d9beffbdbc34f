import { ScrollView, StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useCaptionPaging } from '../../../hooks/player/useCaptionPaging';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius, resolveTextStyle, spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';
import ToolButton from './ToolButton';

const TEXT_STYLES = {
  regular: { variant: 'caption' },
  compact: { variant: 'subheading', weight: 'medium', maxScale: 1.4 },
};
// A longer name does not fit between the avatar and two ToolButtons on a phone.
const MAX_SHORT_NAME_LENGTH = 12;
// Above this scale, two ToolButtons leave the text too little of a landscape tablet's row.
const MAX_ONE_ROW_TABLET_SCALE = 1.3;

/**
 * A slide's text with its author, a group member. tools are optional ToolButtons. In portrait,
 * callToAction replaces the author. hasToolRow overrides whether the buttons are
 * in a row below the text. useCaptionPaging documents narrationMs.
 */
export default function CaptionPanel({
  author,
  text,
  narrationMs = null,
  tools,
  callToAction,
  hasToolRow,
}) {
  const { translate, describeMember } = useLocale();
  const palette = usePalette();
  const { width, sizeClass, isLandscape, isShort, isTablet, textScale } = useLayout();
  const { isNarrow } = usePlayerMetrics();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const isCompact = sizeClass === 'compact' || isShort;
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
    <ToolButton
      icon={isLastPage ? 'arrow-up' : 'arrow-down'}
      label={translate(isLastPage ? 'player.captionStart' : 'player.captionMore')}
      onPress={showNextPage}
    />
  );
  const authorName = (
    <ScaledText color="secondaryText" maxScale={1.15} style={styles.shrinking}>
      {hasPages && !isNarrow ? author.displayName : describeMember(author)}
    </ScaledText>
  );
  const avatar = <MemberAvatar member={author} size={isTablet ? 56 : 44} />;
  const byline = (!isLandscape && callToAction) || (
    <View style={styles.row}>
      {avatar}
      {authorName}
    </View>
  );

  const cardStyle = isLandscape && [styles.card, { backgroundColor: palette.screenBackground }];
  const hasToolsAboveText = isTablet && textScale > MAX_ONE_ROW_TABLET_SCALE;

  if (isLandscape && !text && !tools) return null;
  if (isLandscape && !hasToolsAboveText) {
    return (
      <View style={[styles.row, cardStyle]}>
        {!(isShort && hasPages) && avatar}
        <View style={styles.fill}>{captionText ?? authorName}</View>
        {pageButton}
        {tools}
      </View>
    );
  }

  const hasLongName = author.displayName.length > MAX_SHORT_NAME_LENGTH;
  if (hasToolRow ?? (isNarrow || (hasPages && hasLongName && !isTablet))) {
    return (
      <View style={[styles.shrinking, styles.column]}>
        {byline}
        {captionText}
        {(hasPages || tools) && (
          <View style={[styles.row, styles.toolRow]}>
            {tools}
            {pageButton}
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.shrinking, styles.column, cardStyle]}>
      <View style={styles.row}>
        <View style={styles.fill}>{byline}</View>
        {pageButton}
        {tools}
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
    gap: spacing.sm,
  },
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.button },
  toolRow: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
