import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useProfile } from '../../hooks/account/useProfile';
import { useDeviceReporter } from '../../hooks/care/useDeviceReporter';
import { useDeliveryReporter } from '../../hooks/exchange/useDeliveryReporter';
import { useBilling } from '../../hooks/plans/useBilling';
import { useUnloggedPlays } from '../../hooks/player/useUnloggedPlays';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { usePlayLog } from '../../hooks/stories/usePlayLog';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { logWarning } from '../../utils/logWarning';

/** Moves each ended play to the outbox, and each play that an earlier launch left unfinished. */
export function PlayLogger() {
  const { logPlay } = usePlayLog();
  const [plays, setPlays] = useUnloggedPlays();
  const [interruptedIds] = useState(() => plays.map(({ id }) => id));
  const endedPlay = plays.find(({ id, hasEnded }) => hasEnded || interruptedIds.includes(id));

  useEffect(() => {
    if (!endedPlay) return;
    logPlay(endedPlay).then(() =>
      setPlays((currentPlays) => currentPlays.filter(({ id }) => id !== endedPlay.id)),
    );
  }, [endedPlay, logPlay, setPlays]);

  return null;
}

/**
 * Sends a paid receipt that never reached the server, as after a lost connection or process
 * termination.
 */
export function PurchaseRecovery() {
  const { group, isOwner } = useGroup();
  const { isOnline } = useSyncStatus();
  const isForeground = useIsForeground();
  const { redeemActivePurchase } = useBilling();
  const shouldCheckStore = isOwner && isOnline && isForeground && group.planStatus !== 'active';

  useEffect(() => {
    if (!shouldCheckStore) return;
    redeemActivePurchase().catch((error) => logWarning('Recovering a purchase failed', error));
  }, [shouldCheckStore, redeemActivePurchase]);

  return null;
}

/**
 * Moves a family member's language setting to the profile once online, because notifications and
 * e-mails use the profile's language. It also saves a profile that has no time zone yet. The
 * senior's profile follows the device's reports.
 */
export function ProfileLocaleSync() {
  const { user, isSenior } = useSession();
  const { language } = useDeviceSettings().settings;
  const { isOnline } = useSyncStatus();
  const { updateProfile } = useProfile();
  const unsavedLanguage = language === user.language ? null : language;
  const needsSaving = !isSenior && (unsavedLanguage !== null || user.timeZone === null);

  const saveLocale = useEffectEvent(() =>
    updateProfile({
      displayName: user.displayName,
      role: user.role,
      language: language ?? user.language,
    }).catch((error) => logWarning('Saving the locale to the profile failed', error)),
  );

  useEffect(() => {
    if (needsSaving && isOnline) saveLocale();
  }, [needsSaving, unsavedLanguage, isOnline]);

  return null;
}

export function DeviceReporter() {
  useDeviceReporter();
  return null;
}

export function DeliveryReporter() {
  useDeliveryReporter();
  return null;
}
