import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { acceptInvite, declineInvite, fetchReceivedInvites } from '../../api/account/invites';
import { useDataRuntime, useSession } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { getLoadState } from '../sync/useAccountQuery';
import { usePersistedState } from '../sync/usePersistedState';

const QUERY_KEY = ['receivedInvites'];
const NO_INVITES = [];
const ENROLMENT_REFETCH_INTERVAL_MS = 5000;

/** Returns the invites to the user's address, also before enrolment. No request is queued. */
export function useReceivedInvites() {
  const { session, client, queryClient } = useDataRuntime();
  const { user, status } = useSession();
  const [seenIds, setSeenIds] = usePersistedState('seenInviteIds', []);
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchReceivedInvites(client),
    enabled: Boolean(user?.email),
    // The socket connects only after enrolment.
    refetchInterval: status === 'enrolling' && ENROLMENT_REFETCH_INTERVAL_MS,
    // A link can name an invite that is newer than the cached list.
    refetchOnMount: 'always',
    meta: { isEphemeral: true, hasRevision: true },
  });
  const invites = query.data ?? NO_INVITES;
  const markInvitesSeen = useCallback(() => {
    if (invites.length > 0) setSeenIds(invites.map(({ id }) => id));
  }, [invites, setSeenIds]);

  return {
    invites,
    unseenInvite: invites.find(({ id }) => !seenIds.includes(id)),
    hasSeenInvite: seenIds.length > 0,
    ...getLoadState(query),
    markInvitesSeen,
    acceptInvite: (inviteId) => session.updateUser(() => acceptInvite(client, inviteId)),
    async declineInvite(inviteId) {
      await declineInvite(client, inviteId);
      await refreshResources(queryClient, QUERY_KEY);
    },
  };
}
