import { useSession } from '../../context/SessionContext';

/**
 * Returns the session status that selects the screens. When the server rejects the token, a family
 * member signs in again and keeps the unsent changes, while the senior stays on the cached Home.
 */
export function useAccessStatus() {
  const { status, isSenior, isAuthRejected } = useSession();
  return isAuthRejected && !isSenior ? 'signedOut' : status;
}
