import { useIsQuietHours } from '../care/useIsQuietHours';
import { usePermission } from '../permissions/usePermission';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useIsForeground } from '../ui/useIsForeground';

/** Returns whether this device answers a call from callerId by itself. */
export function useCanAutoAnswer(callerId) {
  const { autoAnswerUserIds } = useDeviceSettings().settings;
  const isQuietHours = useIsQuietHours();
  const isForeground = useIsForeground();
  const hasMicrophone = usePermission('microphone').status === 'granted';
  return autoAnswerUserIds.includes(callerId) && !isQuietHours && isForeground && hasMicrophone;
}
