import { useEffect, useEffectEvent } from 'react';
import { Banner, EmptyState, QueryState, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useCallHistory } from '../../../hooks/calls/useCallHistory';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import ContactCard from './ContactCard';
import FacePages from './FacePages';
import RecentCalls from './RecentCalls';

/** Returns the members other than userId, with the senior first. */
function listContacts(group, userId) {
  const members = group?.members.filter(({ id }) => id !== userId) ?? [];
  return ['senior', 'family'].flatMap((role) => members.filter((member) => member.role === role));
}

function AvailabilityBanner() {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isOnline } = useSyncStatus();
  const { hasPlan, openPlanOffer } = usePlanGate();
  // The senior's screen does not scroll, so a banner takes its space from the faces.
  const maxScale = isSenior ? 1.2 : undefined;

  if (!isOnline) {
    const message = translate('calls.contacts.offline');
    return <Banner icon="cloud-offline" message={message} maxScale={maxScale} />;
  }
  if (hasPlan) return null;
  if (isSenior) {
    return <Banner message={translate('calls.contacts.unavailable')} maxScale={maxScale} />;
  }
  return (
    <Banner
      tone="accent"
      icon="sparkles"
      message={translate('calls.contacts.planRequired')}
      action={{ label: translate('calls.contacts.seePlans'), onPress: openPlanOffer }}
    />
  );
}

function NoContacts({ canInvite }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const action = {
    icon: 'person-add',
    label: translate('calls.contacts.invite'),
    onPress: () => openRoute('GroupPlan'),
  };
  return (
    <EmptyState
      icon="people"
      message={translate('calls.contacts.empty')}
      action={canInvite && action}
    />
  );
}

export default function ContactsScreen() {
  const { translate } = useLocale();
  const { user, isSenior } = useSession();
  const { shouldStack, sizeClass } = useLayout();
  const groupQuery = useGroup();
  const { calls, missedCalls, markCallsSeen } = useCallHistory();
  const contacts = listContacts(groupQuery.group, user.id);

  // Missed calls stay marked for as long as the screen is open.
  const handleClose = useEffectEvent(markCallsSeen);
  useEffect(() => () => handleClose(), []);

  function getTitleKey() {
    if (!isSenior) return 'calls.contacts.title';
    if (sizeClass === 'wide') return 'calls.contacts.seniorQuestion';
    return shouldStack ? 'calls.call' : 'calls.contacts.seniorTitle';
  }

  return (
    <ScreenFrame
      title={translate(getTitleKey())}
      body={isSenior ? 'fixed' : 'scroll'}
      maxWidth={isSenior ? Infinity : undefined}
    >
      <QueryState
        query={groupQuery}
        isEmpty={contacts.length === 0}
        emptyState={<NoContacts canInvite={groupQuery.isOwner && !isSenior} />}
      >
        <AvailabilityBanner />
        {isSenior ? (
          <FacePages contacts={contacts} missedCalls={missedCalls} />
        ) : (
          <>
            {contacts.map((member) => (
              <ContactCard
                key={member.id}
                member={member}
                hasMissedCall={missedCalls.some(({ callerId }) => callerId === member.id)}
              />
            ))}
            {calls.length > 0 && <RecentCalls calls={calls} />}
          </>
        )}
      </QueryState>
    </ScreenFrame>
  );
}
