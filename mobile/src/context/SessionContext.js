import { createContext, useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  pairDevice,
  requestSignInCode,
  revokeOtherSessions,
  verifySignInCode,
} from '../api/account/auth';
import { saveProfile } from '../api/account/profile';
import { selectIsAuthRejected, selectSessionStatus, selectUser } from '../store/sessionSlice';

export const DataRuntimeContext = createContext(null);

/** Returns the result of createDataRuntime. It is for hooks; screens call those hooks. */
export function useDataRuntime() {
  return useContext(DataRuntimeContext);
}

/** Returns the authenticated axios instance. Its requests reject with ApiError. */
export function useApiClient() {
  return useDataRuntime().client;
}

/** Returns the signed-in user and the actions that change the session. No action is queued. */
export function useSession() {
  const { session, client, anonymousClient } = useDataRuntime();
  const status = useSelector(selectSessionStatus);
  const user = useSelector(selectUser);
  const isAuthRejected = useSelector(selectIsAuthRejected);

  const actions = useMemo(
    () => ({
      requestSignInCode: (email, language) => requestSignInCode(anonymousClient, email, language),
      verifySignInCode: (email, code) =>
        session.signIn((deviceKey) => verifySignInCode(anonymousClient, email, code, deviceKey)),
      pairDevice: (fields) =>
        session.signIn((deviceKey) => pairDevice(anonymousClient, fields, deviceKey)),
      saveProfile: (fields) => session.updateUser(() => saveProfile(client, fields)),
      signOut: session.signOut,
      signOutOtherDevices: () => revokeOtherSessions(client),
    }),
    [session, client, anonymousClient],
  );

  return { status, user, isSenior: user?.role === 'senior', isAuthRejected, ...actions };
}
