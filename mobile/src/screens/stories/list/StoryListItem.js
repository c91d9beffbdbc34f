import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BasePressable,
  CoverPhoto,
  Icon,
  IconButton,
  IconText,
  MemberAvatar,
  ScaledText,
  SurfaceCard,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useCurrentMinute } from '../../../hooks/ui/useCurrentMinute';
import { sizes, spacing } from '../../../theme';
import StoryStatus from './StoryStatus';

const AVATAR_SIZE = 44;

function Byline({ story: { authorName, updatedAt }, availableWidth }) {
  const { formatRelativeTime } = useLocale();
  const now = useCurrentMinute();
  return (
    <ScaledText variant="secondary" color="secondaryText" availableWidth={availableWidth}>
      {`${authorName}\u00A0· ${formatRelativeTime(new Date(updatedAt), now)}`}
    </ScaledText>
  );
}

function StoryListItem({ story, width, onOpenMenu }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const { findMember } = useGroup();
  const { id, title, cover } = story;
  const author = findMember(story.authorId) ?? { displayName: story.authorName };
  const reactionNames = story.reactionUserIds.flatMap(
    (userId) => findMember(userId)?.displayName ?? [],
  );
  const avatarWidth = shouldStack ? 0 : AVATAR_SIZE + spacing.md;
  const textWidth = width - 2 * spacing.lg - avatarWidth - spacing.md - sizes.touchTarget;

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <BasePressable
        label={translate('stories.list.playStory', { title })}
        hasRepeatGuard
        isDisabled={!cover}
        onPress={() => openRoute('StoryPlayer', { storyId: id, trigger: 'manual' })}
      >
        <CoverPhoto mediaItem={cover} rendition="poster" style={styles.cover}>
          {!cover && <Icon name="images-outline" size={48} color="secondaryText" />}
        </CoverPhoto>
      </BasePressable>
      <View style={styles.body}>
        <View style={styles.row}>
          {!shouldStack && <MemberAvatar member={author} size={AVATAR_SIZE} />}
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
      </View>
    </SurfaceCard>
  );
}

export default memo(StoryListItem);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
