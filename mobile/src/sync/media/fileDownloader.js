import { isTransientError } from '../../api/ApiError';
import { fetchMediaItem } from '../../api/media';
import { logWarning } from '../../utils/logWarning';
import { getVariantUrl } from './downloadPlan';

export function logDownloadFailure({ signal }, error) {
  if (!signal.aborted && !isTransientError(error)) logWarning('Downloading media failed', error);
}

/** Downloads single files. Concurrent calls for one file share a transfer. */
export function createFileDownloader({ client, localMedia, signal }) {
  const failureCountsByKey = new Map();
  const transfersByKey = new Map();
  const getFailureCount = ({ key }) => failureCountsByKey.get(key) ?? 0;
  const isMissing = ({ mediaItemId, variant }) => !localMedia.findFile(mediaItemId, variant);

  async function downloadWithRenewal(download) {
    try {
      await localMedia.downloadFile(download, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      failureCountsByKey.set(download.key, getFailureCount(download) + 1);
      // The native downloader reports no HTTP status, so any failure can be an expired URL.
      const url = getVariantUrl(
        await fetchMediaItem(client, download.mediaItemId),
        download.variant,
      );
      await localMedia.downloadFile({ ...download, url }, signal);
    }
    failureCountsByKey.delete(download.key);
  }

  return {
    /** Returns those of downloads that have no file, with the ones that failed before last. */
    listMissingDownloads: (downloads) =>
      downloads
        .filter(isMissing)
        .sort((first, second) => getFailureCount(first) - getFailureCount(second)),

    async downloadFile(download) {
      const { key } = download;
      if (isMissing(download) && !transfersByKey.has(key)) {
        const transfer = downloadWithRenewal(download).finally(() => transfersByKey.delete(key));
        transfersByKey.set(key, transfer);
      }
      await transfersByKey.get(key);
    },
  };
}
