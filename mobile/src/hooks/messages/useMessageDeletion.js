import { deleteMessage, MESSAGES_RESOURCE_NAME } from '../../api/messages';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';

/** Returns deleteMessage(messageId). It is never queued, so the list shows what the senior sees. */
export function useMessageDeletion() {
  const { client, queryClient } = useDataRuntime();
  return async (messageId) => {
    await deleteMessage(client, messageId);
    await refreshResources(queryClient, [MESSAGES_RESOURCE_NAME]);
  };
}
