import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useScreenPinning } from '../../../hooks/settings/useScreenPinning';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';

export default function PinnedModeHost() {
  const { pinned } = useDeviceSettings().settings;
  useAndroidBack(pinned);
  useScreenPinning(pinned);
  return null;
}
