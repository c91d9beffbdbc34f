import { useMemo } from 'react';
import {
  leaveGroup,
  removeMember,
  saveCountry,
  transferOwnership,
} from '../../api/account/membership';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';

/** Returns the requests that change the group. None is queued; each rejects with ApiError. */
export function useMembership() {
  const { session, client, queryClient } = useDataRuntime();

  return useMemo(() => {
    async function refreshAfter(request) {
      await request;
      await refreshResources(queryClient, ['group']);
    }

    return {
      saveCountry: (country) => refreshAfter(saveCountry(client, country)),
      transferOwnership: (userId) => refreshAfter(transferOwnership(client, userId)),
      removeMember: (userId) => refreshAfter(removeMember(client, userId)),
      leaveGroup: (options) => session.updateUser(() => leaveGroup(client, options)),
    };
  }, [session, client, queryClient]);
}
