import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BasePressable,
  Icon,
  IconButton,
  IconText,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useCurrentMinute } from '../../../hooks/ui/useCurrentMinute';
import { sizes, spacing } from '../../../theme';
import StoryDelivery from '../../sent/StoryDelivery';
import CoverPhoto from '../../shared/CoverPhoto';
import MemberAvatar from '../../shared/MemberAvatar';
import StoryStatus from './StoryStatus';

const AVATAR_SIZE = 44;
const SIDE_COVER_WIDTH = 128;

function Byline({ story: { authorName, updatedAt }, availableWidth }) {
  const { formatRelativeTime } = useLocale();
  const now = useCurrentMinute();
  return (
    <ScaledText variant="secondary" color="secondaryText" availableWidth={availableWidth}>
      {`${authorName}\u00A0· ${formatRelativeTime(new Date(updatedAt), now)}`}
    </ScaledText>
  );
}

function Cover({ story: { id, title, cover, slideCount } }) {
  const { translate } = useLocale();
  const { isShort } = useLayout();
  const { openRoute } = useAppNavigation();
  const style = [styles.cover, isShort ? styles.sideCover : styles.topCover];

  if (!cover) {
    return (
      <CoverPhoto mediaItem={null} style={style}>
        <Icon name="images-outline" size={48} color="secondaryText" />
        {slideCount === 0 && !isShort && (
          <ScaledText weight="semibold" align="center" maxScale={1.3}>
            {translate('stories.list.noPhotos')}
          </ScaledText>
        )}
      </CoverPhoto>
    );
  }
  return (
    <BasePressable
      label={translate('stories.list.playStory', { title })}
      onPress={() => openRoute('StoryPlayer', { storyId: id, trigger: 'manual' })}
    >
      <CoverPhoto mediaItem={cover} rendition="poster" style={style} />
    </BasePressable>
  );
}

function StoryListItem({ story, width, onOpenMenu }) {
  const { translate } = useLocale();
  const { isShort, shouldStack } = useLayout();
  const { findMember } = useGroup();
  const { id, title } = story;
  const author = findMember(story.authorId) ?? { displayName: story.authorName };
  const reactionNames = story.reactionUserIds.flatMap(
    (userId) => findMember(userId)?.displayName ?? [],
  );
  // In a short window, a cover above the title would push it off screen.
  const bodyWidth = isShort ? width - SIDE_COVER_WIDTH : width;
  const hasAvatar = !shouldStack && !isShort;
  const avatarWidth = hasAvatar ? AVATAR_SIZE + spacing.md : 0;
  const textWidth = bodyWidth - 2 * spacing.lg - avatarWidth - spacing.md - sizes.touchTarget;

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={isShort && styles.columns}>
        <Cover story={story} />
        <View style={[styles.body, isShort && styles.text]}>
          <View style={styles.row}>
            {hasAvatar && <MemberAvatar member={author} size={AVATAR_SIZE} />}
            <View style={styles.text}>
              <ScaledText
                role="heading"
                aria-level={2}
                variant="subheading"
                availableWidth={textWidth}
              >
                {title}
              </ScaledText>
              <Byline story={story} availableWidth={textWidth} />
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              label={translate('stories.list.storyMenu', { title })}
              onPress={() => onOpenMenu(id)}
            />
          </View>
          {reactionNames.length > 0 && (
            <IconText icon="heart" color="successText">
              {translate('stories.list.reactions', {
                count: reactionNames.length,
                names: reactionNames.join(', '),
              })}
            </IconText>
          )}
          {!story.featured && (
            <IconText icon="eye-off-outline">{translate('stories.list.notFeatured')}</IconText>
          )}
          <StoryStatus key={id} story={story} />
          <StoryDelivery story={story} />
        </View>
      </View>
    </SurfaceCard>
  );
}

export default memo(StoryListItem);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  cover: { alignItems: 'center', justifyContent: 'center' },
  topCover: { aspectRatio: 2 },
  sideCover: { width: SIDE_COVER_WIDTH, aspectRatio: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
