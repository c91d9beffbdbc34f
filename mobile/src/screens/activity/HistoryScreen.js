import { TZDate } from '@date-fns/tz';
import { useIsFocused } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenList,
  SectionHeading,
  Skeleton,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useActivityHistory } from '../../hooks/activity/useActivityHistory';
import { useDescribeItem } from '../../hooks/activity/useDescribeItem';
import { useHistoryTitle } from '../../hooks/activity/useHistoryTitle';
import { useReplyPlayback } from '../../hooks/activity/useReplyPlayback';
import { useGroupTimeZone } from '../../hooks/calendar/useGroupTimeZone';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { radius, spacing } from '../../theme';
import { getItemTime, markDayBoundaries } from '../../utils/activity/activityItems';
import TimeZoneNote from '../calendar/TimeZoneNote';
import PermissionBanner from '../notifications/PermissionBanner';
import OfflineBanner from '../shared/OfflineBanner';
import ActivityRow from './ActivityRow';

/** Marks the notifications as seen, and returns a predicate for those unseen before this visit. */
function useIsNewInVisit(isLoaded) {
  const { notifications } = useNotifications();
  const { isUnseen, markSeen } = useSeenNotifications();
  const [wasUnseen] = useState(() => isUnseen);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isLoaded && isFocused && isForeground) markSeen(notifications);
  }, [isLoaded, isFocused, isForeground, markSeen, notifications]);

  return wasUnseen;
}

function DayHeading({ date }) {
  const { formatDayHeading, formatRelativeDay } = useLocale();
  const now = new TZDate(useCurrentMinute(), date.timeZone);
  const formatDay = differenceInCalendarDays(now, date) > 1 ? formatDayHeading : formatRelativeDay;
  return (
    <SectionHeading variant="secondary" color="secondaryText" style={styles.heading}>
      {formatDay(date, now)}
    </SectionHeading>
  );
}

/** One row's part of its day's card. The list recycles rows, so a day cannot be one view. */
function CardSegment({ isFirst, isLast, children }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.cardBackground, borderColor: palette.cardBorder };
  return (
    <View style={[styles.segment, colors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

function NextPageStatus({ error, onRetry }) {
  const { translate } = useLocale();
  const action = { label: translate('common.retry'), onPress: onRetry };
  if (!error) return <Skeleton count={1} />;
  return <Banner message={translate('activity.history.pageFailed')} action={action} />;
}

export default function HistoryScreen() {
  const { translate, formatTime } = useLocale();
  const title = useHistoryTitle();
  const timeZone = useGroupTimeZone();
  const { items, hasNextPage, nextPageError, loadNextPage, ...query } = useActivityHistory();
  const describeItem = useDescribeItem();
  const playback = useReplyPlayback(items);
  const isNewNotification = useIsNewInVisit(items.length > 0);
  const rows = useMemo(() => markDayBoundaries(items, timeZone), [items, timeZone]);

  function renderRow({ item: { item, isFirstOfDay, isLastOfDay } }) {
    const date = getItemTime(item, timeZone);
    const isUnplayed = item.kind === 'voice' && item.isOpen;
    return (
      <>
        {isFirstOfDay && <DayHeading date={date} />}
        <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <ActivityRow
            item={item}
            description={describeItem(item)}
            timeText={formatTime(date)}
            playback={playback}
            isNew={item.notification ? isNewNotification(item.notification) : isUnplayed}
          />
        </CardSegment>
      </>
    );
  }

  const emptyState = <EmptyState icon="time" {...translate('activity.history.empty')} />;

  return (
    <ScreenFrame title={title} body="fixed">
      <ScreenList
        testID="history-list"
        data={rows}
        keyExtractor={({ item }) => item.id}
        renderItem={renderRow}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.header}>
            {!query.error && <OfflineBanner message={translate('activity.history.offline')} />}
            <PermissionBanner />
            {rows.length > 0 && <TimeZoneNote />}
          </View>
        }
        ListEmptyComponent={<QueryState isEmpty query={query} emptyState={emptyState} />}
        ListFooterComponent={
          hasNextPage ? <NextPageStatus error={nextPageError} onRetry={loadNextPage} /> : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  heading: { marginBottom: spacing.sm },
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.lg,
  },
});
