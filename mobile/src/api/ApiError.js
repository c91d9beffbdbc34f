const TRANSIENT_STATUSES = [408, 429];

/**
 * A failed request. `status` is null when no response arrived. `details` holds the response body's
 * extra keys, such as retryAfterSec, storyTitle and limit.
 */
export class ApiError extends Error {
  constructor({ status = null, code, details = {}, cause }) {
    super(`Request failed with status ${status} and code ${code}`, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Returns true when the same request can succeed later without any change. */
export function isTransientError(error) {
  return (
    error.code === 'network_error' ||
    error.status >= 500 ||
    TRANSIENT_STATUSES.includes(error.status)
  );
}
