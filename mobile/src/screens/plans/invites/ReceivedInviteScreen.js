import { useEffect } from 'react';
import {
  Banner,
  CollageHeading,
  EmptyState,
  ExplanationRows,
  QueryState,
  ScreenFrame,
} from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useReceivedInvites } from '../../../hooks/plans/useReceivedInvites';
import { getMembershipKind } from '../../../utils/plans/membershipKind';
import OfflineBanner from '../../shared/OfflineBanner';
import InviteAnswerButtons from './InviteAnswerButtons';

const BENEFIT_ICONS = { stories: 'images', calendar: 'calendar' };

function InviteDetails({ invite, group, ...answerProps }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { user } = useSession();
  const membershipKind = getMembershipKind(group, user.id);
  const canJoin = ['member', 'soleMember'].includes(membershipKind);
  const consequence = translate(`plans.receivedInvite.consequences.${membershipKind}`);

  return (
    <>
      <CollageHeading
        title={translate('plans.receivedInvite.headline', { name: invite.ownerName })}
        subtitle={invite.ownerEmail}
      />
      {canJoin ? (
        <ExplanationRows scope="plans.receivedInvite.benefits" icons={BENEFIT_ICONS} />
      ) : (
        <Banner
          message={consequence}
          action={{ label: translate('plans.members.open'), onPress: () => openRoute('GroupPlan') }}
        />
      )}
      <InviteAnswerButtons
        invite={invite}
        contentOutcome={canJoin ? consequence : null}
        {...answerProps}
      />
    </>
  );
}

function UnavailableInviteState() {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  const { user, isSenior } = useSession();
  const message = isSenior
    ? translate('plans.receivedInvite.familyOnly')
    : translate('plans.receivedInvite.unavailable', { email: user.email });
  return (
    <EmptyState
      icon="mail-open"
      title={translate('plans.receivedInvite.unavailableTitle')}
      message={message}
      action={{ label: translate('common.done'), onPress: returnHome }}
    />
  );
}

function SeniorInviteState({ invite }) {
  const { translate } = useLocale();
  const { returnHome } = useAppNavigation();
  return (
    <EmptyState
      icon="link"
      message={translate('plans.receivedInvite.seniorAccount', { name: invite.ownerName })}
      action={{ label: translate('common.done'), onPress: returnHome }}
    />
  );
}

export default function ReceivedInviteScreen({ route }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { group, ...groupQuery } = useGroup();
  const { invites, markInvitesSeen, acceptInvite, declineInvite, ...inviteQuery } =
    useReceivedInvites();
  const invite = invites.find(({ id }) => id === route.params.inviteId);

  useEffect(markInvitesSeen, [markInvitesSeen]);

  if (invite && isSenior) {
    return (
      <ScreenFrame title={translate('plans.receivedInvite.title')}>
        <SeniorInviteState invite={invite} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title={translate('plans.receivedInvite.title')}>
      <QueryState query={inviteQuery} isEmpty={!invite} emptyState={<UnavailableInviteState />}>
        <OfflineBanner message={translate('plans.offline')} />
        <QueryState query={groupQuery} isEmpty={!group}>
          <InviteDetails
            invite={invite}
            group={group}
            onAccept={acceptInvite}
            onDecline={declineInvite}
          />
        </QueryState>
      </QueryState>
    </ScreenFrame>
  );
}
