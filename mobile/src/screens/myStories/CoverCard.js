import { StyleSheet, View } from 'react-native';
import { NewMark, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { getSentDate } from '../../utils/stories/getSentDate';
import CoverPhoto from '../shared/CoverPhoto';

// The card does not scroll, so its text takes its space from the cover.
const MAX_TEXT_SCALES = { regular: 1.6, compact: 1.2 };
const BORDER_WIDTH = 1;

/** A story's cover above its title, author and day, in a card of the given size. */
export default function CoverCard({ story, isNew, size, now, onPress }) {
  const { translate, formatPastDay } = useLocale();
  const { isShort, sizeClass } = useLayout();
  const hasLongTitle = isLongTitle(story.title);
  const isCompact = hasLongTitle || isShort || sizeClass === 'compact';
  const textProps = {
    maxScale: MAX_TEXT_SCALES[isCompact ? 'compact' : 'regular'],
    availableWidth: size.width - 2 * (spacing.lg + BORDER_WIDTH),
  };
  const bylineParts = [story.authorName, formatPastDay(getSentDate(story), now)].filter(Boolean);

  return (
    <SurfaceCard
      label={[story.title, ...bylineParts, isNew && translate('common.new')]
        .filter(Boolean)
        .join(', ')}
      isPadded={false}
      onPress={onPress}
      style={size}
    >
      <CoverPhoto mediaItem={story.cover} rendition="poster" style={styles.cover}>
        {isNew && <NewMark isOverlaid />}
      </CoverPhoto>
      <View style={styles.text}>
        <ScaledText
          variant={hasLongTitle ? 'secondary' : 'subheading'}
          weight="semibold"
          {...textProps}
        >
          {story.title}
        </ScaledText>
        <ScaledText variant="secondary" color="secondaryText" {...textProps}>
          {bylineParts.join(' · ')}
        </ScaledText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
