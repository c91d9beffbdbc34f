// Sending the same file again cannot change these results.
const PERMANENT_FAILURE_CODES = [
  'file_missing',
  'file_too_large',
  'media_corrupt',
  'media_too_long',
  'resource_deleted',
  'too_many_pixels',
  'unsupported_media',
];

/**
 * Returns the status of an album item, or null when it is ready. An item with a path is an upload
 * on this device; any other comes from the server.
 * @returns {'queued'|'uploadFailed'|'converting'|'conversionFailed'|'removalFailed'|null}
 */
export function getItemStatus({ path, uploadState, syncError }) {
  if (syncError) return 'removalFailed';
  if (uploadState === 'failed') return path ? 'uploadFailed' : 'conversionFailed';
  if (uploadState === 'uploading') return 'converting';
  return uploadState === 'queued' ? 'queued' : null;
}

/** Returns why an upload or a conversion failed, for describeError. */
export function getUploadError({ failureCode, failureDetails = {} }) {
  return { code: failureCode, details: failureDetails };
}

export function canRetryUpload({ path, uploadState, failureCode }) {
  return (
    Boolean(path) && uploadState === 'failed' && !PERMANENT_FAILURE_CODES.includes(failureCode)
  );
}

/** Whether an upload failed because its album was deleted. */
export function isOrphanedUpload({ failureCode }) {
  return failureCode === 'not_found';
}

export function countUploads(uploads, uploadState) {
  return uploads.filter((upload) => upload.uploadState === uploadState).length;
}
