import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, IconTile, ScaledText, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { getDestination, NOTIFICATION_KINDS } from '../../utils/notifications/notificationKinds';
import { capitalizeFirstLetter } from '../../utils/text';
import StoryThumbnail from '../shared/StoryThumbnail';

const THUMBNAIL_SIZE = 64;
const KIND_BADGE_SIZE = 28;

function NotificationThumbnail({ kind, story }) {
  const palette = usePalette();
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  if (!story) return <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
  return (
    <View>
      <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />
      <View style={[styles.kindBadge, { backgroundColor: palette.cardBackground }]}>
        <IconTile icon={icon} tone={tone} size={KIND_BADGE_SIZE} />
      </View>
    </View>
  );
}

/** story is the summary of notification.storyId, if any. With isStoryDeleted it is not a button. */
function NotificationCard({ notification, story, isStoryDeleted, isNew }) {
  const palette = usePalette();
  const { translate, formatRelativeTime } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const currentMinute = useCurrentMinute();
  const [{ width }, handleLayout] = useMeasuredSize();

  const { kind, title, body, createdAt } = notification;
  const { routeName, params } = getDestination(notification);
  const ageText = capitalizeFirstLetter(formatRelativeTime(new Date(createdAt), currentMinute));
  const newLabel = isNew && translate('notifications.new');
  const buttonProps = {
    label: [newLabel, title, body, ageText].filter(Boolean).join(', '),
    onPress: () => openRoute(routeName, params),
  };

  return (
    <SurfaceCard
      accessible
      style={[
        styles.card,
        !shouldStack && styles.row,
        isNew && { borderColor: palette.accentText },
      ]}
      {...(isStoryDeleted ? {} : buttonProps)}
    >
      <NotificationThumbnail kind={kind} story={story} />
      <View onLayout={handleLayout} style={shouldStack ? styles.stackedText : styles.rowText}>
        <ScaledText weight="semibold" availableWidth={width}>
          {title}
        </ScaledText>
        <ScaledText variant="secondary" availableWidth={width}>
          {body}
        </ScaledText>
        <View style={styles.footer}>
          <ScaledText variant="label" color="secondaryText">
            {ageText}
          </ScaledText>
          {isNew && <Badge icon="sparkles" label={newLabel} />}
          {isStoryDeleted && (
            <Badge icon="trash" tone="warning" label={translate('notifications.storyDeleted')} />
          )}
        </View>
      </View>
    </SurfaceCard>
  );
}

export default memo(NotificationCard);

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.lg },
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  kindBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    padding: 3,
    borderRadius: radius.input,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
