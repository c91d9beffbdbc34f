import { URL } from 'node:url';
import axios from 'axios';
import { createStandInServices } from '../../standIns';
import { compileRoute, takeFault } from './router';
import { createFakeSocket } from './socket';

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

  async function sendRequest({ url, headers = {}, ...fields }) {
    assertReachable();
    const { pathname, searchParams } = new URL(url);
    const request = {
      ...fields,
      path: pathname,
      query: Object.fromEntries(searchParams),
      token: headers.Authorization?.replace('Bearer ', ''),
      idempotencyKey: headers['Idempotency-Key'],
    };
    const fault = takeFault(responseFaults, request);
    const response = server.handleRequest(request);
    const replacement = await fault?.applyFault();
    assertReachable();
    return { ...response, ...replacement };
  }

  async function httpAdapter(config) {
    const {
      status,
      body,
      headers: extraHeaders,
    } = await sendRequest({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers,
      body: config.data ? JSON.parse(config.data) : undefined,
    });
    const headers = { date: new Date(server.getTimeMs()).toUTCString(), ...extraHeaders };
    return { status, data: body, headers, config };
  }

  function addFault(route, applyFault) {
    responseFaults.push({ matchRequest: compileRoute(route), applyFault });
  }

  const services = createStandInServices({
    httpAdapter,
    createSocket: (url, options) => createFakeSocket(server, canReachServer, options),
    ...overrides,
  });

  services.files.transferHandler = {
    handleDownload: ({ url }) => sendRequest({ method: 'GET', url }),
    handleUpload({ url, fields, headers, file, onProgress }) {
      if (canReachServer()) onProgress?.(0.5);
      return sendRequest({ method: 'POST', url, headers, body: fields, file });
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
    loseNextResponse: (route) => addFault(route, () => Promise.reject(new Error('Network Error'))),

    /** Replaces the next response to route with text that need not match openapi.json. */
    replaceNextResponse: (route, body) => addFault(route, () => ({ body })),

    addNextResponseHeaders: (route, headers) => addFault(route, () => ({ headers })),

    /** Delays the response to the next request that matches route until the result is called. */
    holdNextResponse(route) {
      let releaseResponse;
      const release = new Promise((resolve) => {
        releaseResponse = () => resolve();
      });
      addFault(route, () => release);
      return releaseResponse;
    },
  };
}
