import { coalesceCalls } from '../utils/taskScheduling';

/** Holds every file of the signed-in account, so that one deletion clears the device. */
export const ACCOUNT_DIRECTORY = 'account';

/**
 * Creates a key-value storage with one file per key. AsyncStorage on Android refuses values over
 * about 2 MB, which an outbox, a draft or the query cache can exceed.
 */
export function createFileStorage(files) {
  const getPath = (key) => `${ACCOUNT_DIRECTORY}/${key}.json`;
  const latestTexts = new Map();
  const writers = new Map();

  function writeLatestText(key) {
    const text = latestTexts.get(key);
    latestTexts.delete(key);
    return files.writeText(getPath(key), text);
  }

  return {
    getItem: (key) => files.readText(getPath(key)),
    removeItem: (key) => files.deleteFile(getPath(key)),
    async listKeys(directory) {
      const fileEntries = await files.listFiles(`${ACCOUNT_DIRECTORY}/${directory}`, {
        isTimeSliced: true,
      });
      return fileEntries.map(({ name }) => `${directory}/${name.split('.')[0]}`);
    },
    // Writes to one key never overlap, so an older text cannot replace a newer one.
    setItem(key, text) {
      latestTexts.set(key, text);
      if (!writers.has(key))
        writers.set(
          key,
          coalesceCalls(() => writeLatestText(key)),
        );
      return writers.get(key)();
    },
  };
}
