import { StyleSheet, View } from 'react-native';
import { FadeInView, GradientSurface, Icon, ScaledText, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useHomeMetrics } from '../../../hooks/home/useHomeMetrics';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../../theme';
import { isLongTitle } from '../../../utils/home/isLongTitle';
import MemberAvatar from '../../shared/MemberAvatar';
import CrossFadingCover from './CrossFadingCover';

// The primary tile's widths from which a title of ordinary length leaves room for each detail.
const MIN_PLAY_ICON_WIDTH_EM = 14;
const MIN_AVATAR_WIDTH_EM = 22;
// A 480 px thumbnail is sharp up to this width on a 3× screen.
const MAX_THUMBNAIL_WIDTH = 160;

function useAuthor(story, hasRelationship) {
  const { translate, describeMember } = useLocale();
  const { isSenior } = useSession();
  const author = useGroup().findMember(story.authorId);
  const name = author && isSenior && hasRelationship ? describeMember(author) : story.authorName;
  return { author, byline: name ? translate('home.featured.byline', { name }) : null };
}

/** A story's cover and title. The primary tile also names the author. */
export default function FeaturedTile({
  story,
  isPrimary = false,
  isHorizontal = false,
  minPhotoHeight,
  style,
  ...pressableProps
}) {
  const { isTablet } = useLayout();
  const { em } = useHomeMetrics();
  const [tileSize, handleTileLayout] = useMeasuredSize();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const hasAvatar = isPrimary && tileSize.width >= MIN_AVATAR_WIDTH_EM * em;
  const hasPlayIcon =
    isPrimary && tileSize.width >= MIN_PLAY_ICON_WIDTH_EM * em && !isLongTitle(story.title);
  const { author, byline } = useAuthor(story, hasAvatar);
  const compactTitleVariant = isPrimary || isTablet ? 'body' : 'secondary';

  return (
    <SurfaceCard
      label={[story.title, byline].filter(Boolean).join(', ')}
      isPadded={false}
      onLayout={handleTileLayout}
      style={[isHorizontal && styles.horizontalTile, style]}
      {...pressableProps}
    >
      <CrossFadingCover
        mediaItem={story.cover}
        isLarge={tileSize.width > MAX_THUMBNAIL_WIDTH}
        style={[isHorizontal ? styles.sidePhoto : styles.photo, { minHeight: minPhotoHeight }]}
      />
      <FadeInView
        key={story.id}
        style={[
          styles.caption,
          (hasPlayIcon || isTablet) && styles.largeCaption,
          isHorizontal && styles.text,
        ]}
      >
        {hasAvatar && author && <MemberAvatar member={author} size={60} />}
        <View onLayout={handleTextLayout} style={styles.text}>
          <ScaledText
            variant={hasPlayIcon ? 'heading' : compactTitleVariant}
            weight="semibold"
            availableWidth={textSize.width}
          >
            {story.title}
          </ScaledText>
          {isPrimary && byline && (
            <ScaledText variant="secondary" color="secondaryText" availableWidth={textSize.width}>
              {byline}
            </ScaledText>
          )}
        </View>
        {hasPlayIcon && (
          <GradientSurface style={styles.playIcon}>
            <Icon name="play" size={30} color="actionText" />
          </GradientSurface>
        )}
      </FadeInView>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  horizontalTile: { flexDirection: 'row' },
  photo: { flexGrow: 1 },
  sidePhoto: { width: '36%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  largeCaption: { gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.md },
  text: { flex: 1 },
  playIcon: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    // The triangle's visual centre is left of its bounding box's.
    paddingLeft: spacing.xs,
    borderRadius: radius.round,
  },
});
