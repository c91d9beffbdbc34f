import { StyleSheet, View } from 'react-native';
import { NewMark, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import CoverPhoto from '../shared/CoverPhoto';
import MemberAvatar from '../shared/MemberAvatar';

const METRICS = {
  small: { avatarSize: 44, variants: ['body', 'secondary'], maxScale: 1.1 },
  phone: { avatarSize: 64, variants: ['heading', 'body'], maxScale: 1.15 },
  tablet: { avatarSize: 112, variants: ['title', 'heading'], maxScale: 1.15 },
};
const MIN_MARKED_COVER_HEIGHT = 72;

/**
 * A story's cover above its author's avatar, a title and a subtitle, as the child of a PromptLayout.
 * The cover takes only the height that the text leaves, so the title is never pushed out of view.
 */
export default function StorySubject({ cover, isNew, author, title, subtitle }) {
  const { isTablet, isSmall, isShort, shouldStack } = useLayout();
  const [coverSize, handleCoverLayout] = useMeasuredSize();
  const [{ width: availableWidth }, handleTextLayout] = useMeasuredSize();
  const phoneMetrics = isSmall ? METRICS.small : METRICS.phone;
  const { avatarSize, variants, maxScale } = isTablet ? METRICS.tablet : phoneMetrics;
  const textProps = { maxScale, availableWidth };
  const fitsNewMark = coverSize.width === 0 || coverSize.height >= MIN_MARKED_COVER_HEIGHT;

  return (
    <SurfaceCard isPadded={false} style={styles.growing}>
      <View onLayout={handleCoverLayout} style={styles.growing}>
        <CoverPhoto mediaItem={cover} rendition="poster" style={StyleSheet.absoluteFill} />
        {isNew && fitsNewMark && (
          <NewMark
            edge={shouldStack || isShort ? 'bottom' : 'top'}
            variant={isTablet ? 'heading' : 'body'}
          />
        )}
      </View>
      <View style={styles.byline}>
        <MemberAvatar member={author} size={avatarSize} />
        <View onLayout={handleTextLayout} style={styles.titles}>
          <ScaledText variant={variants[0]} weight="semibold" {...textProps}>
            {title}
          </ScaledText>
          {subtitle ? (
            <ScaledText variant={variants[1]} weight="regular" color="secondaryText" {...textProps}>
              {subtitle}
            </ScaledText>
          ) : null}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
