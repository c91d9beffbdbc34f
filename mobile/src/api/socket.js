/** Creates a disconnected socket that reads the current token on every connection attempt. */
export function createApiSocket({ serverUrl, createSocket }, getToken) {
  return createSocket(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: getToken() }),
  });
}
