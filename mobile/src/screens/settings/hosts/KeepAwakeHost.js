import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useKeepAwake } from '../../../hooks/ui/useKeepAwake';
import { useServiceState } from '../../../hooks/ui/useServiceState';

/** Keeps the screen on in pinned mode, and on the senior's device while it charges. */
export default function KeepAwakeHost() {
  const { battery } = useServices();
  const { isSenior } = useSession();
  const { pinned } = useDeviceSettings().settings;
  const isCharging = useServiceState(battery)?.isCharging;
  useKeepAwake('unattendedDevice', pinned || (isSenior && Boolean(isCharging)));

  return null;
}
