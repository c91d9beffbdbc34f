import { replaceEqualDeep } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import * as authApi from '../../api/account/auth';
import { buildProfileQuery } from '../../api/account/profile';
import { DeviceStorageError } from '../../store/DeviceStorageError';
import { ACCOUNT_DIRECTORY } from '../../store/fileStorage';
import { deletePinRecord } from '../../store/pinStorage';
import {
  accountDataCleared,
  sessionEnded,
  signInCompleted,
  tokenAccepted,
  tokenRejected,
  userLoaded,
} from '../../store/sessionSlice';
import { selectSettings, settingsUpdated } from '../../store/settingsSlice';
import { logWarning } from '../../utils/logWarning';
import { createMutex } from '../../utils/taskScheduling';
import { clearQueries, observeQuery } from '../cache/queries';
import { refetchFailedQueries } from '../cache/refetchTriggers';
import { startSyncEngine } from '../syncEngine';
import { deleteDeviceKey, loadDeviceKey } from './deviceKey';
import { startRevocationQueue } from './revocationQueue';
import { getServerTimeMs } from './serverClock';

const TOKEN_KEY = 'sessionToken';
const TOKEN_RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Fetches GET /me, and calls onProfile(user) after that fetch and every refetch. It runs whenever
 * there is a token, so it also owns the retry of failed queries. Returns a function that stops it.
 */
function watchProfile({ queryClient, client }, onProfile) {
  const controller = new AbortController();
  const context = { queryClient, signal: controller.signal };
  // The session slice persists the user, so the query is not persisted too.
  const meta = { isEphemeral: true, hasRevision: true };
  const query = { ...buildProfileQuery(client), staleTime: 0, meta };

  refetchFailedQueries(context);
  observeQuery(context, query, onProfile);
  return () => controller.abort();
}

/** Enrolment assigns the first groupId, which is not a change of group. */
function isSameAccount(storedUser, user) {
  return storedUser?.id === user.id && [null, user.groupId].includes(storedUser.groupId);
}

/** Owns the token, and starts, stops and clears the account's data as the session changes. */
export function createSessionManager(runtime) {
  const { services, store, flushStore, queryClient, client, socket, localMedia } = runtime;
  // Transitions never overlap. Pairing revokes the previous session, and that revocation must not
  // clear the device before the new token is stored.
  const runTransition = createMutex();
  const getStoredUser = () => store.getState().session.user;
  let token = null;
  let engine = null;
  let stopProfileWatcher = null;
  let launchController = null;
  let enqueueRevocation = null;
  let isRenewing = false;

  /** Runs transition unless the session of expectedToken has been replaced in the meantime. */
  function runInBackground(expectedToken, transition) {
    return runTransition(() => (token && token === expectedToken ? transition() : null)).catch(
      (error) => logWarning('A session transition failed', error),
    );
  }

  async function storeToken(nextToken) {
    try {
      await services.secureStorage.setItem(TOKEN_KEY, nextToken);
    } catch (error) {
      throw new DeviceStorageError(TOKEN_KEY, error);
    }
    token = nextToken;
  }

  async function stopSync() {
    stopProfileWatcher?.();
    stopProfileWatcher = null;
    await engine?.stop();
    engine = null;
  }

  async function clearAccountData() {
    await stopSync();
    store.dispatch(accountDataCleared());
    clearQueries(queryClient);
    localMedia.clearIndex();
    await flushStore();
    await services.files.deleteDirectory(ACCOUNT_DIRECTORY);
  }

  function startProfileWatcher() {
    stopProfileWatcher ??= watchProfile(runtime, (user) => {
      // A transition that is ahead in the queue can replace this profile.
      const isLatest = () => queryClient.getQueryData(['me']) === user;
      runInBackground(token, () => isLatest() && activateUser(user)).then(renewTokenIfDue);
    });
  }

  async function activateUser(user, nextToken = token) {
    // The previous account's data is deleted before the token changes, so that a kill between the
    // two steps cannot leave it with the new account.
    if (!isSameAccount(getStoredUser(), user)) await clearAccountData();
    if (nextToken !== token) {
      await stopSync();
      await storeToken(nextToken);
    }
    if (user.role) engine ??= await startSyncEngine(runtime, user);
    store.dispatch(userLoaded(replaceEqualDeep(getStoredUser(), user)));
    store.dispatch(tokenAccepted());
    startProfileWatcher();
    await flushStore();
  }

  async function endSession(signOutReason) {
    // The sign-in screen stays in the language of the person who reads signOutReason.
    const language = selectSettings(store.getState()).language ?? getStoredUser()?.language ?? null;
    token = null;
    store.dispatch(sessionEnded(signOutReason));
    store.dispatch(settingsUpdated({ language }));
    await Promise.all([
      services.secureStorage.removeItem(TOKEN_KEY),
      deletePinRecord(services.secureStorage),
      clearAccountData(),
    ]);
  }

  function endRevokedSession(revokedToken, revocation) {
    runInBackground(revokedToken, () => endSession(revocation?.reason ?? 'unknown'));
  }

  /** Does nothing when currentToken has been replaced, or is being renewed. */
  async function renewToken(currentToken) {
    if (isRenewing || currentToken !== token) return;
    isRenewing = true;
    try {
      const renewedToken = await authApi.renewToken(client);
      await runInBackground(currentToken, () => storeToken(renewedToken));
    } catch (error) {
      // currentToken stays valid. The next revision check refetches the profile, which tries again.
      queryClient.invalidateQueries({ queryKey: ['me'], refetchType: 'none' });
      logWarning('Renewing the token failed', error);
    } finally {
      isRenewing = false;
    }
  }

  function renewTokenIfDue() {
    if (token && getServerTimeMs(store) - jwtDecode(token).iat * 1000 >= TOKEN_RENEWAL_AGE_MS)
      renewToken(token);
  }

  async function restoreSession() {
    launchController = new AbortController();
    enqueueRevocation = startRevocationQueue(runtime, launchController.signal);
    token = await services.secureStorage.getItem(TOKEN_KEY);
    if (!token) return;
    if (getStoredUser()?.id === jwtDecode(token).sub) await activateUser(getStoredUser());
    else startProfileWatcher();
  }

  socket.on('session:revoked', (revocation) => endRevokedSession(token, revocation));

  return {
    getToken: () => token,

    renewToken,

    /** Resumes the stored session without awaiting a request. */
    start: () => runTransition(restoreSession),

    stop: () =>
      runTransition(() => {
        launchController?.abort();
        return stopSync();
      }),

    /** Sends, uploads and downloads now, without waiting for a backoff. */
    retryNow: () => engine?.retryNow(),

    /** Starts the session of the `{token, user}` that requestCredentials(deviceKey) resolves with. */
    signIn: (requestCredentials) =>
      runTransition(async () => {
        const { user, token: nextToken } = await requestCredentials(await loadDeviceKey(services));
        // The previous user's language setting would be saved to this user's profile.
        if (user.role && user.id !== getStoredUser()?.id)
          store.dispatch(settingsUpdated({ language: null }));
        // A senior's PIN guards the device, but a family member's is that person's own.
        if (getStoredUser()?.role === 'family' && user.id !== getStoredUser().id)
          await deletePinRecord(services.secureStorage);
        await activateUser(user, nextToken);
        store.dispatch(signInCompleted());
        await deleteDeviceKey(services);
        return user;
      }),

    /** Stores the user that requestUser resolves with. A new groupId clears the device's data. */
    updateUser: (requestUser) =>
      runTransition(async () => {
        const user = await requestUser();
        // A running GET /me can predate this change.
        await queryClient.cancelQueries({ queryKey: ['me'] });
        queryClient.setQueryData(['me'], user);
        await activateUser(user);
        return user;
      }),

    /** Clears the device without awaiting the server, so that it also works offline. */
    signOut: () =>
      runTransition(async () => {
        // An account deletion can have ended the session already.
        if (token) await enqueueRevocation(token);
        await endSession(null);
      }),

    handleUnauthorized(responseBody, requestToken) {
      if (responseBody?.code === 'session_revoked') endRevokedSession(requestToken, responseBody);
      else runInBackground(requestToken, () => store.dispatch(tokenRejected()));
    },
  };
}
