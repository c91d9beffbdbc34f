import { connectionChanged, socketLimitReached } from '../store/connectionSlice';
import { createRetryTimer, runOnAbort } from '../utils/taskScheduling';
import { refreshResources } from './cache/queries';

export function subscribeToSocketEvent({ socket, signal }, eventName, listener) {
  socket.on(eventName, listener);
  runOnAbort(signal, () => socket.off(eventName, listener));
}

/** Keeps the socket connected until signal aborts, and calls onReconnect after each outage. */
export function maintainConnection(context, onReconnect) {
  const { services, store, queryClient, socket, signal } = context;
  const retryTimer = createRetryTimer(() => socket.connect(), signal);
  let hasNetwork = true;

  function handleConnectionLoss() {
    store.dispatch(connectionChanged(false));
    // socket.io reconnects by itself, unless the server refused or closed the connection.
    if (socket.active) return;
    retryTimer.scheduleRetry();
    // The HTTP response tells a rejected token from a revoked session and from a server fault.
    refreshResources(queryClient, ['me']);
  }

  function handleConnectError({ data }) {
    handleConnectionLoss();
    if (data?.code === 'socket_limit_exceeded')
      store.dispatch(socketLimitReached({ code: data.code, details: { limit: data.limit } }));
  }

  function handleNetworkChange(isConnected) {
    if (isConnected === hasNetwork) return;
    hasNetwork = isConnected;
    store.dispatch(connectionChanged(isConnected && socket.connected));
    if (!isConnected) return;
    // disconnect() cancels socket.io's backoff, so that connect() tries at once.
    if (!socket.connected) socket.disconnect().connect();
    onReconnect();
  }

  subscribeToSocketEvent(context, 'connect', () => {
    retryTimer.reset();
    store.dispatch(connectionChanged(true));
    onReconnect();
  });
  subscribeToSocketEvent(context, 'disconnect', handleConnectionLoss);
  subscribeToSocketEvent(context, 'connect_error', handleConnectError);
  runOnAbort(signal, services.network.subscribe(handleNetworkChange));
  runOnAbort(signal, () => socket.disconnect());
  socket.connect();
}
