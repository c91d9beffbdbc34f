// Reserves ports, and waits until the expected process listens on one.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import getPort, { portNumbers } from 'get-port';

const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 180_000;

/**
 * Returns the first free TCP port from firstPort on that no other checkout has reserved. A server
 * binds it only seconds later, so the UDP port of the same number is held as a lock until exit.
 */
export async function reservePort(host, firstPort) {
  const port = await getPort({ host, port: portNumbers(firstPort, MAX_PORT) });
  const lock = createSocket('udp4').bind(port, '127.0.0.1').unref();
  try {
    await once(lock, 'listening');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return reservePort(host, port + 1);
  }
}

async function waitForResponse(url, isExpected) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (await fetch(url).then(isExpected, () => false)) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} returned no expected response within ${TIMEOUT_MS} ms`);
}

/** Resolves once the process with processId, and no other, serves a healthy API at apiUrl. */
export async function waitForApi(apiUrl, processId) {
  const hasProcessId = async (response) => (await response.text()) === String(processId);
  await waitForResponse(`${apiUrl}/dev/process-id`, hasProcessId);
  await waitForResponse(`${apiUrl}/health`, (response) => response.ok);
}

/** Resolves once Expo serves projectDirectory, and no other checkout's, at appUrl. */
export function waitForExpo(appUrl, projectDirectory) {
  return waitForResponse(
    `${appUrl}/status`,
    ({ headers }) => headers.get('X-React-Native-Project-Root') === encodeURI(projectDirectory),
  );
}
