import { buildSendersQuery, MESSAGES_RESOURCE_NAME, saveSender } from '../../api/messages';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** saveSender is never queued, because only the server can validate a number. */
export function useSenders() {
  const { client, queryClient } = useDataRuntime();
  const query = useAccountQuery(buildSendersQuery(client));
  const refreshLists = () =>
    refreshResources(queryClient, ['messageSenders', MESSAGES_RESOURCE_NAME]);

  return {
    senders: query.data ?? [],
    saveSender: (sender) => saveSender(client, sender).then(refreshLists),
    ...getLoadState(query),
  };
}
