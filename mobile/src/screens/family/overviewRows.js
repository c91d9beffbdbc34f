import { LinkRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useCallHistory } from '../../hooks/calls/useCallHistory';
import { useMessages } from '../../hooks/messages/useMessages';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { useSchedules } from '../../hooks/schedules/useSchedules';
import { useStats } from '../../hooks/stats/useStats';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';

const MAX_NAME_COUNT = 3;

/** A link with a preview of its screen. The preview is left out while query has no data. */
export function PreviewRow({ icon, titleKey, routeName, preview, query = {} }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const title = translate(titleKey);
  const subtitle = query.isLoading || query.error ? null : preview;
  return (
    <LinkRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      label={title}
      accessibilityValue={subtitle ? { text: subtitle } : undefined}
      onPress={() => openRoute(routeName)}
    />
  );
}

export function CallsRow() {
  const { translate } = useLocale();
  const { user } = useSession();
  const { group, ...query } = useGroup();
  const count = useCallHistory().missedCalls.length;

  function buildPreview() {
    if (count > 0) return translate('family.previews.missedCalls', { count });
    const names = group?.members
      .filter(({ id }) => id !== user.id)
      .map((member) => member.displayName);
    if (!names?.length) return translate('family.previews.noContacts');
    return names.slice(0, MAX_NAME_COUNT).join(', ') + (names.length > MAX_NAME_COUNT ? '…' : '');
  }

  return (
    <PreviewRow
      icon="call"
      titleKey="calls.contacts.title"
      routeName="Contacts"
      preview={buildPreview()}
      query={query}
    />
  );
}

export function MessagesRow() {
  const { translate, formatRelativeTime } = useLocale();
  const { isSenior } = useSession();
  const now = useCurrentMinute();
  const { group } = useGroup();
  const { hasPlan } = usePlanGate('share_messaging');
  const { messages, unreadCount: count, ...query } = useMessages();

  function buildPreview() {
    if (!group) return null;
    if (!hasPlan && !isSenior) return translate('family.previews.withMessagingPlan');
    if (count > 0) return translate('family.previews.unreadMessages', { count });
    if (messages.length === 0) return translate('family.previews.noMessages');
    const time = formatRelativeTime(new Date(messages[0].receivedAt), now);
    return translate('family.previews.latestMessage', { time });
  }

  return (
    <PreviewRow
      icon="chatbubble"
      titleKey="messages.title"
      routeName="Inbox"
      preview={buildPreview()}
      query={query}
    />
  );
}

export function NoticeboardRow() {
  const { cards, ...query } = useNoticeCards();
  const preview = useLocale().translate('family.previews.cards', { count: cards.length });
  return (
    <PreviewRow
      icon="reader"
      titleKey="noticeboard.title"
      routeName="Noticeboard"
      preview={preview}
      query={query}
    />
  );
}

export function SchedulesRow() {
  const { schedules, ...query } = useSchedules();
  const count = schedules.filter(({ enabled }) => enabled).length;
  const preview = useLocale().translate('family.previews.schedules', { count });
  return (
    <PreviewRow
      icon="alarm"
      titleKey="schedules.title"
      routeName="Schedules"
      preview={preview}
      query={query}
    />
  );
}

export function StatsRow() {
  const { translate } = useLocale();
  const { senior } = useGroup();
  const { days, ...query } = useStats();
  const { playCount = 0, seniorPlayCount = 0 } = days.at(-1) ?? {};
  const preview = senior
    ? translate('family.previews.seniorPlays', { count: seniorPlayCount, name: senior.displayName })
    : translate('family.previews.plays', { count: playCount });
  return (
    <PreviewRow
      icon="bar-chart"
      titleKey="stats.title"
      routeName="Stats"
      preview={preview}
      query={query}
    />
  );
}

export function HistoryRow() {
  const { translate } = useLocale();
  const { notifications, hasNextPage } = useNotifications();
  const { isUnseen } = useSeenNotifications();
  const count = notifications.filter(isUnseen).length;
  const isLowerBound = hasNextPage && count === notifications.length;
  const countKey = isLowerBound ? 'activity.history.minNewCount' : 'activity.history.newCount';
  const preview = translate(count > 0 ? countKey : 'family.previews.history', { count });
  return (
    <PreviewRow
      icon="time"
      titleKey="activity.history.title"
      routeName="History"
      preview={preview}
    />
  );
}

export function GroupPlanRow() {
  const { translate } = useLocale();
  const { group, hasActivePlan } = useGroup();
  const preview =
    group &&
    translate('family.previews.members', {
      count: group.members.length,
      plan: translate(`plans.names.${hasActivePlan ? group.plan : 'none'}`),
    });
  return (
    <PreviewRow icon="people" titleKey="plans.title" routeName="GroupPlan" preview={preview} />
  );
}
