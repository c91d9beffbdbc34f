import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

// Both platforms open this URL once the payloads are stored.
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing/;
const KINDS_BY_SHARE_TYPE = { image: 'photo', video: 'video' };
const TEXT_SHARE_TYPES = ['text', 'url'];

function buildSharedFile({ shareType, value, mimeType, contentUri, contentSize, originalName }) {
  const uri = contentUri ?? value;
  return {
    uri,
    fileName: originalName ?? decodeURIComponent(uri.split('/').pop()),
    mimeType,
    byteSize: contentSize ?? undefined,
    kind: KINDS_BY_SHARE_TYPE[shareType],
  };
}

/** What another app shared with this one. It stays until clearShare is called. */
export const incomingShares = {
  /** Calls listener for each share that arrives while the app runs. Returns an unsubscribe function. */
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      if (SHARE_URL_PATTERN.test(url)) listener();
    });
    return () => subscription.remove();
  },

  /** Resolves with `{text, files}` or null. The files are like those of mediaPicker, without a size. */
  async readShare() {
    const rawPayloads = getSharedPayloads();
    if (rawPayloads.length === 0) return null;
    // Resolving copies Android's content:// URIs to files. It would also request a shared link.
    const hasContentUris = rawPayloads.some(
      ({ shareType, value }) => shareType in KINDS_BY_SHARE_TYPE && value.startsWith('content:'),
    );
    const payloads = hasContentUris ? await getResolvedSharedPayloadsAsync() : rawPayloads;
    return {
      text: payloads
        .filter(({ shareType }) => TEXT_SHARE_TYPES.includes(shareType))
        .map(({ value }) => value)
        .join('\n'),
      files: payloads
        .filter(({ shareType }) => shareType in KINDS_BY_SHARE_TYPE)
        .map(buildSharedFile),
    };
  },

  /** Returns a string that changes when another share replaces the stored one. */
  getShareKey: () => JSON.stringify(getSharedPayloads()),

  /** Also deletes the shared files, so copy them first. */
  clearShare: clearSharedPayloads,
};
