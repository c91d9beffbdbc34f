import { useEffect, useEffectEvent, useState } from 'react';
import { Banner, EmptyState, HomeButton, QueryState, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useCallHistory } from '../../../hooks/calls/useCallHistory';
import { useCanRequestCall } from '../../../hooks/exchange/useReplyRecipient';
import { useReplySender } from '../../../hooks/exchange/useReplySender';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import ReplyResult from '../../replies/ReplyResult';
import AvatarPages from './AvatarPages';
import ContactCard from './ContactCard';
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
  // The senior's screen does not scroll, so a taller banner shrinks the avatars.
  const maxScale = isSenior ? 1.2 : undefined;

  if (!isOnline) {
    const message = translate('calls.contacts.offline');
    return <Banner icon="cloud-offline" message={message} maxScale={maxScale} />;
  }
  if (hasPlan) return null;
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

/** Queues a call request to recipient on mount, and shows its delivery status. */
function CallRequest({ recipient }) {
  const { returnHome } = useAppNavigation();
  const { reply, sendCallRequest } = useReplySender({ recipientId: recipient.id });
  const handleMount = useEffectEvent(() => sendCallRequest());
  useEffect(() => {
    handleMount();
  }, []);

  return (
    <ReplyResult
      reply={reply ?? { kind: 'call_request', status: 'sending' }}
      recipient={recipient}
      activity="prompt"
      header={<HomeButton />}
      onClose={returnHome}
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
  const canRequestCall = useCanRequestCall();
  const [requestRecipient, setRequestRecipient] = useState(null);

  // Missed calls stay marked for as long as the screen is open.
  const handleClose = useEffectEvent(markCallsSeen);
  useEffect(() => () => handleClose(), []);

  function getTitleKey() {
    if (!isSenior) return 'calls.contacts.title';
    if (canRequestCall && sizeClass === 'wide') return 'prompts.replies.contacts.question';
    if (canRequestCall) return 'prompts.replies.contacts.title';
    if (sizeClass === 'wide') return 'calls.contacts.seniorQuestion';
    return shouldStack ? 'calls.call' : 'calls.contacts.seniorTitle';
  }

  if (requestRecipient) return <CallRequest recipient={requestRecipient} />;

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
        {!canRequestCall && <AvailabilityBanner />}
        {isSenior ? (
          <AvatarPages
            contacts={contacts}
            missedCalls={missedCalls}
            onRequestCall={canRequestCall ? setRequestRecipient : null}
          />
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
