import { revokeSession } from '../../api/account/auth';
import { isTransientError } from '../../api/ApiError';
import { logWarning } from '../../utils/logWarning';
import {
  coalesceCalls,
  createMutex,
  createRetryTimer,
  runOnAbort,
} from '../../utils/taskScheduling';

const STORAGE_KEY = 'signedOutTokens';

/** A refusal by the server is final. One by a captive portal has the code unexpected_response. */
function isFinalError(error) {
  return !isTransientError(error) && error.code !== 'unexpected_response';
}

/**
 * Keeps each signed-out token in secure storage until the server has revoked its session, and
 * sends until signal aborts. Returns enqueueRevocation(token), which does not await the server.
 */
export function startRevocationQueue({ services, anonymousClient }, signal) {
  const { secureStorage, network } = services;
  const tokens = new Set();
  const runStorageTask = createMutex();

  function accessStorage(task) {
    return runStorageTask(task).catch((error) =>
      logWarning(`Accessing ${STORAGE_KEY} failed`, error),
    );
  }

  function storeTokens() {
    return accessStorage(() =>
      tokens.size > 0
        ? secureStorage.setItem(STORAGE_KEY, JSON.stringify([...tokens]))
        : secureStorage.removeItem(STORAGE_KEY),
    );
  }

  const restoration = accessStorage(async () => {
    JSON.parse(await secureStorage.getItem(STORAGE_KEY))?.forEach((token) => tokens.add(token));
  });

  const sendRevocations = coalesceCalls(async () => {
    await restoration;
    for (const token of tokens) {
      const isSettled = await revokeSession(anonymousClient, token).then(() => true, isFinalError);
      if (!isSettled) return retryTimer.scheduleRetry();
      tokens.delete(token);
      await storeTokens();
    }
  });
  const retryTimer = createRetryTimer(sendRevocations, signal);
  // The listener also receives the current state, which sends the restored tokens.
  runOnAbort(
    signal,
    network.subscribe((isConnected) => isConnected && retryTimer.retryNow()),
  );

  return async function enqueueRevocation(token) {
    tokens.add(token);
    await storeTokens();
    retryTimer.retryNow();
  };
}
