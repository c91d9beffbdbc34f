import { io } from 'socket.io-client';

/** Builds the `serverUrl`, `httpAdapter` and `createSocket` services. */
export function createServerConnection(configuredUrl = '') {
  const serverUrl = configuredUrl.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, but is "${configuredUrl}"`);
  }
  return { serverUrl, httpAdapter: 'xhr', createSocket: io };
}
