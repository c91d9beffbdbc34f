import { useHasActivity } from '../../../context/ActivityContext';
import { useCurrentRoute } from '../../../context/AppNavigationContext';
import { useSession } from '../../../context/SessionContext';
import { usePin } from '../../../context/settings/PinContext';
import InputLock from '../InputLock';

const LOCK_DURATION_MS = 600;

/** Ignores the senior's touches just after a route opens, or a call, reminder or prompt closes. */
export default function InputLockHost() {
  const { isSenior } = useSession();
  const { isUnlocked } = usePin();
  const { name } = useCurrentRoute();
  const isCovered = useHasActivity('call', 'reminder', 'prompt');
  // Behind the PIN, the user is a visiting relative.
  if (!isSenior || isUnlocked) return null;
  return <InputLock screenKey={`${name}:${isCovered}`} durationMs={LOCK_DURATION_MS} />;
}
