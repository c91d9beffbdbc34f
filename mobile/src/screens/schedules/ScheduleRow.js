import { StyleSheet, View } from 'react-native';
import {
  Badge,
  BasePressable,
  Icon,
  IconTile,
  LinkRow,
  RowGroup,
  ScaledText,
  SwitchRow,
  SyncBadge,
} from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useRowSyncStatus } from '../../hooks/sync/useRowSyncStatus';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import { describeDays, describeTimeOfDay } from '../../utils/schedules/scheduleText';
import StoryThumbnail from '../shared/StoryThumbnail';

const THUMBNAIL_SIZE = 84;

/**
 * story is undefined when it was deleted, which disables the schedule, or when it has nothing to
 * play and the user is not one of its editors. With a null schedule.storyId, it has only title and
 * slideCount.
 */
export default function ScheduleRow({ schedule, story, warning, onEdit, onToggle }) {
  const locale = useLocale();
  const { shouldStack } = useLayout();
  const syncStatus = useRowSyncStatus(schedule);
  const [{ width }, handleTextLayout] = useMeasuredSize();
  const { translate } = locale;
  const time = describeTimeOfDay(schedule.timeOfDay, locale);
  const days = describeDays(schedule.days, locale);
  const title =
    story?.title ??
    translate(schedule.enabled ? 'schedules.storyUnavailable' : 'schedules.storyDeleted');
  const emptyText = story?.slideCount === 0 && translate('stories.list.noPhotos');
  const enabledKey =
    emptyText || warning?.isNeverOffered ? 'schedules.notOffered' : 'schedules.enabled';
  const label = [
    time,
    title,
    days,
    emptyText,
    warning?.message,
    syncStatus && translate(`common.${syncStatus}`),
  ];

  return (
    <RowGroup>
      <BasePressable
        label={label.filter(Boolean).join(', ')}
        style={styles.summary}
        onPress={onEdit}
      >
        <View style={styles.row}>
          {!shouldStack &&
            (schedule.storyId ? (
              <StoryThumbnail story={story} size={THUMBNAIL_SIZE} />
            ) : (
              <IconTile icon="sparkles" size={THUMBNAIL_SIZE} />
            ))}
          <View onLayout={handleTextLayout} style={styles.text}>
            <ScaledText
              variant="heading"
              color={schedule.enabled && story ? 'accentText' : 'secondaryText'}
              availableWidth={width}
            >
              {time}
            </ScaledText>
            <ScaledText weight="medium" availableWidth={width}>
              {title}
            </ScaledText>
            <ScaledText variant="secondary" color="secondaryText" availableWidth={width}>
              {days}
            </ScaledText>
          </View>
          <Icon name="chevron-forward" size={24} color="secondaryText" />
        </View>
        {emptyText && <Badge tone="warning" icon="images" label={emptyText} />}
        {warning && <Badge tone="warning" icon="warning" label={warning.message} />}
        <SyncBadge status={syncStatus} />
      </BasePressable>
      {story ? (
        <SwitchRow
          title={translate(schedule.enabled ? enabledKey : 'schedules.disabled')}
          label={translate('schedules.switchLabel', { title, time })}
          value={schedule.enabled}
          onChange={onToggle}
        />
      ) : (
        <LinkRow title={translate('schedules.chooseAnotherStory')} onPress={onEdit} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
