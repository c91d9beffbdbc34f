import { useEffect, useLayoutEffect } from 'react';
import { useOpenPrompt } from '../../context/ActivityContext';
import { useCurrentRoute } from '../../context/AppNavigationContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useInputLock } from '../../context/settings/InputLockContext';
import { usePin } from '../../context/settings/PinContext';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useScreenPinning } from '../../hooks/settings/useScreenPinning';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import { useServiceState } from '../../hooks/ui/useServiceState';
import { logWarning } from '../../utils/logWarning';

/**
 * A tremor's second tap can land far from the first, so for the senior a press locks the whole
 * window. So does a change of route, and a call, reminder or prompt that opens or closes.
 */
export function SeniorInputLock() {
  const { lockWindow, setPressLocksWindow } = useInputLock();
  const { isSenior } = useSession();
  const { isUnlocked } = usePin();
  const { name } = useCurrentRoute();
  const openPrompt = useOpenPrompt();
  // While isUnlocked, the user is a relative who entered the PIN.
  const isUsedBySenior = isSenior && !isUnlocked;

  useEffect(() => {
    setPressLocksWindow(isUsedBySenior);
    return () => setPressLocksWindow(false);
  }, [isUsedBySenior, setPressLocksWindow]);

  useLayoutEffect(() => {
    if (isUsedBySenior) lockWindow();
  }, [isUsedBySenior, name, openPrompt, lockWindow]);

  return null;
}

const PIN_CHECK_ROUTE_NAMES = ['PinCheck', 'PinReset'];

/**
 * Resolves checkPin() once its screen is no longer the current route. If it resolved earlier, the
 * route change would dismiss a confirmation that the caller opens next.
 */
export function PinCheckResolver() {
  const { finishPinCheck } = usePin();
  const isChecking = PIN_CHECK_ROUTE_NAMES.includes(useCurrentRoute().name);

  useEffect(() => {
    if (!isChecking) finishPinCheck();
  }, [isChecking, finishPinCheck]);

  return null;
}

export function PinnedMode() {
  const { pinned } = useDeviceSettings().settings;
  useAndroidBack(pinned);
  useScreenPinning(pinned);
  return null;
}

/** Releases the home role on a family device, whose Settings have no control for it. */
export function HomeRoleRelease() {
  const { homeApp } = useServices();

  useEffect(() => {
    homeApp.releaseHomeRole().catch((error) => logWarning('Releasing the home role failed', error));
  }, [homeApp]);

  return null;
}

/** Keeps the screen on in pinned mode, and on the senior's device while it charges. */
export function KeepAwake() {
  const { battery } = useServices();
  const { isSenior } = useSession();
  const { pinned } = useDeviceSettings().settings;
  const isCharging = useServiceState(battery)?.isCharging;
  useKeepAwake('unattendedDevice', pinned || (isSenior && Boolean(isCharging)));

  return null;
}
