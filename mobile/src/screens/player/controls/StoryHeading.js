import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useStoryAuthor } from '../../../hooks/stories/useStoryAuthor';
import { useDeviceMinute } from '../../../hooks/ui/useDeviceMinute';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { spacing } from '../../../theme';
import { isLongTitle } from '../../../utils/home/isLongTitle';
import { getSentDate } from '../../../utils/stories/getSentDate';
import { suggestTitle } from '../../../utils/stories/storyTitle';

// Lower than the caption's maxScale, because both share the space below the photo.
const MAX_SCALES = { regular: 1.3, stacked: 1.4, small: 1.2 };
const TITLE_VARIANTS = { regular: 'heading', stacked: 'body', small: 'secondary' };

function selectSize({ isSmall, shouldStack }, title) {
  if (isSmall || (shouldStack && isLongTitle(title))) return 'small';
  return shouldStack ? 'stacked' : 'regular';
}

/**
 * A story's title, with who sent it and when. An editor's draft has no time yet. A title that was
 * taken from caption, the text below it, is left out.
 */
export default function StoryHeading({ story, caption }) {
  const { translate, formatPastTime } = useLocale();
  const size = selectSize(useLayout(), story.title ?? '');
  const [{ width }, handleLayout] = useMeasuredSize();
  const now = useDeviceMinute();
  const { displayName } = useStoryAuthor(story);
  const hasOwnTitle = Boolean(story.title) && story.title !== suggestTitle(caption ?? '', null);
  const textProps = {
    maxScale: MAX_SCALES[size],
    availableWidth: width,
    style: styles.text,
  };
  const bylineParts = [
    translate('player.sender', { name: displayName }),
    story.updatedAt && formatPastTime(new TZDate(getSentDate(story), now.timeZone), now),
  ];

  return (
    <View onLayout={handleLayout} style={styles.heading}>
      {hasOwnTitle ? (
        <ScaledText
          role="heading"
          variant={isLongTitle(story.title) ? 'secondary' : TITLE_VARIANTS[size]}
          weight="bold"
          color="accentText"
          {...textProps}
        >
          {story.title}
        </ScaledText>
      ) : null}
      <ScaledText
        variant={size === 'regular' ? 'secondary' : 'label'}
        color="secondaryText"
        {...textProps}
      >
        {bylineParts.filter(Boolean).join(' · ')}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Where they fit, the two texts share a line, which leaves the photo more height.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.lg,
  },
  text: { flexShrink: 1 },
});
