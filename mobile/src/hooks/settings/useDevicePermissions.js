import { useServices } from '../../context/ServicesContext';
import { DEVICE_PERMISSIONS } from '../../utils/care/devicePermissions';
import { usePermission } from '../permissions/usePermission';

/** Returns `{name, isGranted, isDenied, requestAccess}` for each key of DEVICE_PERMISSIONS. */
export function useDevicePermissions() {
  const { permissions } = useServices();
  const permissionsByName = {
    microphone: usePermission('microphone'),
    speechRecognition: usePermission('speechRecognition'),
    camera: usePermission('camera'),
    notifications: usePermission('notifications'),
  };

  return Object.entries(DEVICE_PERMISSIONS).map(([name, systemNames]) => {
    const missingPermissions = systemNames
      .map((systemName) => permissionsByName[systemName])
      .filter(({ status }) => status !== 'granted');

    async function requestAccess() {
      for (const { status, requestPermission } of missingPermissions) {
        if ((await requestPermission()) !== 'granted') {
          // After an earlier denial, the system can refuse without showing a dialog.
          if (status === 'denied') await permissions.openSystemSettings();
          return;
        }
      }
    }

    return {
      name,
      isGranted: missingPermissions.length === 0,
      isDenied: missingPermissions.some(({ status }) => status === 'denied'),
      requestAccess,
    };
  });
}
