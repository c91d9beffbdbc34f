import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, EmptyState, QueryState, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useCallHistory } from '../../../hooks/calls/useCallHistory';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { sizes, spacing } from '../../../theme';
import ContactCard from './ContactCard';
import RecentCalls from './RecentCalls';

const TWO_COLUMN_WIDTH = 1000;
const SENIOR_RECENT_CALL_COUNT = 3;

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

  if (!isOnline)
    return <Banner icon="cloud-offline" message={translate('calls.contacts.offline')} />;
  if (hasPlan) return null;
  if (isSenior) return <Banner message={translate('calls.contacts.unavailable')} />;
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
  const { sizeClass, textScale } = useLayout();
  const groupQuery = useGroup();
  const { calls, missedCalls, markCallsSeen } = useCallHistory();
  const contacts = listContacts(groupQuery.group, user.id);
  const hasTwoColumns = isSenior && sizeClass === 'wide' && contacts.length > 1 && textScale < 1.5;
  const maxWidth = hasTwoColumns ? TWO_COLUMN_WIDTH : sizes.readableWidth;
  const { contentWidth } = useScreenInsets(maxWidth);
  const cardWidth = hasTwoColumns ? Math.floor((contentWidth - spacing.md) / 2) : '100%';

  // Missed calls stay marked for as long as the screen is open.
  const handleClose = useEffectEvent(markCallsSeen);
  useEffect(() => () => handleClose(), []);

  return (
    <ScreenFrame
      title={translate(isSenior ? 'calls.contacts.seniorTitle' : 'calls.contacts.title')}
      body={isSenior ? 'cued' : 'scroll'}
      maxWidth={maxWidth}
    >
      <QueryState
        query={groupQuery}
        isEmpty={contacts.length === 0}
        emptyState={<NoContacts canInvite={groupQuery.isOwner && !isSenior} />}
      >
        <AvailabilityBanner />
        <View style={styles.cards}>
          {contacts.map((member) => (
            <ContactCard
              key={member.id}
              member={member}
              hasMissedCall={missedCalls.some(({ callerId }) => callerId === member.id)}
              style={{ width: cardWidth }}
            />
          ))}
        </View>
        {calls.length > 0 && (
          <RecentCalls calls={isSenior ? calls.slice(0, SENIOR_RECENT_CALL_COUNT) : calls} />
        )}
      </QueryState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
