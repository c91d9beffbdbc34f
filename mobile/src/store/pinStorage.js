import { DeviceStorageError } from './DeviceStorageError';

const PIN_KEY = 'devicePin';

/**
 * @typedef {{salt: string, hash: string, failedAttemptCount: number, lockedUntilMs: number|null}}
 *   PinRecord
 */

/** @returns {Promise<PinRecord|null>} */
export async function readPinRecord(secureStorage) {
  return JSON.parse(await secureStorage.getItem(PIN_KEY));
}

export async function writePinRecord(secureStorage, record) {
  try {
    await secureStorage.setItem(PIN_KEY, JSON.stringify(record));
  } catch (error) {
    throw new DeviceStorageError(PIN_KEY, error);
  }
}

export function deletePinRecord(secureStorage) {
  return secureStorage.removeItem(PIN_KEY);
}
