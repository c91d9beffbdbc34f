import { LinkRow, QueryState, RowGroup, ScreenFrame, Skeleton } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import PermissionOffer from '../notifications/PermissionOffer';
import MemberAvatar from '../shared/MemberAvatar';
import OfflineBanner from '../shared/OfflineBanner';
import {
  CallsRow,
  GroupPlanRow,
  HistoryRow,
  MessagesRow,
  NoticeboardRow,
  SchedulesRow,
  StatsRow,
} from './overviewRows';
import PairingInvitationCard from './PairingInvitationCard';
import SeniorCard from './SeniorCard';

export default function FamilyOverviewScreen() {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { openRoute } = useAppNavigation();
  const { user, isSenior } = useSession();
  const { group, senior, ...groupQuery } = useGroup();
  const hasSeniorDevice = Boolean(senior) && (senior.isPaired || isSenior);

  return (
    <ScreenFrame title={translate('common.tabs.family')}>
      <OfflineBanner />
      <QueryState query={groupQuery} isEmpty={!group} skeleton={<Skeleton count={1} />}>
        {hasSeniorDevice ? <SeniorCard senior={senior} /> : <PairingInvitationCard />}
      </QueryState>
      {!isSenior && <PermissionOffer />}
      <RowGroup>
        <CallsRow />
        <MessagesRow />
        <NoticeboardRow />
        <SchedulesRow />
        <StatsRow />
        <HistoryRow />
      </RowGroup>
      <RowGroup>
        <GroupPlanRow />
        <LinkRow
          icon="settings"
          title={translate('settings.title')}
          onPress={() => openRoute('Settings')}
        />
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
