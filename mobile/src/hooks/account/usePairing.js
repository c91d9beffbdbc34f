import { useMemo } from 'react';
import { previewPairingCode } from '../../api/account/auth';
import { createPairingCode, joinGroup, unpairSeniorDevice } from '../../api/account/group';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';

/** Returns the pairing requests. None is queued; each rejects with ApiError. */
export function usePairing() {
  const { session, client, anonymousClient, queryClient } = useDataRuntime();

  return useMemo(
    () => ({
      createPairingCode: (fields) => createPairingCode(client, fields),
      previewPairingCode: (code) => previewPairingCode(anonymousClient, code),
      joinGroup: (fields) => session.signIn(() => joinGroup(client, fields)),
      async unpairSeniorDevice() {
        await unpairSeniorDevice(client);
        await refreshResources(queryClient, ['group']);
      },
    }),
    [session, client, anonymousClient, queryClient],
  );
}
