// A messaging app can include the punctuation that follows a link.
const token = location.hash.match(/[\w-]+/)?.[0] ?? '';

// Repeating a request cannot change these results.
const PERMANENT_ERROR_CODES = [
  'file_too_large',
  'invalid_link',
  'link_expired',
  'link_quota_exceeded',
  'link_revoked',
  'media_corrupt',
  'too_many_pixels',
  'unsupported_media',
];

export function isRetryable(errorCode) {
  return !PERMANENT_ERROR_CODES.includes(errorCode);
}

/** Uses XMLHttpRequest because fetch reports no upload progress. Rejects with `error.code`. */
function sendRequest(method, url, { body, onProgress } = {}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'json';
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () => {
      const { status, response } = request;
      if (status >= 200 && status < 300) {
        resolve(response);
        return;
      }
      const code = status === 0 ? 'network_error' : (response?.code ?? 'unknown');
      reject(Object.assign(new Error(`${method} request failed with status ${status}`), { code }));
    };
    request.send(body);
  });
}

export function fetchLink() {
  return sendRequest('GET', 'link');
}

/** Sending the same id again stores nothing more, so a retry after a lost response is safe. */
export function postPhoto({ id, file, guestName, batchId, batchIndex, onProgress }) {
  const body = new FormData();
  body.append('id', id);
  body.append('batchId', batchId);
  body.append('batchIndex', batchIndex);
  body.append('file', file);
  return sendRequest('POST', `photos?${new URLSearchParams({ guestName })}`, { body, onProgress });
}
