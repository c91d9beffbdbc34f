import { LinkRow, QueryState, RowGroup, ScreenFrame, Skeleton } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import PermissionOffer from '../notifications/PermissionOffer';
import MemberAvatar from '../shared/MemberAvatar';
import OfflineBanner from '../shared/OfflineBanner';
import PairingInvitationCard from './PairingInvitationCard';
import SeniorCard from './SeniorCard';

/** The Family tab's row, with the number of unseen notifications. */
function NotificationsLinkRow(rowProps) {
  const { translate } = useLocale();
  const { notifications, hasNextPage } = useNotifications();
  const { isUnseen } = useSeenNotifications();
  const count = notifications.filter(isUnseen).length;
  const isLowerBound = hasNextPage && count === notifications.length;
  const countKey = isLowerBound ? 'notifications.minNewCount' : 'notifications.newCount';

  return <LinkRow {...rowProps} value={count > 0 ? translate(countKey, { count }) : null} />;
}

export default function FamilyOverviewScreen() {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const { user, isSenior } = useSession();
  const { group, senior, isOwner, ...groupQuery } = useGroup();
  const hasSeniorDevice = Boolean(senior) && (senior.isPaired || isSenior);

  return (
    <ScreenFrame title={translate('common.tabs.family')}>
      <OfflineBanner />
      <QueryState query={groupQuery} isEmpty={!group} skeleton={<Skeleton count={1} />}>
        {hasSeniorDevice ? <SeniorCard senior={senior} /> : <PairingInvitationCard />}
      </QueryState>
      {!isSenior && <PermissionOffer />}
      <RowGroup>
        <LinkRow
          icon="call"
          title={translate('calls.contacts.title')}
          onPress={() => openRoute('Contacts')}
        />
        <LinkRow
          icon="chatbubble"
          title={translate('messages.title')}
          onPress={() => openRoute('Inbox')}
        />
        <LinkRow
          icon="reader"
          title={translate('noticeboard.title')}
          onPress={() => openRoute('Noticeboard')}
        />
        <LinkRow
          icon="alarm"
          title={translate('schedules.title')}
          onPress={() => openRoute('Schedules')}
        />
        <LinkRow
          icon="bar-chart"
          title={translate('stats.title')}
          onPress={() => openRoute('Stats')}
        />
        <NotificationsLinkRow
          icon="notifications"
          title={translate('notifications.title')}
          onPress={() => openRoute('Notifications')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="people"
          title={translate('plans.title')}
          onPress={() => openRoute('GroupPlan')}
        />
        <LinkRow
          icon="settings"
          title={translate('settings.title')}
          onPress={() => openRoute('Settings')}
        />
      </RowGroup>
      <RowGroup>
        {isOwner && senior?.isPaired && (
          <LinkRow
            icon="link"
            title={translate('account.pairing.pairedTitle')}
            onPress={() => openRoute('Pairing')}
          />
        )}
        <LinkRow
          leading={!shouldStack && <MemberAvatar member={user} />}
          title={translate('account.profile.title')}
          subtitle={user.displayName}
          onPress={() => openRoute('Profile')}
        />
      </RowGroup>
    </ScreenFrame>
  );
}
