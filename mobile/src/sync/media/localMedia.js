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
  // Until the listing is complete, maps a media item's id to its `{completion, hasEnded}`.
  let lookups = null;
  const { subscribe, notifyListeners } = createEmitter();

  function indexFile(fileEntry, importTimeMs) {
    const [, mediaItemId, variant] = FILE_NAME_PATTERN.exec(fileEntry.name) ?? [];
    if (!mediaItemId) return;
    const key = buildMediaKey(mediaItemId, variant);
    const importedAtMs = importTimeMs ?? filesByKey.get(key)?.importedAtMs ?? 0;
    filesByKey.set(key, { ...fileEntry, key, mediaItemId, variant, importedAtMs });
  }

  async function lookUpItem(mediaItemId, displayExtension) {
    const initialLookups = lookups;
    const extensions = { display: displayExtension, thumbnail: 'jpg', poster: 'jpg' };
    const results = await Promise.allSettled(
      Object.entries(extensions).map(([variant, extension]) =>
        files.findFile(buildPath(mediaItemId, variant, extension)),
      ),
    );
    if (lookups !== initialLookups) return;
    for (const { value: fileEntry } of results) if (fileEntry) indexFile(fileEntry);
    lookups.get(mediaItemId).hasEnded = true;
    notifyListeners();
  }

  return {
    findFile: (mediaItemId, variant) => filesByKey.get(buildMediaKey(mediaItemId, variant)),

    listFiles: () => [...filesByKey.values()],

    subscribe,

    /** Until the next loadIndex() ends, findFile knows only the items passed to indexItem. */
    deferIndex() {
      lookups = new Map();
    },

    isIndexDeferred: () => lookups !== null,

    isItemIndexed: (mediaItemId) => lookups === null || lookups.get(mediaItemId)?.hasEnded === true,

    /** Looks up the renditions of one item without listing the directory. Never rejects. */
    async indexItem(mediaItemId, displayExtension) {
      if (lookups && !lookups.has(mediaItemId)) {
        const completion = lookUpItem(mediaItemId, displayExtension);
        lookups.set(mediaItemId, { completion, hasEnded: false });
      }
      await lookups?.get(mediaItemId).completion;
    },

    async loadIndex(signal) {
      try {
        // Home is on screen during a deferred listing, and awaits any other.
        const isTimeSliced = lookups !== null;
        const fileEntries = await files.listFiles(MEDIA_DIRECTORY, { isTimeSliced });
        if (signal.aborted) return;
        for (const fileEntry of fileEntries) indexFile(fileEntry);
      } catch (error) {
        logWarning(`Listing ${MEDIA_DIRECTORY} failed`, error);
      }
      lookups = null;
      notifyListeners();
    },

    clearIndex() {
      filesByKey.clear();
      lookups = null;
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
