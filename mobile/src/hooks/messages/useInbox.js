import { assignPhoneNumber, buildInboxQuery, saveInbox } from '../../api/messages';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';

/** Returns the group's number and sender setting. Its requests are never queued. */
export function useInbox() {
  const { client, queryClient } = useDataRuntime();
  const query = useAccountQuery(buildInboxQuery(client));
  const refreshGroup = () => refreshResources(queryClient, ['group']);

  return {
    inbox: query.data ?? null,
    assignPhoneNumber: () => assignPhoneNumber(client).then(refreshGroup),
    saveInbox: (fields) => saveInbox(client, fields).then(refreshGroup),
    ...getLoadState(query),
  };
}
