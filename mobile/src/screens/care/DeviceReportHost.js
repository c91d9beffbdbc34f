import { useSession } from '../../context/SessionContext';
import { useDeviceReporter } from '../../hooks/care/useDeviceReporter';

function DeviceReporter() {
  useDeviceReporter();
  return null;
}

export default function DeviceReportHost() {
  return useSession().isSenior ? <DeviceReporter /> : null;
}
