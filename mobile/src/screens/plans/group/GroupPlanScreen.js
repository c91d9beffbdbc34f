import { Button, LinkRow, QueryState, Row, RowGroup, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { getCountryName } from '../../../utils/countries';
import PhoneNumberCard from '../../messages/PhoneNumberCard';
import DeleteAccountRow from '../../privacy/DeleteAccountRow';
import OfflineBanner from '../../shared/OfflineBanner';
import ReceivedInviteBanners from '../invites/ReceivedInviteBanners';
import SentInviteRows from '../invites/SentInviteRows';
import MemberRow from './MemberRow';
import PlanCard from './PlanCard';

function AccountRows({ isOwner }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <RowGroup title={translate('privacy.title')}>
      {isOwner ? (
        <LinkRow
          icon="download"
          title={translate('privacy.export.title')}
          onPress={() => openRoute('Export')}
        />
      ) : (
        <LinkRow
          icon="exit"
          title={translate('plans.leave.title')}
          onPress={() => openRoute('LeaveGroup')}
        />
      )}
      <DeleteAccountRow />
    </RowGroup>
  );
}

function InviteButton({ isMainAction }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { requirePlan } = usePlanGate();
  return (
    <Button
      variant={isMainAction ? 'primary' : 'tinted'}
      icon="person-add"
      label={translate('plans.invite.title')}
      onPress={() => requirePlan() && openRoute('Invite')}
    />
  );
}

function CountryRow({ country, isOwner }) {
  const { language, translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const rowProps = {
    icon: 'globe',
    title: translate('plans.country.title'),
    value: getCountryName(country, language),
  };
  return (
    <RowGroup title={translate('plans.country.section')}>
      {isOwner ? (
        <LinkRow {...rowProps} onPress={() => openRoute('GroupCountry')} />
      ) : (
        <Row {...rowProps} />
      )}
    </RowGroup>
  );
}

/** The senior's device shows no plan offer and no e-mail address. */
function GroupSections({ group, isOwner }) {
  const { translate } = useLocale();
  const { user, isSenior } = useSession();
  const canInvite = isOwner && !isSenior;
  return (
    <>
      <ReceivedInviteBanners />
      {!isSenior && <PlanCard group={group} />}
      <RowGroup title={translate('plans.members.title')}>
        {group.members.map((member) => (
          <MemberRow key={member.id} member={member} ownerId={group.ownerId} />
        ))}
      </RowGroup>
      {canInvite && <InviteButton isMainAction={group.planStatus === 'active'} />}
      {canInvite && <SentInviteRows />}
      <CountryRow country={group.country} isOwner={isOwner} />
      <PhoneNumberCard />
      {!user.isPaired && <AccountRows isOwner={isOwner} />}
    </>
  );
}

export default function GroupPlanScreen() {
  const { translate } = useLocale();
  const { group, isOwner, ...groupQuery } = useGroup();
  return (
    <ScreenFrame title={translate('plans.title')}>
      <OfflineBanner message={translate('plans.offline')} />
      <QueryState query={groupQuery} isEmpty={!group}>
        <GroupSections group={group} isOwner={isOwner} />
      </QueryState>
    </ScreenFrame>
  );
}
