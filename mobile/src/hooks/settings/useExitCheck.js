import { useSession } from '../../context/SessionContext';
import { usePin } from '../../context/settings/PinContext';
import { useDeviceSettings } from './useDeviceSettings';

/**
 * Returns checkExit(), which resolves with whether the user may sign out, delete the account or
 * change groups. On a pinned phone and on the senior's device, it requires the PIN.
 */
export function useExitCheck() {
  const { isSenior } = useSession();
  const { checkPin } = usePin();
  const { pinned } = useDeviceSettings().settings;
  return async () => (pinned || isSenior ? checkPin() : true);
}
