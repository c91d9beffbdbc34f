import { createEmitter } from '../../src/utils/createEmitter';
import { createStorageStandIn } from './storage';

/** Builds `count` PhotoSource items named `${prefix}-1` onwards. */
export function buildSourceItems(count, { prefix = 'photo', ...overrides } = {}) {
  return Array.from({ length: count }, (_, index) => ({
    externalRef: `${prefix}-${index + 1}`,
    kind: 'photo',
    previewUri: `file:///gallery/${prefix}-${index + 1}.jpg`,
    width: 4032,
    height: 3024,
    durationMs: null,
    ...overrides,
  }));
}

/** Builds the result of `resolveItemFile` for a PhotoSource item. */
export function buildItemFile({ externalRef, kind }) {
  const [extension, mimeType] = kind === 'video' ? ['mp4', 'video/mp4'] : ['jpg', 'image/jpeg'];
  const fileName = `${externalRef}.${extension}`;
  return { uri: `file:///gallery/${fileName}`, fileName, mimeType };
}

/** Builds `count` results of `mediaPicker.pickMedia`. */
export function buildPickedFiles(count, overrides) {
  return buildSourceItems(count, overrides).map((item) => {
    const { externalRef, previewUri, ...metadata } = item;
    return { ...buildItemFile(item), ...metadata };
  });
}

/**
 * Stands in for a PhotoSource. `albums` are `{externalRef, title, items, isFailing?}`. An item
 * whose externalRef is in `unavailableRefs` is not on the device.
 */
export function createPhotoSourceStandIn({
  albums = [{ externalRef: 'all', title: null, items: buildSourceItems(12) }],
  pageSize = 60,
  resolveFile = buildItemFile,
} = {}) {
  const source = {
    albums,
    pageSize,
    unavailableRefs: new Set(),
    listAlbums: async () =>
      source.albums.map(({ externalRef, title, items }) => ({
        externalRef,
        title,
        itemCount: items.length,
        coverUri: items[0]?.previewUri ?? null,
      })),
    async listItems(externalRef, cursor) {
      const album = source.albums.find((candidate) => candidate.externalRef === externalRef);
      if (!album || album.isFailing) {
        throw new Error(`Cannot list the album with externalRef ${externalRef}`);
      }
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + source.pageSize;
      return {
        items: album.items.slice(startIndex, endIndex),
        nextCursor: endIndex < album.items.length ? String(endIndex) : null,
      };
    },
    async resolveItemFile(item) {
      if (source.unavailableRefs.has(item.externalRef)) {
        const message = `No local file exists for externalRef ${item.externalRef}`;
        throw Object.assign(new Error(message), { code: 'not_on_device' });
      }
      return resolveFile(item);
    },
  };
  return source;
}

/** Stands in for a cloud PhotoSource. `isLinked` applies until `storage` holds a link state. */
export function createCloudSourceStandIn({
  displayName,
  isLinked = false,
  storage = createStorageStandIn(),
  ...options
}) {
  const storageKey = `isLinked:${displayName}`;
  return Object.assign(createPhotoSourceStandIn(options), {
    displayName,
    isLinked: async () => JSON.parse(await storage.getItem(storageKey)) ?? isLinked,
    linkAccount: () => storage.setItem(storageKey, 'true'),
    unlinkAccount: () => storage.setItem(storageKey, 'false'),
  });
}

/**
 * Stands in for `mediaPicker`. Every pick returns `pickedFiles`, and the camera `capturedFiles`. An
 * empty list is a cancel.
 */
export function createMediaPickerStandIn({ pickedFiles = [], capturedFiles = [] } = {}) {
  const mediaPicker = {
    pickedFiles,
    capturedFiles,
    requests: [],
    captureMedia: async () => mediaPicker.capturedFiles,
    async pickMedia(options) {
      mediaPicker.requests.push(options);
      return mediaPicker.pickedFiles;
    },
  };
  return mediaPicker;
}

/** Stands in for `incomingShares`. emitShare({text, files}) shares from another app. */
export function createIncomingSharesStandIn({ share = null } = {}) {
  const { subscribe, notifyListeners } = createEmitter();
  const incomingShares = {
    share,
    subscribe,
    readShare: async () => incomingShares.share && { text: '', files: [], ...incomingShares.share },
    getShareKey: () => JSON.stringify(incomingShares.share),
    clearShare() {
      incomingShares.share = null;
    },
    emitShare(newShare) {
      incomingShares.share = newShare;
      notifyListeners();
    },
  };
  return incomingShares;
}
