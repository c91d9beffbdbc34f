import { useEffect, useLayoutEffect } from 'react';
import { useHasActivity } from '../../../context/ActivityContext';
import { useCurrentRoute } from '../../../context/AppNavigationContext';
import { useSession } from '../../../context/SessionContext';
import { useInputLock } from '../../../context/settings/InputLockContext';
import { usePin } from '../../../context/settings/PinContext';

/**
 * A tremor's second tap can land far from the first, so for the senior a press locks the whole
 * window. So does a change of route, and a call, reminder or prompt that opens or closes.
 */
export default function InputLockHost() {
  const { lockWindow, setPressLocksWindow } = useInputLock();
  const { isSenior } = useSession();
  const { isUnlocked } = usePin();
  const { name } = useCurrentRoute();
  const isCovered = useHasActivity('call', 'reminder', 'prompt');
  // Behind the PIN, the user is a visiting relative.
  const isUsedBySenior = isSenior && !isUnlocked;

  useEffect(() => {
    setPressLocksWindow(isUsedBySenior);
    return () => setPressLocksWindow(false);
  }, [isUsedBySenior, setPressLocksWindow]);

  useLayoutEffect(() => {
    if (isUsedBySenior) lockWindow();
  }, [isUsedBySenior, name, isCovered, lockWindow]);

  return null;
}
