import { createStandInServices } from '../../standIns';
import { takeFault } from './router';
import { createFakeSocket } from './socket';

function parseBearerToken(authorization) {
  return authorization?.replace('Bearer ', '');
}

/** Writes values in redux-persist's format, as an earlier launch would have. */
function seedSlice(services, sliceName, values) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  services.keyValueStorage.values.set(sliceName, JSON.stringify(Object.fromEntries(entries)));
}

/**
 * Creates stand-in services that talk to server. Using `services` for a second launch is a restart.
 * @param {object} [options]
 * @param {object} [options.user] The user who is already signed in.
 * @param {object} [options.settings] Device settings that are already stored.
 * @param {object} [options.services] Overrides for createStandInServices.
 */
export function createDevice(server, { user, settings, services: overrides } = {}) {
  const responseFaults = [];
  const canReachServer = () => services.network.isConnected && server.isReachable;

  function assertReachable() {
    if (!canReachServer()) throw new Error('Network Error');
  }

  async function sendRequest(request) {
    assertReachable();
    const fault = takeFault(responseFaults, request);
    const { status, data = '' } = await server.handleRequest(request);
    const body = typeof data === 'string' ? data : JSON.stringify(data);
    await fault?.applyFault();
    assertReachable();
    return { status, body };
  }

  async function httpAdapter(config) {
    const { status, body } = await sendRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : {},
      token: parseBearerToken(config.headers.get('Authorization')),
      idempotencyKey: config.headers.get('Idempotency-Key'),
    });
    const headers = { date: new Date(server.getTimeMs()).toUTCString() };
    return { status, data: body, headers, config };
  }

  const services = createStandInServices({
    httpAdapter,
    createSocket: (url, options) => createFakeSocket(server, canReachServer, options),
    ...overrides,
  });
  const getPath = (url) => url.replace(services.serverUrl, '');

  services.files.transferHandler = {
    handleDownload: ({ url }) => sendRequest({ method: 'GET', path: getPath(url) }),
    handleUpload({ url, fields, headers, file, onProgress }) {
      if (canReachServer()) onProgress?.(0.5);
      const token = parseBearerToken(headers.Authorization);
      return sendRequest({ method: 'POST', path: getPath(url), body: fields, file, token });
    },
  };
  services.network.subscribe(() => server.sockets.forEach((socket) => socket.updateConnection()));

  seedSlice(services, 'settings', { isSetupComplete: Boolean(user), ...settings });
  if (user) {
    services.secureStorage.values.set('sessionToken', server.issueToken(user));
    seedSlice(services, 'session', { user });
  }

  return {
    services,

    setOnline: (isOnline) => services.network.setConnected(isOnline),

    /** The server handles the next request that matches route, but its response never arrives. */
    loseNextResponse(route) {
      responseFaults.push({ route, applyFault: () => Promise.reject(new Error('Network Error')) });
    },

    /** Delays the response to the next request that matches route until the result is called. */
    holdNextResponse(route) {
      let releaseResponse;
      const release = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      responseFaults.push({ route, applyFault: () => release });
      return releaseResponse;
    },
  };
}
