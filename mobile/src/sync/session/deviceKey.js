import { DeviceStorageError } from '../../store/DeviceStorageError';
import { logWarning } from '../../utils/logWarning';

const STORAGE_KEY = 'deviceKey';

/**
 * Returns the secret that this device sends with a single-use code. It is stored before the request,
 * so that the server accepts the code again after a lost response, also across a restart.
 */
export async function loadDeviceKey({ secureStorage, generateUuid }) {
  try {
    const deviceKey = (await secureStorage.getItem(STORAGE_KEY)) ?? generateUuid();
    await secureStorage.setItem(STORAGE_KEY, deviceKey);
    return deviceKey;
  } catch (error) {
    throw new DeviceStorageError(STORAGE_KEY, error);
  }
}

/** Once the token is stored, the used code must not work again, even on this device. */
export function deleteDeviceKey({ secureStorage }) {
  return secureStorage
    .removeItem(STORAGE_KEY)
    .catch((error) => logWarning('Deleting the device key failed', error));
}
