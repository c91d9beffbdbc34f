import { TZDate } from '@date-fns/tz';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  IconTile,
  ScaledText,
  SectionHeading,
  Skeleton,
  SurfaceCard,
} from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useInbox } from '../../hooks/messages/useInbox';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { spacing } from '../../theme';
import OnlineActionButton from '../shared/OnlineActionButton';

function NumberNote({ name }) {
  const { translate } = useLocale();
  return (
    <ScaledText variant="secondary" color="secondaryText">
      {translate(`messages.number.notes.${name}`)}
    </ScaledText>
  );
}

function AssignedNumber({ inbox: { displayNumber, numberReleaseAt } }) {
  const { translate, formatDate } = useLocale();
  const { timeZone } = useDeviceMinute();
  const { sharing } = useServices();
  const { isSenior } = useSession();
  const { hasPlan, openPlanOffer } = usePlanGate('share_messaging');
  const [shareNumber] = useAsyncAction(() =>
    sharing.shareText(translate('messages.number.shareText', { number: displayNumber })),
  );
  const pauseMessage = numberReleaseAt
    ? translate('messages.number.release', {
        date: formatDate(new TZDate(numberReleaseAt, timeZone)),
      })
    : translate('messages.number.paused');
  const buttonProps = hasPlan
    ? { icon: 'share-outline', label: translate('messages.number.share'), onPress: shareNumber }
    : { label: translate('messages.number.keep'), onPress: openPlanOffer };

  return (
    <>
      <ScaledText variant="subtitle" maxScale={1.15}>
        {displayNumber}
      </ScaledText>
      {hasPlan ? (
        <NumberNote name="assigned" />
      ) : (
        <Banner tone="warning" icon="time" message={pauseMessage} />
      )}
      {!isSenior && <Button variant="tinted" shape="compact" {...buttonProps} />}
    </>
  );
}

function selectNoteName({ isCountrySupported, hasPlan, isOwner }) {
  if (!isCountrySupported) return 'countries';
  if (!hasPlan) return 'planRequired';
  return isOwner ? 'available' : 'ownerRequired';
}

function NumberRequest({ inbox: { isCountrySupported }, assignPhoneNumber }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { isOwner } = useGroup();
  const { hasPlan, requirePlan } = usePlanGate('share_messaging');
  if (isSenior && !hasPlan) return <NumberNote name="none" />;

  return (
    <>
      <NumberNote name={selectNoteName({ isCountrySupported, hasPlan, isOwner })} />
      <OnlineActionButton
        variant="tinted"
        shape="compact"
        label={translate('messages.number.get')}
        isDisabled={!isCountrySupported || (hasPlan && !isOwner)}
        action={() => requirePlan() && assignPhoneNumber()}
      />
    </>
  );
}

/** The group's number for messages, or the way to get one. */
export default function PhoneNumberCard() {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { inbox, assignPhoneNumber, isLoading, refetch } = useInbox();
  if (isLoading) return <Skeleton count={1} />;

  return (
    <SurfaceCard>
      <View style={styles.header}>
        {!shouldStack && <IconTile icon="chatbubble" />}
        <SectionHeading variant="subheading" style={styles.title}>
          {translate('messages.number.title')}
        </SectionHeading>
      </View>
      {!inbox && (
        <>
          <NumberNote name="unavailable" />
          <Button
            variant="tinted"
            shape="compact"
            icon="refresh"
            label={translate('common.retry')}
            onPress={() => refetch()}
          />
        </>
      )}
      {inbox?.phoneNumber && <AssignedNumber inbox={inbox} />}
      {inbox?.phoneNumber === null && (
        <NumberRequest inbox={inbox} assignPhoneNumber={assignPhoneNumber} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
