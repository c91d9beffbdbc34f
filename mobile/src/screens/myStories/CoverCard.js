import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import { NewMark, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { sizes, spacing } from '../../theme';
import { isLongTitle } from '../../utils/home/isLongTitle';
import { getSentDate } from '../../utils/stories/getSentDate';
import CoverPhoto from '../shared/CoverPhoto';

// The card has a fixed size, so larger text shrinks the cover.
const MAX_TEXT_SCALES = { regular: 1.6, compact: 1.2 };
// Above this aspect ratio, the cover is beside the text, where it is cropped less.
const MAX_COLUMN_ASPECT_RATIO = 1.6;

/** A story's cover with its title, author and day, in a card of the given size. */
export default function CoverCard({ story, isNew, size, now, onPress }) {
  const { translate, formatPastDay } = useLocale();
  const { isTablet, isSmall } = useLayout();
  const hasLongTitle = isLongTitle(story.title);
  const isCompact = hasLongTitle || isSmall;
  const isRow = size.width > size.height * MAX_COLUMN_ASPECT_RATIO;
  const rowTextWidth = isTablet ? size.width - size.height : size.width / 2;
  const textWidth = isRow ? rowTextWidth : size.width;
  const textProps = {
    maxScale: MAX_TEXT_SCALES[isCompact ? 'compact' : 'regular'],
    availableWidth: textWidth - 2 * (spacing.lg + sizes.cardBorder),
  };
  const sentDay = formatPastDay(new TZDate(getSentDate(story), now.timeZone), now);
  const bylineParts = [story.authorName, sentDay].filter(Boolean);

  return (
    <SurfaceCard
      label={[story.title, ...bylineParts, isNew && translate('common.new')]
        .filter(Boolean)
        .join(', ')}
      isPadded={false}
      onPress={onPress}
      style={[size, isRow && styles.row]}
    >
      <CoverPhoto mediaItem={story.cover} rendition="poster" style={styles.cover}>
        {isNew && <NewMark />}
      </CoverPhoto>
      <View style={[styles.text, isRow && { width: textWidth }]}>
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
  row: { flexDirection: 'row' },
  cover: { flex: 1 },
  text: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
