import { groupBy } from '../groupBy';
import { getUploadError } from './itemStatus';

/**
 * Returns `done`, `failed`, `sending`, or why the upload waits: `offline`, `serverFull`, `deferred`
 * or `queued`. fraction is the result of useUploadProgress.
 */
export function getUploadPhase({ uploadState, failureCode, attemptCount }, { fraction, isOnline }) {
  if (uploadState === 'done' || uploadState === 'failed') return uploadState;
  if (!isOnline) return 'offline';
  if (fraction !== null) return 'sending';
  if (!attemptCount) return 'queued';
  return failureCode === 'storage_unavailable' ? 'serverFull' : 'deferred';
}

export function describeUpload(upload, progress, { translate, describeError }) {
  const phase = getUploadPhase(upload, progress);
  if (phase === 'failed') return describeError(getUploadError(upload));
  return phase === 'sending'
    ? translate('albums.upload.percentage', { percentage: Math.round(progress.fraction * 100) })
    : translate(`albums.upload.states.${phase}`);
}

/** Returns `{message, uploads}` for each reason why some of uploads failed. */
export function groupFailedUploads(uploads, { describeError }) {
  const failedUploads = uploads.filter(({ uploadState }) => uploadState === 'failed');
  const groups = groupBy(failedUploads, (upload) => describeError(getUploadError(upload)));
  return [...groups].map(([message, groupUploads]) => ({ message, uploads: groupUploads }));
}
