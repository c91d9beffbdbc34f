import { logWarning } from '../utils/logWarning';
import { createMutex } from '../utils/taskScheduling';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']['CallRead']} Call */

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

/** @returns {Promise<Call[]>} */
async function fetchCalls(client, signal) {
  return (await client.get('/calls', { signal })).data.items;
}

export function buildCallsQuery(client) {
  return { queryKey: ['calls'], queryFn: ({ signal }) => fetchCalls(client, signal) };
}

/** Resolves when socket is connected, or after ACKNOWLEDGEMENT_TIMEOUT_MS. */
export async function waitForConnection(socket) {
  if (socket.connected) return;
  await new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, ACKNOWLEDGEMENT_TIMEOUT_MS);
    function stopWaiting() {
      clearTimeout(timeoutId);
      socket.off('connect', stopWaiting);
      resolve();
    }
    socket.on('connect', stopWaiting);
  });
}

/** Emits eventName and resolves with its acknowledgement, or rejects with an ApiError. */
async function sendCallRequest(socket, eventName, payload) {
  // socket.io would buffer the event, and a call must never start later by itself.
  if (!socket.connected) throw new ApiError({ code: 'network_error' });
  let response;
  try {
    response = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload);
  } catch (cause) {
    // After a change of network, socket.io takes up to 55 s to detect a half-open connection.
    if (socket.connected) socket.disconnect().connect();
    throw new ApiError({ code: 'network_error', cause });
  }
  if (response.code) throw new ApiError({ code: response.code });
  return response;
}

/** The server handles a socket's events concurrently, so this sends one request at a time. */
export function createCallRequestQueue(socket) {
  const runExclusive = createMutex();
  const sendRequest = (eventName, payload) =>
    runExclusive(() => sendCallRequest(socket, eventName, payload));

  /** For a request whose loss the next call:sync repairs. Resolves with null on failure. */
  async function trySendRequest(eventName, payload) {
    try {
      return await sendRequest(eventName, payload);
    } catch (error) {
      if (error.code !== 'network_error') logWarning(`${eventName} failed`, error);
      return null;
    }
  }

  return { sendRequest, trySendRequest };
}

/** Emits eventName to the call's other device. It is dropped while the socket is disconnected. */
export function relayCallEvent(socket, eventName, payload) {
  if (socket.connected) socket.emit(eventName, payload);
}
