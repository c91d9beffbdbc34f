import { create as createAxios } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

function assertSuccess({ status, data }) {
  const isJson = typeof data === 'object' && data !== null;
  if (status >= 300) {
    const { code = 'unexpected_response', detail, ...details } = isJson ? data : {};
    throw new ApiError({ status, code, details });
  }
  // A captive portal answers 200 with HTML, which must not acknowledge a write.
  if (data && !isJson) throw new ApiError({ code: 'network_error' });
}

function throwTransportError(cause) {
  const code = cause.code === 'file_missing' ? cause.code : 'network_error';
  throw new ApiError({ code, cause });
}

/**
 * Creates an axios instance whose requests reject with ApiError.
 * @param {object} services Provides serverUrl and httpAdapter.
 * @param {object} [options]
 * @param {() => string | null} [options.getToken] Returns the bearer token for each request.
 * @param {(response: object, token: string | null) => void} [options.onResponse] Receives every
 *   response, with the token that its request carried.
 */
export function createApiClient({ serverUrl, httpAdapter }, { getToken, onResponse } = {}) {
  const client = createAxios({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  client.interceptors.request.use(
    (config) => {
      const token = getToken?.() ?? null;
      if (token) config.headers.set('Authorization', `Bearer ${token}`);
      return { ...config, token };
    },
    null,
    // The token is read during the call, so a request never carries a later session's token.
    { synchronous: true },
  );
  client.interceptors.response.use((response) => {
    onResponse?.(response, response.config.token);
    assertSuccess(response);
    return response;
  }, throwTransportError);
  return client;
}

/**
 * Builds an axios config that sends the file at `path` as multipart through the native uploader.
 * `fields` holds further parts, as strings.
 */
export function buildUploadConfig(
  files,
  { id, path, mimeType, fileName, fields, onProgress, signal },
) {
  async function sendFile(config) {
    const { status, body } = await files.uploadFile({
      url: `${config.baseURL.replace(/\/$/, '')}${config.url}`,
      path,
      mimeType,
      // The uploader names the part after `path`, and the original name can hold the only date.
      fields: { id, ...(fileName && { fileName }), ...fields },
      headers: { Authorization: config.headers.get('Authorization') },
      onProgress,
      signal,
    });
    return { status, data: body, headers: {}, config };
  }
  return { adapter: sendFile };
}
