import { TZDate } from '@date-fns/tz';
import { differenceInHours, isSameDay } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconTile, RowGroup, ScaledText, Skeleton } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useDescribeItem } from '../../hooks/activity/useDescribeItem';
import { useCloseItem } from '../../hooks/activity/useFollowUps';
import { useReplyPlayback } from '../../hooks/activity/useReplyPlayback';
import { useToday } from '../../hooks/activity/useToday';
import { useGroupTimeZone } from '../../hooks/calendar/useGroupTimeZone';
import { useSeniorDevice } from '../../hooks/care/useSeniorDevice';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { spacing } from '../../theme';
import { getItemTime, selectTodayRows } from '../../utils/activity/activityItems';
import PairingInvitationCard from '../family/PairingInvitationCard';
import MemberAvatar from '../shared/MemberAvatar';
import ActivityRow from './ActivityRow';
import ActivityRowFrame from './ActivityRowFrame';

const MAX_RECENT_TOUCH_HOURS = 3;
const DEVICE_ALERT_ICONS = { offline: 'cloud-offline', low_battery: 'battery-dead' };
const CHEVRON = <Icon name="chevron-forward" size={24} color="secondaryText" />;

function TitleRow({ senior, today: { lastTouchAt, isLoading, error }, now }) {
  const { translate, formatRelativeTime } = useLocale();
  const { openRoute } = useAppNavigation();
  const isRecent = lastTouchAt && differenceInHours(now, lastTouchAt) < MAX_RECENT_TOUCH_HOURS;

  function describeLastTouch() {
    if (isLoading) return translate('common.loading');
    if (error) return translate('activity.today.failed');
    if (!lastTouchAt) return translate('activity.today.noTouch');
    const time = formatRelativeTime(new Date(lastTouchAt), now);
    return translate('activity.today.lastTouch', { time });
  }

  return (
    <ActivityRowFrame
      leading={<MemberAvatar member={senior} size={52} />}
      title={translate('activity.today.title', { name: senior.displayName })}
      subtitle={describeLastTouch()}
      subtitleColor={isRecent ? 'successText' : 'secondaryText'}
      trailing={CHEVRON}
      accessibilityHint={translate('activity.today.openHint')}
      onPress={() => openRoute('History')}
    />
  );
}

function DeviceAlertRow({ health, now }) {
  const { translate, formatRelativeTime } = useLocale();
  const { openRoute } = useAppNavigation();
  const { status } = useSeniorDevice();
  const lastSeenText =
    status &&
    translate('care.status.lastSeen', {
      time: formatRelativeTime(new Date(status.lastSeenAt), now),
    });

  return (
    <ActivityRowFrame
      leading={<IconTile icon={DEVICE_ALERT_ICONS[health]} tone="danger" size={48} />}
      title={translate(`activity.deviceAlerts.${health}`)}
      subtitle={health === 'offline' ? lastSeenText : translate('activity.deviceAlerts.plugIn')}
      subtitleColor="dangerText"
      trailing={CHEVRON}
      onPress={() => openRoute('DeviceStatus')}
    />
  );
}

/** Closes callItems manually, because a call made outside the app cannot be detected. */
function CloseCallsButton({ callItems }) {
  const { translate } = useLocale();
  const closeItem = useCloseItem();
  return (
    <View style={{ backgroundColor: usePalette().warningBackground }}>
      <Button
        variant="text"
        shape="compact"
        icon="checkmark"
        label={translate('activity.today.closeCalls')}
        onPress={() => callItems.forEach(closeItem)}
      />
    </View>
  );
}

function SeniorDayCard({ senior }) {
  const { translate, formatRelativeDay, formatTime } = useLocale();
  const { openRoute } = useAppNavigation();
  const timeZone = useGroupTimeZone();
  const now = new TZDate(useCurrentMinute(), timeZone);
  const today = useToday();
  const describeItem = useDescribeItem();
  const { callItems, otherItems, hiddenCount } = selectTodayRows(today, now);
  const playback = useReplyPlayback(otherItems);
  const hasDeviceAlert = today.deviceHealth in DEVICE_ALERT_ICONS;
  const hasRows = hasDeviceAlert || callItems.length + otherItems.length > 0;

  function renderItem(item) {
    const date = getItemTime(item, timeZone);
    const time = formatTime(date);
    const day = formatRelativeDay(date, now);
    return (
      <ActivityRow
        key={item.id}
        item={item}
        description={describeItem(item)}
        timeText={isSameDay(now, date) ? time : translate('activity.dayAndTime', { day, time })}
        playback={playback}
      />
    );
  }

  return (
    <RowGroup testID="today-card">
      <TitleRow senior={senior} today={today} now={now} />
      {hasDeviceAlert && <DeviceAlertRow health={today.deviceHealth} now={now} />}
      {callItems.map(renderItem)}
      {callItems.length > 0 && <CloseCallsButton callItems={callItems} />}
      {otherItems.map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          shape="compact"
          label={translate('activity.today.moreCount', { count: hiddenCount })}
          onPress={() => openRoute('History')}
        />
      )}
      {!hasRows && !today.isLoading && !today.error && (
        <ScaledText variant="secondary" color="secondaryText" style={styles.emptyText}>
          {translate('activity.today.empty')}
        </ScaledText>
      )}
    </RowGroup>
  );
}

/**
 * The senior's activity today and the user's open items. Without a paired device, it offers
 * pairing.
 */
export default function TodayCard() {
  const { group, senior, isLoading } = useGroup();
  if (!group) return isLoading ? <Skeleton count={1} /> : null;
  return senior?.isPaired ? <SeniorDayCard senior={senior} /> : <PairingInvitationCard isCompact />;
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.md },
});
