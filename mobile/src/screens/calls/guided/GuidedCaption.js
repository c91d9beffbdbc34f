import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { useStoryAuthor } from '../../../hooks/stories/useStoryAuthor';
import { spacing } from '../../../theme';
import { selectNarration } from '../../../utils/player/slides';
import CaptionPanel from '../../player/controls/CaptionPanel';

/**
 * The text of slide, with insets above it in portrait, where notice also covers the foot of the
 * photo. Landscape has neither.
 */
export default function GuidedCaption({ story, slide, insets, notice }) {
  const { isLandscape, shouldStack } = useLayout();
  const author = useStoryAuthor(story);
  const { text } = selectNarration(story, slide);

  if (isLandscape) return <CaptionPanel author={author} text={text} />;

  // Only the smaller insets of large text leave space for the page button beside them.
  return (
    <View style={styles.column}>
      <View style={styles.notice}>{notice}</View>
      <CaptionPanel author={author} text={text} insets={insets} hasToolRow={!shouldStack} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
  notice: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
});
