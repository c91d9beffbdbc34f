import { fetchSentInvites, revokeInvite, sendInvite } from '../../api/account/invites';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

const QUERY_KEY = ['sentInvites'];

/** Returns the group's invites, for its owner. No request is queued. */
export function useSentInvites() {
  const { client, queryClient } = useDataRuntime();
  const query = useAccountQuery({ queryKey: QUERY_KEY, queryFn: () => fetchSentInvites(client) });

  return {
    invites: query.data ?? [],
    ...getLoadState(query),
    async sendInvite(fields) {
      const invite = await sendInvite(client, fields);
      await refreshResources(queryClient, QUERY_KEY);
      return invite;
    },
    async revokeInvite(inviteId) {
      await revokeInvite(client, inviteId);
      await refreshResources(queryClient, QUERY_KEY);
    },
  };
}
