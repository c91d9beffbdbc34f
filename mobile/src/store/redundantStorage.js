import { logWarning } from '../utils/logWarning';

const getCopyKey = (key) => `${key}Copy`;

/**
 * Keeps two copies of each value in storage, and reads the second when the first is missing or
 * damaged. A power cut can empty a file that was written just before it.
 * @param {(text: string) => void} validateText Throws when text is damaged.
 */
export function createRedundantStorage(storage, validateText) {
  async function readValidText(key) {
    try {
      const text = await storage.getItem(key);
      if (text !== null) validateText(text);
      return text;
    } catch (error) {
      logWarning(`The stored value of key ${key} is damaged`, error);
      return null;
    }
  }

  return {
    getItem: async (key) => (await readValidText(key)) ?? readValidText(getCopyKey(key)),
    async setItem(key, text) {
      await storage.setItem(key, text);
      await storage
        .setItem(getCopyKey(key), text)
        .catch((error) => logWarning(`Writing the copy of key ${key} failed`, error));
    },
  };
}
