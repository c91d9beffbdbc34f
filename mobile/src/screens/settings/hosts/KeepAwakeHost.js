import { useEffect } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useServiceState } from '../../../hooks/settings/useServiceState';
import { logWarning } from '../../../utils/logWarning';

const KEEP_AWAKE_TAG = 'unattendedDevice';

function logFailure(error) {
  logWarning('Changing the keep-awake state failed', error);
}

/** Keeps the screen on in pinned mode, and on the senior's device while it charges. */
export default function KeepAwakeHost() {
  const { battery, keepAwake } = useServices();
  const { isSenior } = useSession();
  const { pinned } = useDeviceSettings().settings;
  const isCharging = useServiceState(battery)?.isCharging;
  const shouldStayAwake = pinned || (isSenior && isCharging);

  useEffect(() => {
    if (!shouldStayAwake) return undefined;
    keepAwake.activateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
    return () => {
      keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
    };
  }, [keepAwake, shouldStayAwake]);

  return null;
}
