import { ACCOUNT_DIRECTORY } from '../../store/fileStorage';
import { createEmitter } from '../../utils/createEmitter';
import { logWarning } from '../../utils/logWarning';

const MEDIA_DIRECTORY = `${ACCOUNT_DIRECTORY}/media`;
const FILE_NAME_PATTERN = /^([^.]+)\.(original|display|thumbnail|poster)\.[^.]+$/;

/** @typedef {'original' | 'display' | 'thumbnail' | 'poster'} MediaVariant */

export function buildMediaKey(mediaItemId, variant) {
  return `${mediaItemId}.${variant}`;
}

function buildPath(mediaItemId, variant, extension) {
  return `${MEDIA_DIRECTORY}/${buildMediaKey(mediaItemId, variant)}.${extension}`;
}

/**
 * Manages the media files on the device. The directory listing is the only record of them, so no
 * persisted index can disagree with the disk.
 */
export function createLocalMedia(files) {
  const filesByKey = new Map();
  const { subscribe, notifyListeners } = createEmitter();

  function indexFile(fileEntry, importedAtMs = 0) {
    const [, mediaItemId, variant] = FILE_NAME_PATTERN.exec(fileEntry.name) ?? [];
    if (!mediaItemId) return;
    const key = buildMediaKey(mediaItemId, variant);
    filesByKey.set(key, { ...fileEntry, key, mediaItemId, variant, importedAtMs });
  }

  return {
    findFile: (mediaItemId, variant) => filesByKey.get(buildMediaKey(mediaItemId, variant)),

    listFiles: () => [...filesByKey.values()],

    subscribe,

    async loadIndex() {
      try {
        for (const fileEntry of await files.listFiles(MEDIA_DIRECTORY)) indexFile(fileEntry);
      } catch (error) {
        logWarning(`Listing ${MEDIA_DIRECTORY} failed`, error);
      }
      notifyListeners();
    },

    clearIndex() {
      filesByKey.clear();
      notifyListeners();
    },

    /** Copies sourceUri, which the system can purge, and returns the path of the copy. */
    async importOriginal(mediaItemId, sourceUri, extension) {
      const path = buildPath(mediaItemId, 'original', extension);
      indexFile(await files.importFile(sourceUri, path), Date.now());
      notifyListeners();
      return path;
    },

    async downloadFile({ mediaItemId, variant, extension, url }, signal) {
      const path = buildPath(mediaItemId, variant, extension);
      const fileEntry = await files.downloadFile(url, path, { signal });
      if (signal.aborted) return;
      indexFile(fileEntry);
      notifyListeners();
    },

    async deleteFile({ key, path }) {
      filesByKey.delete(key);
      notifyListeners();
      await files.deleteFile(path);
    },
  };
}
