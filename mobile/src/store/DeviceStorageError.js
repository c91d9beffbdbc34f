/** A write to the device's storage failed, typically because the storage is full. */
export class DeviceStorageError extends Error {
  constructor(target, cause) {
    super(`Writing ${target} to device storage failed`, { cause });
    this.name = 'DeviceStorageError';
    this.code = 'device_storage_full';
  }
}
